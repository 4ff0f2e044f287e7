import {
  mkdirSync,
  readFileSync,
  renameSync,
  rmSync,
  writeFileSync,
} from 'node:fs';
import { dirname } from 'node:path';
import { parseCatalog } from '../../src/services/catalog/parseCatalog';
import type { Catalog } from '../../src/types/catalog';

/** Null when the file is missing or holds no valid catalog. */
export function readCatalogFile(file: string): Catalog | null {
  try {
    return parseCatalog(readFileSync(file, 'utf8'));
  } catch {
    return null;
  }
}

/** Replaces the file whole or not at all. A record to a line keeps it small and its diffs readable. */
export function writeCatalogFile(file: string, catalog: Catalog): void {
  const draft = `${file}.${process.pid}.draft`;
  mkdirSync(dirname(file), { recursive: true });
  try {
    writeFileSync(
      draft,
      `${JSON.stringify(catalog).replaceAll(/{"id":|"shoreline":/g, '\n$&')}\n`,
    );
    renameSync(draft, file);
  } finally {
    rmSync(draft, { force: true });
  }
}
