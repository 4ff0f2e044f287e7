/** The Redux store. Sensor readings never enter it. */
import { configureStore } from '@reduxjs/toolkit';
import { persistStore } from 'redux-persist';
import type { Devices } from '../types/devices';
import { launchSlice } from './launchSlice';
import { overlaySlice, toastSet } from './overlaySlice';
import { persistSettings } from './persistSettings';

export function openStore(devices: Pick<Devices, 'storage' | 'clock'>) {
  const onWriteFailure = (): void => {
    store.dispatch(toastSet('Your settings could not be saved'));
  };
  const store = configureStore({
    reducer: {
      launch: launchSlice.reducer,
      overlay: overlaySlice.reducer,
      settings: persistSettings(devices, onWriteFailure),
    },
    // Both checks would walk the whole catalog on every action.
    middleware: defaults =>
      defaults({ immutableCheck: false, serializableCheck: false }),
  });
  persistStore(store);
  return store;
}

type AppStore = ReturnType<typeof openStore>;
export type AppState = ReturnType<AppStore['getState']>;
export type AppDispatch = AppStore['dispatch'];
