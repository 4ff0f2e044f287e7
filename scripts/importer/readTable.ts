/** Reads a spreadsheet's export, finding its header row and its separator. */
import { parse } from 'csv-parse/sync';
import { readText } from '../lib/readText';

const SEPARATORS = [',', '\t', ';', '|'];
const HEADER_WITHIN_LINES = 50;

export interface Row {
  line: number;
  cells: string[];
  /** One quoted cell holds what look like whole rows. */
  swallowsRows: boolean;
}

const count = (text: string, mark: string) => text.split(mark).length - 1;

const tidy = (cell: string) =>
  cell
    .normalize('NFC')
    .replace(/\u200B/g, '')
    .replace(/[\s\p{Cc}]+/gu, ' ')
    .trim();

function parseRows(text: string, delimiter: string): Row[] {
  const rows: Row[] = [];
  // The parser's own right trim would reject a title like: "Big" House.
  parse(text.replace(/" +(?=[,;|\t]|$)/gm, '"'), {
    delimiter,
    ltrim: true,
    relax_column_count: true,
    relax_quotes: true,
    on_record(record: string[], { lines }) {
      const lineBreaks = count(record.join(''), '\n');
      rows.push({
        line: lines - lineBreaks,
        cells: record.map(tidy),
        swallowsRows:
          lineBreaks > 0 &&
          record.some(
            cell => count(cell, delimiter) === lineBreaks * (record.length - 1),
          ),
      });
      return null;
    },
  });
  return rows.filter(({ cells }) => cells.some(Boolean));
}

/** The header is the first row with the most cells that `isHeading` knows. */
export function readTable(file: string, isHeading: (cell: string) => boolean) {
  const lines = readText(file).split(/\r\n?|\n/);

  let best = { known: 1, index: -1, delimiter: ',' };
  lines.slice(0, HEADER_WITHIN_LINES).forEach((line, index) => {
    for (const delimiter of SEPARATORS) {
      const known = line.split(delimiter).filter(isHeading).length;
      if (known > best.known) {
        best = { known, index, delimiter };
      }
    }
  });

  // A heading that wraps inside its quotes makes the header begin on an earlier line.
  let start = best.index;
  if (/^[^",;|\t]*[^\s",;|]"/.test(lines[start] ?? '')) {
    start = lines.slice(0, start).findLastIndex(line => line.includes('"'));
  }
  const table = lines.fill('', 0, Math.max(start, 0)).join('\n');
  let rows: Row[];
  try {
    rows = start < 0 ? [] : parseRows(table, best.delimiter);
  } catch (error) {
    throw new Error(`${file} is not valid CSV. ${(error as Error).message}`);
  }

  const header = rows.findLast(({ line }) => line <= best.index + 1);
  if (!header) {
    throw new Error(
      lines.some(line => line.trim())
        ? `${file} has no header row in its first ${HEADER_WITHIN_LINES} lines. docs/data.md lists the columns.`
        : `${file} is empty.`,
    );
  }
  const isHeader = ({ cells }: Row) =>
    cells.every((cell, i) => cell === header.cells[i]);
  return {
    header,
    rows: rows.filter(row => row.line > header.line && !isHeader(row)),
  };
}
