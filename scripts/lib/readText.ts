import { readFileSync, statSync } from 'node:fs';

const LARGEST_FILE_MB = 20;

/** A UTF-8 file's text, without its byte-order mark. */
export function readText(file: string): string {
  const stats = statSync(file, { throwIfNoEntry: false });
  if (!stats?.isFile()) {
    throw new Error(`${file}: there is no such file.`);
  }
  if (stats.size > LARGEST_FILE_MB * 1e6) {
    throw new Error(`${file} is over the limit of ${LARGEST_FILE_MB} MB.`);
  }
  const bytes = readFileSync(file);
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  } catch {
    throw new Error(
      `${file} is not UTF-8 text. Save it again as UTF-8, which spreadsheets call "CSV UTF-8".`,
    );
  }
}
