import { useEffect, useEffectEvent } from 'react';
import useDevices from './useDevices';

/** Answers Android's back button while enabled, until something enabled later takes it over. */
export default function useBackButton(
  onPress: () => void,
  enabled = true,
): void {
  const { backButton } = useDevices();
  const press = useEffectEvent(onPress);
  useEffect(
    () => (enabled ? backButton.intercept(() => press()) : undefined),
    [enabled, backButton],
  );
}
