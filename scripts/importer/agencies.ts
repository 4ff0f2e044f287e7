/** Reads the agencies, and finds the one that a cell or a file's name means. */
import { parse } from 'node:path';
import type { Agency } from '../../src/types/catalog';
import { groupsOf } from '../lib/lists';
import { bare } from './cells/text';
import { AGENCY_COLUMNS } from './columns';
import type { Report } from './report';
import { Sheet } from './table/sheet';

/** Each holds only the fields that were read without fault. */
export type Agencies = Partial<Agency>[];

export function readAgencies(report: Report): Agencies {
  const sheet = new Sheet<Agency>(report, AGENCY_COLUMNS);
  if (sheet.rows.length + report.count('error') === 0) {
    throw new Error(`${report.file} has no agencies.`);
  }
  sheet.noteColumns();
  sheet.reportAbsent('error', ['id', 'name', 'color', 'websiteUrl']);
  sheet.reportAbsent('warn', ['shortName']);
  for (const [first, ...repeats] of groupsOf(
    sheet.rows,
    row => sheet.cell(row, 'id') || row,
  )) {
    repeats.forEach(row =>
      report.error(sheet.at(row, 'id'), `is repeated from line ${first.line}`),
    );
  }
  return sheet.rows.map(row => ({
    id: sheet.read(row, 'id'),
    name: sheet.read(row, 'name'),
    shortName: sheet.read(row, 'shortName'),
    color: sheet.read(row, 'color'),
    websiteUrl: sheet.read(row, 'websiteUrl'),
  }));
}

interface Match {
  id?: string;
  error?: string;
}

const labelsOf = ({ id, name, shortName }: Partial<Agency>) =>
  [id, name, shortName].map(label => bare(label ?? '')).filter(Boolean);

function onlyMatch(
  agencies: Agencies,
  fits: (agency: Partial<Agency>) => boolean,
): Match {
  const [match, rival] = agencies.filter(fits);
  if (match && !rival) {
    return { id: match.id };
  }
  const cause = match ? 'fits more than one agency' : 'is an unknown agency';
  return {
    error: `${cause}. Use one of ${agencies.map(({ id }) => id).join(', ')}`,
  };
}

/** A listing may give its agency's id, name or short name. */
export const agencyOfCell = (agencies: Agencies, cell: string): Match =>
  agencies.some(({ id }) => id === cell)
    ? { id: cell }
    : onlyMatch(agencies, agency => labelsOf(agency).includes(bare(cell)));

const wordsOf = (name: string) =>
  name
    .split(/[^\p{L}\p{N}]+|(?<=\p{Ll})(?=\p{Lu})|(?<=\p{L})(?=\d)/u)
    .map(bare);

/** "a", "ab" and "abc" for the words a, b and c. */
const openingsOf = (words: string[]) =>
  words.map((_, last) => words.slice(0, last + 1).join(''));

/** A file's name may hold any of those among other words, or be the start of the agency's name. */
export function agencyOfFile(agencies: Agencies, file: string) {
  const words = wordsOf(parse(file).name.normalize('NFC'));
  const runs = words.flatMap((_, first) => openingsOf(words.slice(first)));
  const found = agencies
    .flatMap(labelsOf)
    .filter(label => runs.includes(label));
  // "North Shore" in a name does not also mean "North".
  const longest = found.filter(
    label => !found.some(other => other !== label && other.includes(label)),
  );
  return onlyMatch(
    agencies,
    agency =>
      labelsOf(agency).some(label => longest.includes(label)) ||
      (!found.includes(words.join('')) &&
        openingsOf(wordsOf(agency.name ?? '')).includes(words.join(''))),
  );
}
