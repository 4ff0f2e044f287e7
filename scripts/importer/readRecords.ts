/** Turns a file's rows into records, checking each cell against the app's own schema. */
import type { z } from 'zod';
import { bare } from './cells';
import type { Column } from './columns';
import { readTable, type Row } from './readTable';
import type { Report, Where } from './report';

export interface Entry<T> {
  /** Holds only the fields that were read without fault. */
  record: Partial<T>;
  at: (field: keyof T) => Where;
  typed: (field: keyof T) => string;
}

const LONGEST_QUOTE = 60;

export const quoted = (cell: string) =>
  JSON.stringify(
    cell.length > LONGEST_QUOTE ? `${cell.slice(0, LONGEST_QUOTE)}…` : cell,
  );

/** A column under the field's own name wins over one under a synonym. */
function findColumn(
  header: Row,
  field: string,
  column: Column,
  report: Report,
) {
  const named = (names: string[]) =>
    [...header.cells.entries()].filter(([, heading]) =>
      names.map(bare).includes(bare(heading)),
    );
  const exact = named([field]);
  const [first, second] = exact.length > 0 ? exact : named(column.synonyms);
  const where = { line: header.line };
  if (!first) {
    report[column.optional ? 'warn' : 'error'](
      where,
      `there is no ${field} column`,
    );
  } else if (second) {
    report.error(
      where,
      `both ${quoted(first[1])} and ${quoted(second[1])} could be the ${field} column. Rename one`,
    );
  }
  return first && { index: first[0], heading: first[1] };
}

function readCell(
  cell: string,
  column: Column,
  rule: z.ZodType,
  where: Where,
  report: Report,
) {
  if (!cell) {
    if (!column.optional) {
      report.error(where, 'the value is missing');
    }
    return undefined;
  }
  const reading = column.read(cell);
  if ('warning' in reading) {
    report.warn(where, `${quoted(cell)} ${reading.warning}`);
    return undefined;
  }
  const checked =
    'value' in reading ? rule.safeParse(reading.value) : undefined;
  const fault =
    'error' in reading ? reading.error : checked?.error?.issues[0]?.message;
  if (fault) {
    report.error(where, `${quoted(cell)} ${fault}`);
  }
  return checked?.data;
}

export function readRecords<T extends { id: string }>(
  report: Report,
  columns: Record<keyof T & string, Column>,
  rules: Record<keyof T, z.ZodType>,
): Entry<T>[] {
  const fields = Object.keys(columns) as (keyof T & string)[];
  const headings = new Set(
    fields.flatMap(field => [field, ...columns[field].synonyms]).map(bare),
  );
  const { header, rows } = readTable(report.file, cell =>
    headings.has(bare(cell)),
  );
  const found = new Map<keyof T, ReturnType<typeof findColumn>>(
    fields.map(field => [
      field,
      findColumn(header, field, columns[field], report),
    ]),
  );

  const lineOfId = new Map<string, number>();
  return rows.map(({ line, cells, swallowsRows }) => {
    const at = (field: keyof T) => ({
      line,
      column: found.get(field)?.heading,
    });
    const typed = (field: keyof T) =>
      cells[found.get(field)?.index ?? -1] ?? '';
    const record: Partial<T> = {};
    if (swallowsRows) {
      report.error(
        { line },
        'a quote opens here and does not close until a later row',
      );
    }
    if (cells.slice(header.cells.length).some(Boolean)) {
      report.error(
        { line },
        'the row has more cells than the header. Put quotes around any text that holds the separator',
      );
      return { record, at, typed };
    }
    for (const field of fields) {
      if (found.get(field)) {
        const value = readCell(
          typed(field),
          columns[field],
          rules[field],
          at(field),
          report,
        );
        record[field] = value as T[typeof field] | undefined;
      }
    }
    const { id } = record;
    if (id && lineOfId.has(id)) {
      report.error(
        at('id'),
        `${quoted(id)} is repeated from line ${lineOfId.get(id)}`,
      );
    } else if (id) {
      lineOfId.set(id, line);
    }
    return { record, at, typed };
  });
}
