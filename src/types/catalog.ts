/** The catalog's records, as its schema defines them. */
import type { z } from 'zod';
import type {
  agencySchema,
  catalogSchema,
  propertySchema,
  shorelineSchema,
} from '../services/catalog/schema';

export type Agency = z.infer<typeof agencySchema>;
export type Property = z.infer<typeof propertySchema>;
export type Shoreline = z.infer<typeof shorelineSchema>;
export type Catalog = z.infer<typeof catalogSchema>;
