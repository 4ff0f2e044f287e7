import { readdirSync } from 'node:fs';
import { XMLValidator } from 'fast-xml-parser';
import { inProject } from '../lib/paths';
import { readText } from '../lib/readText';

export const readProjectFile = (path: string) => readText(inProject(path));

export const pathsUnder = (folder: string) =>
  readdirSync(inProject(folder), { recursive: true, encoding: 'utf8' }).map(
    path => `${folder}/${path}`,
  );

/** The file's text. Throws unless it is well formed. */
export function readXml(path: string): string {
  const text = readProjectFile(path);
  const verdict = XMLValidator.validate(text);
  if (verdict !== true) {
    throw new Error(`${path} line ${verdict.err.line}: ${verdict.err.msg}`);
  }
  return text;
}
