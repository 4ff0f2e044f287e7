import { webLinkHost } from '../../../src/services/webLink';
import type { CellReader } from './reading';

/** Drops letter case, spacing and punctuation. */
export const bare = (words: string) =>
  words.toLowerCase().replace(/[^\p{L}\p{N}]/gu, '');

const SPREADSHEET_ERROR =
  /^(#(N\/A|NAME\?|(REF|VALUE|NUM|NULL|DIV\/0|ERROR)!)|NULL)$/;

export const text: CellReader<string> = value =>
  !value || SPREADSHEET_ERROR.test(value)
    ? { error: 'stands for a missing value' }
    : { value };

export const color: CellReader<string> = cell => {
  const digits = cell.replace(/^#/, '').toUpperCase();
  const short = cell.startsWith('#') && digits.length === 3;
  return { value: `#${short ? digits.replace(/./g, '$&$&') : digits}` };
};

const NO_LINK = { warning: 'is not a web address, so it is left out' };

export const website: CellReader<string> = cell => {
  const value = [cell, `https://${cell.replace(/^\/\//, '')}`].find(
    webLinkHost,
  );
  return value ? { value } : NO_LINK;
};

/** With neither "www." nor a slash, "pines.html" would pass for a host. */
export const webPage: CellReader<string> = cell =>
  /^www\.|\//i.test(cell) ? website(cell) : NO_LINK;
