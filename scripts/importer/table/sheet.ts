/** A spreadsheet whose cells are read by field. Whatever cannot be read goes into its report. */
import type { z } from 'zod';
import type { CellReader, WholeColumn } from '../cells/reading';
import { bare } from '../cells/text';
import { quoted, type Report, type Where } from '../report';
import type { Row } from './csv';
import { findColumn, headingKey, type RankedHeadings } from './headings';
import { readTable } from './readTable';
import { recordRows } from './recordRows';

type Column<T> = {
  /** The field's own name fits better than any of these. */
  headings: RankedHeadings;
  rule?: z.ZodType;
  mayBeEmpty?: true;
  /** Whether a cell is of this column's kind. Two such cells tell a record from other text. */
  recognize?: (cell: string) => boolean;
} & (
  | { read: CellReader<T> }
  | { readerFor: (column: WholeColumn) => CellReader<T> }
);

export type Columns<T> = {
  [Field in keyof T]-?: Column<NonNullable<T[Field]>>;
};

type FieldOf<T> = keyof T & string;

export class Sheet<T> {
  readonly header: Row;
  readonly rows: Row[];
  private readonly indexes = new Map<FieldOf<T>, number>();
  private readonly readers: { [Field in keyof T]?: CellReader<T[Field]> } = {};

  constructor(
    readonly report: Report,
    private readonly columns: Columns<T>,
  ) {
    const fields = Object.keys(columns) as FieldOf<T>[];
    const ranksOf = (field: FieldOf<T>) => [
      [field],
      ...columns[field].headings,
    ];
    const known = new Set(fields.flatMap(ranksOf).flat().map(bare));
    const table = readTable(report.file, cell => known.has(headingKey(cell)));
    this.header = table.header;
    for (const field of fields) {
      const index = findColumn(this.header, field, ranksOf(field), report);
      if (index !== undefined) {
        this.indexes.set(field, index);
      }
    }
    const isRecord = (cells: string[]) =>
      fields.filter(field =>
        columns[field].recognize?.(this.cell({ cells }, field)),
      ).length >= 2;
    this.rows = recordRows(table, isRecord, report);
  }

  heading(field: FieldOf<T>): string {
    return this.cell(this.header, field);
  }

  has(field: FieldOf<T>): boolean {
    return this.indexes.has(field);
  }

  /** Gives up a column, which then counts as ignored. */
  ignore(field: FieldOf<T>): void {
    this.indexes.delete(field);
  }

  reportAbsent(how: 'error' | 'warn', fields: FieldOf<T>[]): void {
    for (const field of fields.filter(each => !this.has(each))) {
      this.report[how](
        { line: this.header.line },
        `there is no ${field} column`,
      );
    }
  }

  /** Says which heading became which field, and which were ignored. */
  noteColumns(): void {
    const used = [...this.indexes].sort(([, a], [, b]) => a - b);
    const pairs = used.map(([field]) =>
      this.heading(field) === field
        ? field
        : `${this.heading(field)} → ${field}`,
    );
    const ignored = this.header.cells.filter(
      (heading, index) => heading && !used.some(([, taken]) => taken === index),
    );
    this.report.notes.unshift(
      `Columns: ${pairs.join(', ')}`,
      `Ignored: ${ignored.join(', ') || 'none'}`,
    );
  }

  cell({ cells }: Pick<Row, 'cells'>, field: FieldOf<T>): string {
    const index = this.indexes.get(field);
    return index === undefined ? '' : (cells[index] ?? '');
  }

  at(row: Row, field: FieldOf<T>): Where {
    return {
      line: row.line,
      column: this.heading(field),
      subject: quoted(this.cell(row, field)),
    };
  }

  /** Undefined when the column is absent, or the cell is empty or at fault. */
  read<Field extends FieldOf<T>>(row: Row, field: Field): T[Field] | undefined {
    const { mayBeEmpty, rule } = this.columns[field];
    const cell = this.cell(row, field);
    if (!this.has(field) || (!cell && mayBeEmpty)) {
      return undefined;
    }
    const reading = (this.readers[field] ??= this.readerOf(field))(cell);
    if ('warning' in reading && cell) {
      this.report.warn(this.at(row, field), reading.warning);
    } else if ('value' in reading) {
      const broken = rule?.safeParse(reading.value).error?.issues[0];
      if (!broken) {
        return reading.value;
      }
      this.report.error(this.at(row, field), broken.message);
    } else if ('error' in reading && cell) {
      this.report.error(this.at(row, field), reading.error);
    } else {
      this.report.error(
        { ...this.at(row, field), subject: 'the value' },
        'is missing',
      );
    }
    return undefined;
  }

  private readerOf<Field extends FieldOf<T>>(
    field: Field,
  ): CellReader<T[Field]> {
    const column: Column<T[Field]> = this.columns[field];
    return 'read' in column
      ? column.read
      : column.readerFor({
          heading: this.heading(field),
          cells: this.rows.map(row => this.cell(row, field)),
          note: text => this.report.note(text),
        });
  }
}
