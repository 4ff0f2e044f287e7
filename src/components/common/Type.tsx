/** Text in one of the theme's styles. */
import { StyleSheet, Text, type TextProps } from 'react-native';
import { OVERLAY_TEXT_SCALE, palette, typeScale } from '../../theme';

interface TypeProps extends TextProps {
  kind: keyof typeof typeScale;
  color?: keyof typeof palette;
  centered?: boolean;
  /** It floats over the camera or the map. */
  overlay?: boolean;
}

export default function Type({
  kind,
  color = 'text',
  centered,
  overlay,
  style,
  ...text
}: TypeProps) {
  return (
    <Text
      maxFontSizeMultiplier={overlay ? OVERLAY_TEXT_SCALE : undefined}
      style={[
        typeScale[kind],
        { color: palette[color] },
        centered && styles.centered,
        style,
      ]}
      {...text}
    />
  );
}

const styles = StyleSheet.create({ centered: { textAlign: 'center' } });
