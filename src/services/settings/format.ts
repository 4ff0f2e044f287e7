/**
 * The settings as text. Fields pass through unchecked, so whatever a newer
 * release stored outlasts a run of this one.
 */
import { z } from 'zod';
import { DEFAULT_SETTINGS } from './schema';

/** A field never changes its meaning between formats: a new meaning takes a new name. */
const FORMAT = 1;

const fields = z.record(z.string(), z.unknown()).catch({});

const storedSchema = z.looseObject({
  filters: fields,
  prefs: fields,
  _persist: z
    .looseObject({ version: z.int() })
    .catch({ version: FORMAT, rehydrated: true }),
});

export type StoredSettings = z.infer<typeof storedSchema>;

/** The fields that were stored or have since been changed. The rest take their defaults. */
export type SettingsFields = Pick<StoredSettings, 'filters' | 'prefs'>;

/** Text that holds no settings gives no fields. */
export function parseSettings(text: string | null): StoredSettings {
  try {
    return storedSchema.parse(JSON.parse(text ?? ''));
  } catch {
    return storedSchema.parse({});
  }
}

export function mergeFields(
  under: SettingsFields,
  over: SettingsFields,
): SettingsFields {
  return {
    filters: { ...under.filters, ...over.filters },
    prefs: { ...under.prefs, ...over.prefs },
  };
}

/** The text to put in place of `stored`. */
export function serializeSettings(
  stored: StoredSettings,
  current: SettingsFields,
): string {
  return JSON.stringify({
    ...stored,
    ...mergeFields(DEFAULT_SETTINGS, current),
  });
}
