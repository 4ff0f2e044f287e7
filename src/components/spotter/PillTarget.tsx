/**
 * A button that may slide out from under the finger. `Pressable` drops such a
 * tap, so this one commits as the finger lands and acts wherever it lifts.
 */
import { useRef, type ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';

interface PillTargetProps {
  label: string;
  press: () => (lifted: boolean) => void;
  onPressedChange: (pressed: boolean) => void;
  style: StyleProp<ViewStyle>;
  children: ReactNode;
}

const ACTIVATE = [{ name: 'activate' }];

export default function PillTarget({
  label,
  press,
  onPressedChange,
  style,
  children,
}: PillTargetProps) {
  const onEnd = useRef<(lifted: boolean) => void>(null);
  function end(lifted: boolean) {
    onEnd.current?.(lifted);
    onPressedChange(false);
  }
  return (
    <View
      accessible
      role="button"
      aria-label={label}
      accessibilityActions={ACTIVATE}
      onAccessibilityAction={() => press()(true)}
      onStartShouldSetResponder={() => true}
      onResponderGrant={() => {
        onEnd.current = press();
        onPressedChange(true);
      }}
      onResponderRelease={() => end(true)}
      onResponderTerminate={() => end(false)}
      style={style}
    >
      {children}
    </View>
  );
}
