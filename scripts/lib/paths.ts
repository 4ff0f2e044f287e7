import { resolve } from 'node:path';
import { CATALOG_FILE } from '../../src/constants/catalog';

export const inProject = (...parts: string[]) =>
  resolve(__dirname, '../..', ...parts);

export const BUNDLED_CATALOG = inProject('assets/catalog', CATALOG_FILE);

/** npm runs scripts from the project's root, but a typed path starts where it was typed. */
export const asTyped = (path: string) =>
  resolve(process.env.INIT_CWD ?? '', path);
