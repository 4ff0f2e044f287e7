/** A round-ended button that floats over the camera or the map, filled while active. */
import { StyleSheet } from 'react-native';
import { corner, lifted, palette, space } from '../../theme';
import type { Action } from './Button';
import Icon, { type IconName } from './Icon';
import Tappable from './Tappable';
import Type from './Type';

interface ChipProps extends Action {
  icon?: IconName;
  /** What it shows, where that is not its label. Null leaves only the icon. */
  text?: string | null;
  active?: boolean;
  role?: 'switch' | 'radio';
  /** It takes every tap, and leaves the rest of the screen free at once. */
  repeatable?: boolean;
}

export default function Chip({
  label,
  onPress,
  icon,
  text = label,
  active,
  role,
  repeatable,
}: ChipProps) {
  const color = active ? 'onAction' : 'text';
  return (
    <Tappable
      label={label}
      onPress={onPress}
      role={role}
      repeatable={repeatable}
      aria-checked={role && active}
      style={[
        styles.chip,
        text !== null && styles.worded,
        active && styles.active,
      ]}
    >
      {icon && <Icon name={icon} color={color} />}
      {text !== null && (
        <Type kind="label" color={color} overlay>
          {text}
        </Type>
      )}
    </Tappable>
  );
}

const styles = StyleSheet.create({
  chip: {
    ...lifted,
    gap: space.xs,
    borderRadius: corner.round,
    borderWidth: 1,
    borderColor: palette.border,
    backgroundColor: palette.floating,
  },
  worded: { paddingHorizontal: space.md },
  active: { backgroundColor: palette.action, borderColor: palette.action },
});
