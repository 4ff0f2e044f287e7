/** Tells a table's records from its totals, its footnotes and its broken rows. */
import { clamp } from '../../../src/services/geometry';
import { firstFew } from '../../lib/lists';
import { quoted, type Report } from '../report';
import type { Row } from './csv';
import type { Table } from './readTable';

type IsRecord = (cells: string[]) => boolean;

const TOTAL_LABEL =
  /\b(sub)?totals?\b|^(sum|count|average|avg|mean)\b|^\d+ (listings|properties|rows|records)\b/i;
const NOTE_LABEL =
  /^([*†©]|(notes?|source|exported|generated|printed|prepared|page|report|last updated|as of)\b)|:$/i;
const NUMBER = /^[$-]?[\d.,]+$/;
const LONE_ID = /^[\w-]*\d$/;
const SKIPPED_SHOWN = 5;

const filled = ({ cells }: Row) => cells.filter(Boolean);

const isTotal = (row: Row) => TOTAL_LABEL.test(filled(row)[0] ?? '');

function isNote(row: Row): boolean {
  const [first = '', ...rest] = filled(row);
  if (rest.length === 0) {
    return !LONE_ID.test(first);
  }
  // A sentence typed without quotes falls into cells at its commas.
  const isSentence =
    first.split(' ').length > 2 &&
    !rest.some(cell => /^-?\d{1,3}([.,]\d+)?$/.test(cell));
  return (
    isSentence ||
    NOTE_LABEL.test(first) ||
    filled(row).every(cell => NUMBER.test(cell))
  );
}

const range = (first: number, last: number) =>
  Array.from({ length: last - first + 1 }, (_, index) => first + index);

function structuralFault(
  row: Row,
  { header, cellsOfLine }: Table,
  isRecord: IsRecord,
) {
  const width = header.cells.length;
  if (
    row.quotes === 'unclosed' ||
    (row.quotes === 'stray' &&
      row.cells.length < width &&
      row.cells.some(cell => cell.startsWith('"')))
  ) {
    return 'a quote opens and does not close. Close it, or remove it';
  }
  // Separators that were meant to be inside the quotes shift a line's cells to the right.
  const holdsRecord = (cells: string[]) =>
    range(0, clamp(cells.length - width, 0, width)).some(shift =>
      isRecord(cells.slice(shift)),
    );
  if (
    range(row.line + 1, row.lastLine)
      .map(cellsOfLine)
      .some(holdsRecord)
  ) {
    return 'a quote opens and does not close until a later row';
  }
  return row.cells.slice(width).some(Boolean)
    ? 'the row has more cells than the header. Put quotes around any text that holds the separator'
    : undefined;
}

export function recordRows(
  table: Table,
  isRecord: IsRecord,
  report: Report,
): Row[] {
  const { header, rows, cellsOfLine } = table;
  for (const line of range(1, header.line - 1)) {
    if (isRecord(cellsOfLine(line))) {
      report.error(
        { line },
        'the row is above the header. Move the header to the top',
      );
    }
  }

  const isAside = (row: Row) =>
    (isTotal(row) || isNote(row)) && !isRecord(row.cells);
  const lastRecord = rows.findLastIndex(row => !isAside(row));
  const records: Row[] = [];
  const skipped: string[] = [];
  rows.forEach((row, index) => {
    const { line } = row;
    const fault = structuralFault(row, table, isRecord);
    if (fault) {
      report.error({ line }, fault);
    } else if (!isAside(row)) {
      records.push(row);
    } else if (index > lastRecord || isTotal(row)) {
      skipped.push(`line ${line} ${quoted(filled(row).join(', '))}`);
    } else {
      // It may be a broken record, or a caption such as "No longer rented".
      report.error(
        { line, subject: quoted(filled(row).join(', ')) },
        'is inside the table, but is not a whole row. Complete it, or remove it',
      );
    }
  });
  if (skipped.length > 0) {
    report.note(
      `Skipped as a total or a footnote: ${firstFew(skipped, SKIPPED_SHOWN)}`,
    );
  }
  return records;
}
