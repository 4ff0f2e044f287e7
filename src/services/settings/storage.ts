/**
 * The storage that redux-persist is given. That library writes as soon as it has
 * read, and saves the defaults when a read fails. So here a read ends only in
 * success, and a write happens only for a change, and is retried until it holds.
 */
import type { Devices } from '../../types/devices';
import {
  parseSettings,
  serializeSettings,
  type SettingsFields,
} from './format';
import { createRetry } from './retry';

export function createSettingsStorage(
  { storage, clock }: Pick<Devices, 'storage' | 'clock'>,
  /** Called once for a change, however often its write is retried. */
  onWriteFailure: () => void,
) {
  const { untilSuccess, retryNow } = createRetry(clock);
  let stored = parseSettings(null);
  /** Null while it is not known what storage holds. */
  let savedText: string | null = null;
  let latest = { text: '', failed: false };
  // One write at a time, so that an older one never lands on a newer.
  let writes = Promise.resolve();

  async function writeLatest(key: string) {
    const change = latest;
    if (change.text === savedText) {
      return;
    }
    try {
      await storage.setItem(key, change.text);
      savedText = change.text;
    } catch (error) {
      savedText = null;
      if (!change.failed) {
        change.failed = true;
        onWriteFailure();
      }
      throw error;
    }
  }

  return {
    async getItem(key: string) {
      stored = parseSettings(await untilSuccess(() => storage.getItem(key)));
      savedText = serializeSettings(stored, stored);
      return stored;
    },
    setItem(key: string, current: SettingsFields) {
      latest = { text: serializeSettings(stored, current), failed: false };
      retryNow();
      writes = writes.then(() => untilSuccess(() => writeLatest(key)));
      return writes;
    },
    removeItem: (key: string) => storage.removeItem(key),
    retryNow,
  };
}

export type SettingsStorage = ReturnType<typeof createSettingsStorage>;
