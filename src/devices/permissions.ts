import { Platform } from 'react-native';
import {
  checkLocationAccuracy,
  checkMultiple,
  openSettings,
  PERMISSIONS,
  requestMultiple,
  type PermissionStatus,
} from 'react-native-permissions';
import type {
  PermissionAnswer,
  PermissionAnswers,
  PermissionsDevice,
} from '../types/devices';

const { ANDROID, IOS } = PERMISSIONS;

export function phonePermissions(): PermissionsDevice {
  const android = Platform.OS === 'android';
  const camera = android ? ANDROID.CAMERA : IOS.CAMERA;
  const anyLocation = android
    ? ANDROID.ACCESS_COARSE_LOCATION
    : IOS.LOCATION_WHEN_IN_USE;
  const fineLocation = android
    ? ANDROID.ACCESS_FINE_LOCATION
    : IOS.LOCATION_WHEN_IN_USE;
  const wanted = [camera, anyLocation, fineLocation];
  let asked = false;

  /** The library's "denied" means "can be asked", and is all that Android's check says of a refusal. */
  function toAnswer(status: PermissionStatus): PermissionAnswer {
    if (status === 'granted' || status === 'limited') {
      return 'granted';
    }
    return status === 'denied' && !(android && asked) ? 'unasked' : 'denied';
  }

  async function toAnswers(
    statuses: Record<(typeof wanted)[number], PermissionStatus>,
  ): Promise<PermissionAnswers> {
    const location = toAnswer(statuses[anyLocation]);
    const approximate =
      location === 'granted' &&
      (android
        ? statuses[fineLocation] !== 'granted'
        : (await checkLocationAccuracy()) === 'reduced');
    return { camera: toAnswer(statuses[camera]), location, approximate };
  }

  return {
    check: () => checkMultiple(wanted).then(toAnswers),
    async request() {
      const statuses = await requestMultiple(wanted);
      asked = true;
      return toAnswers(statuses);
    },
    openSettings: () => openSettings('application'),
  };
}
