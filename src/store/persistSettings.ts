/**
 * Keeps the settings between launches. Left to itself, redux-persist saves the
 * defaults over them when a read is slow or fails, so here a read ends only in success.
 */
import { persistReducer } from 'redux-persist';
import {
  DEFAULT_SETTINGS,
  parseSettings,
  SETTINGS_VERSION,
} from '../services/settings/schema';
import type { Devices } from '../types/devices';
import type { Settings } from '../types/settings';
import { settingsSlice } from './settingsSlice';

const RETRY_MS = 1000;

function changedFields<T extends object>(now: T, defaults: T): Partial<T> {
  const changed: Partial<T> = {};
  for (const field in now) {
    if (now[field] !== defaults[field]) {
      changed[field] = now[field];
    }
  }
  return changed;
}

/** Whatever the user changed while the read was pending stays changed. */
function mergeStored(
  stored: Settings,
  _before: Settings,
  current: Settings,
): Settings {
  return {
    filters: {
      ...stored.filters,
      ...changedFields(current.filters, DEFAULT_SETTINGS.filters),
    },
    prefs: {
      ...stored.prefs,
      ...changedFields(current.prefs, DEFAULT_SETTINGS.prefs),
    },
  };
}

export function persistSettings(
  { storage, clock }: Pick<Devices, 'storage' | 'clock'>,
  onWriteFailure: () => void,
) {
  const read = (key: string) =>
    new Promise<string | null>(resolve => {
      const attempt = () => {
        storage
          .getItem(key)
          .then(resolve, () => clock.after(RETRY_MS, attempt));
      };
      attempt();
    });

  const config = {
    key: 'settings',
    version: SETTINGS_VERSION,
    timeout: 0,
    serialize: false,
    deserialize: false,
    storage: {
      getItem: (key: string) => read(key).then(parseSettings),
      setItem: (key: string, settings: Settings) =>
        storage.setItem(key, JSON.stringify(settings)),
      removeItem: (key: string) => storage.removeItem(key),
    },
    stateReconciler: mergeStored,
    writeFailHandler: onWriteFailure,
  };
  return persistReducer(config, settingsSlice.reducer);
}
