/** A whole fake phone: the devices for `<App>`, and the controls behind them. */
import type { ReactNode } from 'react';
import { CATALOG_FILE } from '../../src/constants/catalog';
import { createSignal } from '../../src/services/signal';
import type { Devices } from '../../src/types/devices';
import { fakeCamera } from './camera';
import { fakeCompass } from './compass';
import { fakeLocation } from './location';
import { fakeMap } from './map';
import { fakePermissions } from './permissions';
import { fakeStorage } from './storage';
import {
  fakeBackButton,
  fakeClock,
  fakeFiles,
  fakeLinks,
  fakeScreen,
} from './system';

export function fakePhone(catalogText: string, cameraPicture?: ReactNode) {
  const permissions = fakePermissions();
  const camera = fakeCamera(cameraPicture);
  const compass = fakeCompass();
  const online = createSignal(true);
  const map = fakeMap(online);
  const parts = {
    permissions,
    location: fakeLocation(() => permissions.current.location === 'granted'),
    online,
    foreground: createSignal(true),
    links: fakeLinks(),
    files: fakeFiles({ [CATALOG_FILE]: catalogText }),
    storage: fakeStorage(),
    clock: fakeClock(),
    screen: fakeScreen(),
    backButton: fakeBackButton(),
  };
  const devices: Devices = {
    ...parts,
    Camera: camera.Camera,
    Compass: compass.Compass,
    MapView: map.MapView,
  };
  return { ...parts, camera, compass, map, devices };
}

export type FakePhone = ReturnType<typeof fakePhone>;
