/**
 * A button that may slide out from under the finger. `Pressable` drops such a
 * tap, so this one commits as the finger lands and acts wherever it lifts.
 */
import { useRef, type ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';

interface PillTargetProps {
  label: string;
  choose: () => () => void;
  onPressedChange: (pressed: boolean) => void;
  style: StyleProp<ViewStyle>;
  children: ReactNode;
}

const ACTIVATE = [{ name: 'activate' }];

export default function PillTarget({
  label,
  choose,
  onPressedChange,
  style,
  children,
}: PillTargetProps) {
  const chosen = useRef<() => void>(null);
  return (
    <View
      accessible
      role="button"
      aria-label={label}
      accessibilityActions={ACTIVATE}
      onAccessibilityAction={() => choose()()}
      onStartShouldSetResponder={() => true}
      onResponderGrant={() => {
        chosen.current = choose();
        onPressedChange(true);
      }}
      onResponderRelease={() => {
        chosen.current?.();
        onPressedChange(false);
      }}
      onResponderTerminate={() => onPressedChange(false)}
      style={style}
    >
      {children}
    </View>
  );
}
