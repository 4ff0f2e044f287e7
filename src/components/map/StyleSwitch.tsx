import { StyleSheet, View } from 'react-native';
import { corner, palette } from '../../theme';
import type { MapStyle } from '../../types/settings';
import Chip from '../common/Chip';

interface StyleSwitchProps {
  value: MapStyle;
  onChange: (style: MapStyle) => void;
}

export default function StyleSwitch({ value, onChange }: StyleSwitchProps) {
  const choice = (style: MapStyle, label: string) => (
    <Chip
      role="radio"
      label={label}
      active={value === style}
      onPress={() => onChange(style)}
    />
  );
  return (
    <View role="radiogroup" aria-label="Map style" style={styles.track}>
      {choice('standard', 'Standard')}
      {choice('satellite', 'Satellite')}
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    flexDirection: 'row',
    borderRadius: corner.round,
    backgroundColor: palette.floating,
  },
});
