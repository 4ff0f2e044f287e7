/** The catalog's rules, shared by the app and the importer. */
import { z } from 'zod';

const text = z.string().min(1);

export const agencySchema = z.object({
  id: text,
  name: text,
  /** What a Spotter pill shows in place of the full name. */
  shortName: text.optional(),
  color: z.string().regex(/^#[0-9A-F]{6}$/i, 'is not a color like #56B4E9'),
  websiteUrl: z.string().optional(),
});

const upTo = (most: number) => [most, `is more than ${most}`] as const;
const from = (least: number) => [least, `is less than ${least}`] as const;

export const propertySchema = z.object({
  id: text,
  agencyId: text,
  title: text,
  lat: z
    .number()
    .min(...from(-90))
    .max(...upTo(90)),
  lon: z
    .number()
    .min(...from(-180))
    .max(...upTo(180)),
  /** 0 is a studio. */
  bedrooms: z
    .int()
    .min(...from(0))
    .max(...upTo(50)),
  baths: z
    .number()
    .min(...from(0))
    .max(...upTo(50)),
  sleeps: z
    .int()
    .min(...from(1))
    .max(...upTo(200)),
  petPolicy: z
    .enum(['allowed', 'notAllowed', 'onRequest', 'unknown'])
    .default('unknown'),
  lakefront: z.boolean(),
  listingUrl: z.string().optional(),
  sourceUpdated: z.iso.date(),
});

const ring = z.array(z.tuple([z.number(), z.number()])).min(4);

/** The water, as GeoJSON: each polygon is an outline and then its islands, in longitude and latitude. */
export const shorelineSchema = z.object({
  type: z.literal('MultiPolygon'),
  /** Marks the sample's freehand outline, which no release may carry. */
  sketch: z.literal(true).optional(),
  coordinates: z.array(z.array(ring).min(1)).min(1),
});

const hasUniqueIds = (records: { id: string }[]) =>
  new Set(records.map(({ id }) => id)).size === records.length;

export const catalogSchema = z
  .object({
    dataVersion: z.object({
      version: text,
      builtAt: z.iso.date(),
      propertyCount: z.int(),
      /** True while the listings are invented. */
      sample: z.boolean(),
    }),
    agencies: z
      .array(agencySchema)
      .min(1)
      .refine(hasUniqueIds, 'an id is repeated'),
    properties: z
      .array(propertySchema)
      .min(1)
      .refine(hasUniqueIds, 'an id is repeated'),
    shoreline: shorelineSchema.optional(),
  })
  .refine(
    ({ dataVersion, properties }) =>
      dataVersion.propertyCount === properties.length,
    'propertyCount is not the number of properties',
  )
  .refine(({ agencies, properties }) => {
    const ids = new Set(agencies.map(({ id }) => id));
    return properties.every(({ agencyId }) => ids.has(agencyId));
  }, 'a property names an agency that is not listed');
