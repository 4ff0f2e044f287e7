import { useEffect, useEffectEvent } from 'react';
import useDevices from './useDevices';

/** Answers Android's back button, until something mounted later takes it over. */
export default function useBackButton(onPress: () => void): void {
  const { backButton } = useDevices();
  const press = useEffectEvent(onPress);
  useEffect(() => backButton.intercept(() => press()), [backButton]);
}
