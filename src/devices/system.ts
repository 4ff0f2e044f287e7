/** The devices that need only a few lines each. */
import {
  activateKeepAwake,
  deactivateKeepAwake,
} from '@sayem314/react-native-keep-awake';
import { AppState, BackHandler, Linking } from 'react-native';
import type {
  BackButtonDevice,
  Clock,
  LinksDevice,
  ScreenDevice,
  Signal,
} from '../types/devices';

export const foreground: Signal<boolean> = {
  // An "inactive" iOS app is still on screen, under a prompt or Control Center.
  get: () => AppState.currentState !== 'background',
  subscribe(onChange) {
    const subscription = AppState.addEventListener('change', onChange);
    return () => subscription.remove();
  },
};

export const backButton: BackButtonDevice = {
  intercept(onPress) {
    const subscription = BackHandler.addEventListener(
      'hardwareBackPress',
      () => {
        onPress();
        return true;
      },
    );
    return () => subscription.remove();
  },
};

export const links: LinksDevice = { open: url => Linking.openURL(url) };

export const clock: Clock = {
  now: () => performance.now(),
  wallTime: () => Date.now(),
  after(delayMs, run) {
    const timer = setTimeout(run, delayMs);
    return () => clearTimeout(timer);
  },
};

export const screen: ScreenDevice = {
  keepAwake() {
    activateKeepAwake();
    return deactivateKeepAwake;
  },
};
