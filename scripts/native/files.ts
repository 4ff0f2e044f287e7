import { readdirSync, readFileSync } from 'node:fs';
import { XMLValidator } from 'fast-xml-parser';
import { inProject } from '../lib/paths';

export const readText = (path: string) => readFileSync(inProject(path), 'utf8');

export const pathsUnder = (folder: string) =>
  readdirSync(inProject(folder), { recursive: true, encoding: 'utf8' }).map(
    path => `${folder}/${path}`,
  );

/** The file's text. Throws unless it is well formed. */
export function readXml(path: string): string {
  const text = readText(path);
  const verdict = XMLValidator.validate(text);
  if (verdict !== true) {
    throw new Error(`${path} line ${verdict.err.line}: ${verdict.err.msg}`);
  }
  return text;
}
