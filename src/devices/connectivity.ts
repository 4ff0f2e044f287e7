import NetInfo from '@react-native-community/netinfo';
import type { Signal } from '../types/devices';

export function watchConnectivity(): Signal<boolean> {
  // This must come before any other call, or on iOS the library calls Google every minute.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  let online = true;
  // It stays subscribed, so the value is current when a screen first asks.
  NetInfo.addEventListener(({ isConnected }) => {
    online = isConnected !== false;
  });
  return {
    get: () => online,
    subscribe: onChange => NetInfo.addEventListener(onChange),
  };
}
