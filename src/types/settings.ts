import type { z } from 'zod';
import type { filtersSchema, prefsSchema } from '../services/settings/schema';

export type FilterSettings = z.infer<typeof filtersSchema>;
export type AppPrefs = z.infer<typeof prefsSchema>;
export type MapStyle = AppPrefs['mapStyle'];
