/** The Redux store. Sensor readings never enter it. */
import {
  configureStore,
  createListenerMiddleware,
  isAnyOf,
} from '@reduxjs/toolkit';
import { persistStore } from 'redux-persist';
import { createSettingsStorage } from '../services/settings/storage';
import type { Devices } from '../types/devices';
import { launchSlice } from './launchSlice';
import { overlaySlice, toastSet } from './overlaySlice';
import { persistSettings } from './persistSettings';
import { selectAreSettingsRead } from './selectors';
import { filtersChanged, prefsChanged } from './settingsSlice';

export function openStore(
  devices: Pick<Devices, 'storage' | 'clock' | 'foreground'>,
) {
  const say = (message: string): void => {
    store.dispatch(toastSet(message));
  };
  const storage = createSettingsStorage(devices, () =>
    say('Your settings could not be saved. Trying again.'),
  );
  const listeners = createListenerMiddleware();
  const store = configureStore({
    reducer: {
      launch: launchSlice.reducer,
      overlay: overlaySlice.reducer,
      settings: persistSettings(storage),
    },
    // Both checks would walk the whole catalog on every action.
    middleware: defaults =>
      defaults({ immutableCheck: false, serializableCheck: false }).prepend(
        listeners.middleware,
      ),
  });

  listeners.startListening({
    matcher: isAnyOf(filtersChanged, prefsChanged),
    effect() {
      if (!selectAreSettingsRead(store.getState())) {
        say('Changes cannot be saved until your settings load');
        storage.retryNow();
      }
    },
  });
  // Timers stop in the background, and the app may never come back from there.
  devices.foreground.subscribe(storage.retryNow);
  persistStore(store);
  return store;
}

type AppStore = ReturnType<typeof openStore>;
export type AppState = ReturnType<AppStore['getState']>;
export type AppDispatch = AppStore['dispatch'];
