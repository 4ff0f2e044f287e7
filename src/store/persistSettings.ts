/** Keeps the settings between launches. */
import { persistReducer } from 'redux-persist';
import { mergeFields } from '../services/settings/format';
import type { SettingsStorage } from '../services/settings/storage';
import { settingsSlice } from './settingsSlice';

export function persistSettings(storage: SettingsStorage) {
  const config = {
    key: 'settings',
    storage,
    // With a timeout, a slow read ends in the defaults being saved.
    timeout: 0,
    serialize: false,
    deserialize: false,
    // Whatever the user changed while the read was pending stays changed.
    stateReconciler: mergeFields,
  };
  return persistReducer(config, settingsSlice.reducer);
}
