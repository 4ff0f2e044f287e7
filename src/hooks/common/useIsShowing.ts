import { useIsFocused } from '@react-navigation/native';
import useDevices from './useDevices';
import useSignal from './useSignal';

/** Tabs stay mounted, so this is how a screen knows that someone can see it. */
export default function useIsShowing(): boolean {
  const foreground = useSignal(useDevices().foreground);
  return useIsFocused() && foreground;
}
