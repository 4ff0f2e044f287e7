/** Reads a spreadsheet's export, finding its header row and its separator. */
import { readText } from '../../lib/readText';
import { parseLine, parseRows, type Row } from './csv';

const SEPARATORS = [',', '\t', ';', '|'];
const HEADER_WITHIN_LINES = 50;

export interface Table {
  header: Row;
  /** Those below the header, without empty rows and repeats of the header. */
  rows: Row[];
  /** Any line of the file, read as if it were a row by itself. */
  cellsOfLine: (line: number) => string[];
}

/** The header is the first row with the most cells that `isHeading` knows. */
function findHeader(lines: string[], isHeading: (cell: string) => boolean) {
  const top = lines.slice(0, HEADER_WITHIN_LINES);
  const separators = SEPARATORS.filter(mark =>
    top.some(line => line.includes(mark)),
  );
  return top
    .flatMap((_, index) =>
      separators.flatMap(delimiter =>
        parseRows(top, index + 1, delimiter, 1).map(header => ({
          header,
          delimiter,
          known: header.cells.filter(isHeading).length,
        })),
      ),
    )
    .sort((a, b) => b.known - a.known)
    .find(({ known }) => known > 1);
}

export function readTable(
  file: string,
  isHeading: (cell: string) => boolean,
): Table {
  const lines = readText(file).split(/\r\n?|\n/);
  const found = findHeader(lines, isHeading);
  if (!found) {
    throw new Error(
      lines.some(line => line.trim())
        ? `${file} has no header row in its first ${HEADER_WITHIN_LINES} lines. docs/data.md lists the columns.`
        : `${file} is empty.`,
    );
  }
  const { header, delimiter } = found;
  return {
    header,
    rows: parseRows(lines, header.lastLine + 1, delimiter).filter(({ cells }) =>
      cells.some((cell, index) => cell && cell !== header.cells[index]),
    ),
    cellsOfLine: line =>
      parseLine(lines[line - 1] ?? '', line, delimiter).cells,
  };
}
