import { z } from 'zod';
import type { Catalog } from '../../types/catalog';
import { catalogSchema } from './schema';

/** Throws unless the text is a whole, consistent catalog. */
export function parseCatalog(text: string): Catalog {
  const result = catalogSchema.safeParse(JSON.parse(text));
  if (!result.success) {
    throw new Error(
      `The catalog is not valid:\n${z.prettifyError(result.error)}`,
    );
  }
  return result.data;
}
