/** A recorded or simulated boat trip. docs/placement.md describes the format. */
import { z } from 'zod';

const HOUR_MS = 3_600_000;

// JSON has no NaN, so a sensor's invalid value arrives as null or not at all.
const measured = z
  .number()
  .nullish()
  .transform(value => value ?? NaN);
const optional = z.number().nullable().default(null);

export const tripSchema = z.object({
  view: z.object({
    width: z.number().positive().max(10_000),
    height: z.number().positive().max(10_000),
    hfovDeg: z.number().min(1).max(170),
  }),
  durationMs: z
    .number()
    .min(0)
    .max(24 * HOUR_MS),
  houses: z.array(
    z.object({ id: z.string(), lat: z.number(), lon: z.number() }),
  ),
  readings: z.array(
    z.discriminatedUnion('kind', [
      z.object({
        kind: z.literal('heading'),
        t: z.number(),
        headingDeg: measured,
        accuracyDeg: optional,
      }),
      z.object({
        kind: z.literal('fix'),
        t: z.number(),
        takenAt: measured,
        lat: measured,
        lon: measured,
        accuracyM: measured,
        speedMps: optional,
        courseDeg: optional,
      }),
    ]),
  ),
});

export type Trip = z.infer<typeof tripSchema>;
