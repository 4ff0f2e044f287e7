/** Which column of a table holds which field. */
import { bare } from '../cells/text';
import { quoted, type Report } from '../report';
import type { Row } from './csv';

/** Lists of headings. Those in one list fit equally well, and better than those in the next. */
export type RankedHeadings = string[][];

const FORMAT_HINT =
  /[([](y\/n|yes\/no|°|dd|deg|(decimal )?degrees|decimal|wgs ?84|utc|yyyy-mm-dd|mm\/dd\/yyyy)[)\]]/i;

export const headingKey = (heading: string) =>
  bare(
    heading
      .normalize('NFKC')
      .replace(FORMAT_HINT, '')
      .replace(/#$|#(?= ?of\b)/i, 'number'),
  );

/** The index of the column that fits best. A tie is an error. */
export function findColumn(
  header: Row,
  field: string,
  ranks: RankedHeadings,
  report: Report,
): number | undefined {
  const columns = header.cells.map((heading, index) => ({
    heading,
    index,
    key: headingKey(heading),
  }));
  const [first, second] =
    ranks
      .map(rank => new Set(rank.map(bare)))
      .map(keys => columns.filter(({ key }) => keys.has(key)))
      .find(matches => matches.length > 0) ?? [];
  if (first && second) {
    report.error(
      { line: header.line },
      `both ${quoted(first.heading)} and ${quoted(second.heading)} could be the ${field} column. Rename one`,
    );
  }
  return first?.index;
}
