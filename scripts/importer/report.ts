/** Everything found wrong with one file, gathered so that it can be told at once. */

export interface Where {
  line: number;
  column?: string;
}

interface Finding extends Where {
  level: 'error' | 'warning';
  cause: string;
}

export class Report {
  private readonly findings: Finding[] = [];

  constructor(readonly file: string) {}

  error(where: Where, cause: string): void {
    this.findings.push({ ...where, cause, level: 'error' });
  }

  warn(where: Where, cause: string): void {
    this.findings.push({ ...where, cause, level: 'warning' });
  }

  lines(wanted: Finding['level']): string[] {
    return this.findings
      .filter(({ level }) => level === wanted)
      .sort((a, b) => a.line - b.line)
      .map(({ level, line, column, cause }) => {
        const place = column
          ? `line ${line}, column ${column}`
          : `line ${line}`;
        return `${level}: ${this.file} ${place}: ${cause}`;
      });
  }
}
