/**
 * Anything that can be tapped: labelled, thumb-sized and dimmed while pressed.
 * A button's double tap is one tap, whatever the first half puts under the finger.
 */
import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { DOUBLE_TAP_MS } from '../../constants/touch';
import useTouchGuard from '../../hooks/common/useTouchGuard';
import { PRESSED_OPACITY, TOUCH_TARGET } from '../../theme';

interface TappableProps extends Omit<PressableProps, 'style' | 'onPress'> {
  label: string;
  onPress: () => void;
  /** It takes every tap, however quick. Switches, checkboxes and radios do by default. */
  repeatable?: boolean;
  style?: StyleProp<ViewStyle>;
}

export default function Tappable({
  label,
  onPress,
  role = 'button',
  repeatable = role !== 'button',
  style,
  ...rest
}: TappableProps) {
  const guard = useTouchGuard();

  function press() {
    // On a phone, a touch can land before a block has reached the screen.
    if (guard.isBlocking()) {
      return;
    }
    if (!repeatable) {
      guard.block(DOUBLE_TAP_MS);
    }
    onPress();
  }

  return (
    <Pressable
      role={role}
      aria-label={label}
      onPress={press}
      style={({ pressed }) => [styles.target, style, pressed && styles.pressed]}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({
  target: {
    minWidth: TOUCH_TARGET,
    minHeight: TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
  },
  pressed: { opacity: PRESSED_OPACITY },
});
