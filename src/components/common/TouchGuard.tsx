/** Keeps touches from its children while the screen changes under a finger. */
import { useMemo, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  TouchGuardContext,
  type TouchGuardControls,
} from '../../hooks/common/useTouchGuard';
import type { Clock, Unsubscribe } from '../../types/devices';

interface TouchGuardProps {
  clock: Clock;
  children: ReactNode;
}

function createControls(
  clock: Clock,
  onChange: (blocking: boolean) => void,
): TouchGuardControls {
  const blocks = new Set<Unsubscribe>();
  const isBlocking = () => blocks.size > 0;

  function block(ms: number) {
    const cancelTimer = clock.after(ms, release);
    function release() {
      cancelTimer();
      blocks.delete(release);
      onChange(isBlocking());
    }
    blocks.add(release);
    onChange(true);
    return release;
  }

  return { block, isBlocking };
}

export default function TouchGuard({ clock, children }: TouchGuardProps) {
  const [blocking, setBlocking] = useState(false);
  const controls = useMemo(() => createControls(clock, setBlocking), [clock]);

  // Both views are needed. Gesture Handler on Android looks through a clear
  // cover, and in a browser a child can turn its pointer events back on.
  return (
    <TouchGuardContext value={controls}>
      <View
        collapsable={false}
        style={[styles.content, blocking && styles.blocked]}
      >
        {children}
      </View>
      {blocking && (
        <View testID="touch-guard" style={StyleSheet.absoluteFill} />
      )}
    </TouchGuardContext>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1 },
  blocked: { pointerEvents: 'none' },
});
