/** Splits lines of CSV into rows. */
import { stripVTControlCharacters } from 'node:util';
import { CsvError, parse, type Options } from 'csv-parse/sync';

export interface Row {
  line: number;
  lastLine: number;
  cells: string[];
  /** Stray quotes break CSV's rules but can be taken as text, as in: 60" TV. */
  quotes: 'valid' | 'stray' | 'unclosed';
}

const tidy = (cell: string) =>
  stripVTControlCharacters(cell)
    .normalize('NFC')
    .replace(/[\u200B\u200E\u200F]/g, '')
    .replace(/[\s\p{Cc}]+/gu, ' ')
    .trim();

/** Null when the parser meets a quote that it cannot accept. */
function tryParse(input: Buffer | string, options: Options): string[][] | null {
  try {
    return parse(input, { record_delimiter: '\n', ...options });
  } catch (error) {
    if (error instanceof CsvError) {
      return null;
    }
    throw error;
  }
}

/** Reads one line alone, so that a quote in it cannot reach into the next. */
export function parseLine(text: string, line: number, delimiter: string): Row {
  const relaxed = tryParse(text, {
    delimiter,
    ltrim: true,
    relax_quotes: true,
  });
  const [cells = []] = relaxed ?? parse(text, { delimiter, quote: false });
  return {
    line,
    lastLine: line,
    cells: cells.map(tidy),
    quotes: relaxed ? 'stray' : 'unclosed',
  };
}

/** The rows from `firstLine` on. They are read strictly, and a line that fails is read alone. */
export function parseRows(
  lines: string[],
  firstLine: number,
  delimiter: string,
  most = Infinity,
): Row[] {
  const rows: Row[] = [];
  const bytes = Buffer.from(lines.slice(firstLine - 1).join('\n'));
  let line = firstLine;
  let offset = 0;

  while (line <= lines.length && rows.length < most) {
    const start = { line, offset };
    const isDone = tryParse(bytes.subarray(offset), {
      delimiter,
      trim: true,
      relax_column_count: true,
      ...(most < Infinity && { to: most - rows.length }),
      on_record(cells, read) {
        const lastLine = start.line + read.lines - 1;
        rows.push({ line, lastLine, cells: cells.map(tidy), quotes: 'valid' });
        line = lastLine + 1;
        offset = start.offset + read.bytes;
        return null;
      },
    });
    if (isDone) {
      break;
    }
    const text = lines[line - 1] ?? '';
    rows.push(parseLine(text, line, delimiter));
    line++;
    offset += Buffer.byteLength(text) + 1;
  }
  return rows;
}
