/** A recorded or simulated boat trip. docs/placement.md describes the format. */
import { z } from 'zod';
import { shorelineSchema } from '../../src/services/catalog/schema';

const HOUR_MS = 3_600_000;

// JSON has no NaN, so a sensor's invalid value arrives as null or not at all.
const measured = z
  .number()
  .nullish()
  .transform(value => value ?? NaN);
const optional = z.number().nullable().default(null);

const polygonSchema = z
  .object({
    type: z.literal('Polygon'),
    coordinates: shorelineSchema.shape.coordinates.element,
  })
  .transform(({ coordinates }) => ({
    type: 'MultiPolygon' as const,
    coordinates: [coordinates],
  }));

export const tripSchema = z.object({
  view: z.object({
    width: z.number().positive().max(10_000),
    height: z.number().positive().max(10_000),
    hfovDeg: z.number().min(1).max(170),
    controls: z.object({ top: z.number(), bottom: z.number() }).optional(),
  }),
  durationMs: z
    .number()
    .min(0)
    .max(24 * HOUR_MS),
  shoreline: z.union([shorelineSchema, polygonSchema]).optional(),
  houses: z.array(
    z.object({
      id: z.string(),
      lat: z.number(),
      lon: z.number(),
      lakefront: z.boolean().default(true),
    }),
  ),
  readings: z.array(
    z.discriminatedUnion('kind', [
      z.object({
        kind: z.literal('heading'),
        t: z.number(),
        headingDeg: measured,
        accuracyDeg: optional,
        pitchDeg: z.number().default(0),
        rollDeg: z.number().default(0),
        takenAt: measured,
      }),
      z.object({
        kind: z.literal('align'),
        t: z.number(),
        headingDeg: z.number(),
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
export type Reading = Trip['readings'][number];
