/** The real devices. Only the phone's entry point imports this folder. */
import AsyncStorage from '@react-native-async-storage/async-storage';
import type { Devices } from '../types/devices';
import PhoneCamera from './camera/PhoneCamera';
import PhoneCompass from './compass/PhoneCompass';
import { watchConnectivity } from './connectivity';
import { files } from './files';
import { location } from './location';
import MapboxMap from './map/MapboxMap';
import { phonePermissions } from './permissions';
import * as system from './system';

export const phoneDevices: Devices = {
  ...system,
  Camera: PhoneCamera,
  Compass: PhoneCompass,
  MapView: MapboxMap,
  location,
  permissions: phonePermissions(),
  online: watchConnectivity(),
  files,
  // The library's default store is the one that it keeps out of iCloud backups.
  storage: AsyncStorage,
};
