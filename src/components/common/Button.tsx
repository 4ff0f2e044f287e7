import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { corner, palette, space } from '../../theme';
import Icon, { type IconName } from './Icon';
import Tappable from './Tappable';
import Type from './Type';

export interface Action {
  label: string;
  onPress: () => void;
}

interface ButtonProps extends Action {
  outlined?: boolean;
  icon?: IconName;
  style?: StyleProp<ViewStyle>;
}

export default function Button({
  label,
  onPress,
  outlined,
  icon,
  style,
}: ButtonProps) {
  const color = outlined ? 'text' : 'onAction';
  return (
    <Tappable
      label={label}
      onPress={onPress}
      style={[styles.button, !outlined && styles.filled, style]}
    >
      <Type kind="button" color={color} centered style={styles.label}>
        {label}
      </Type>
      {icon && <Icon name={icon} size={18} color={color} />}
    </Tappable>
  );
}

const styles = StyleSheet.create({
  button: {
    gap: space.sm,
    paddingVertical: 13,
    paddingHorizontal: space.lg,
    borderRadius: corner.button,
    borderWidth: 1,
    borderColor: palette.textFaint,
  },
  filled: { backgroundColor: palette.action, borderColor: palette.action },
  label: { flexShrink: 1 },
});
