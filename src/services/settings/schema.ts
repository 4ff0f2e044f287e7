/** The settings that this release knows. A missing or unreadable field takes its default and spares the others. */
import { z } from 'zod';

const bedrooms = z.int().min(1);

export const filtersSchema = z.object({
  lakefrontOnly: z.boolean().catch(false),
  /** Null is every agency, including any that a later catalog adds. */
  agencyIds: z.array(z.string()).nullable().catch(null),
  minBedrooms: bedrooms.catch(1),
  /** Null is open at the top. */
  maxBedrooms: bedrooms.nullable().catch(null),
  updatedAt: z.iso.datetime().nullable().catch(null),
});

export const prefsSchema = z.object({
  previewEnabled: z.boolean().catch(false),
  mapStyle: z.enum(['standard', 'satellite']).catch('standard'),
  onboardingDone: z.boolean().catch(false),
  /** The user chose to go on without the camera. */
  cameraWaived: z.boolean().catch(false),
});

export const DEFAULT_SETTINGS = {
  filters: filtersSchema.parse({}),
  prefs: prefsSchema.parse({}),
};
