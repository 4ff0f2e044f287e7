/** What was read from one file and what is wrong with it, grouped so that it fits on a screen. */
import { clamp } from '../../src/services/geometry';
import { countText } from '../../src/services/wording';
import { firstFew, groupsOf } from '../lib/lists';

export interface Where {
  line: number;
  column?: string;
  /** What is at fault, which begins the sentence that the cause completes. */
  subject?: string;
}

export type Level = 'error' | 'warning';

interface Finding extends Where {
  cause: string;
}

const LONGEST_QUOTE = 60;
const LINES_SHOWN = 3;
/** Values that recur are each worth a line. Of those that do not, a few will do. */
const SUBJECTS_SHOWN = { least: 4, most: 15 };
const OTHER_LINES_SHOWN = 50;

export const quoted = (cell: string) =>
  JSON.stringify(
    cell.length > LONGEST_QUOTE ? `${cell.slice(0, LONGEST_QUOTE)}…` : cell,
  );

export function linesText(
  rows: { line: number }[],
  most = LINES_SHOWN,
): string {
  const lines = firstFew(
    rows.map(({ line }) => line),
    most,
  );
  return rows.length > 1
    ? `${countText(rows.length, 'row')} (lines ${lines})`
    : `line ${lines}`;
}

function describeCause(findings: [Finding, ...Finding[]]): string {
  const [{ column, subject, cause }] = findings;
  const inColumn = column ? `, column ${column}` : '';
  const bySubject = groupsOf(findings, finding => finding.subject).sort(
    (a, b) => b.length - a.length,
  );
  if (bySubject.length === 1) {
    return `${linesText(findings)}${inColumn}: ${subject ? `${subject} ` : ''}${cause}`;
  }
  const shown = clamp(
    bySubject.filter(group => group.length > 1).length,
    SUBJECTS_SHOWN.least,
    SUBJECTS_SHOWN.most,
  );
  const others = bySubject
    .slice(shown)
    .flat()
    .sort((a, b) => a.line - b.line);
  return [
    `${countText(findings.length, 'row')}${inColumn}: each ${cause}`,
    ...bySubject
      .slice(0, shown)
      .map(group => `  ${group[0].subject}: ${linesText(group)}`),
    ...(others.length > 0
      ? [`  others: ${linesText(others, OTHER_LINES_SHOWN)}`]
      : []),
  ].join('\n');
}

export class Report {
  readonly notes: string[] = [];
  private readonly findings: Record<Level, Finding[]> = {
    error: [],
    warning: [],
  };

  constructor(readonly file: string) {}

  note(text: string): void {
    this.notes.push(text);
  }

  error(where: Where, cause: string): void {
    this.findings.error.push({ ...where, cause });
  }

  warn(where: Where, cause: string): void {
    this.findings.warning.push({ ...where, cause });
  }

  count(level: Level): number {
    return this.findings[level].length;
  }

  /** One entry for each cause in each column. */
  describe(level: Level): string[] {
    return groupsOf(
      this.findings[level].toSorted((a, b) => a.line - b.line),
      ({ column, cause }) => `${column}\n${cause}`,
    ).map(group => `${level}: ${this.file}, ${describeCause(group)}`);
  }
}
