/** The devices that the entry point handed to `<App>`. */
import { createContext, useContext } from 'react';
import type { Devices } from '../../types/devices';

export const DevicesContext = createContext<Devices | null>(null);

export default function useDevices(): Devices {
  const devices = useContext(DevicesContext);
  if (!devices) {
    throw new Error('useDevices() works only inside <App>.');
  }
  return devices;
}
