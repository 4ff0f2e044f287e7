/** Cells that hold one of a few known phrases. */
import type { CellReader, WholeColumn } from './reading';

/** Reads a cell as the value whose list of phrases holds it. */
export function phrases<T>(
  meanings: [value: T, phrases: string][],
): CellReader<T> {
  // A question mark is kept, because "Yes?" is not yes. So is the sign of -1.
  const key = (phrase: string) =>
    phrase.toLowerCase().replace(/(?<=^\d)\.0+$|[ _!]|[.-](?!\d)/g, '');
  const known = new Map(
    meanings.flatMap(([value, list]) =>
      list.split(', ').map(phrase => [key(phrase), { value }] as const),
    ),
  );
  const examples = meanings
    .map(([, list]) => `"${list.split(', ')[0]}"`)
    .join(', ');
  return cell =>
    known.get(key(cell)) ?? {
      error: `is not understood. Use one of ${examples}`,
    };
}

export const YES = 'Yes, y, true, t, 1';
export const NO = 'No, n, false, f, 0';

const CHECK_MARK = /^[x✓✔☑✅]\uFE0F?$/iu;

/** An X is a check mark only in a column that holds nothing else. Beside other answers it may mean no. */
export const orCheckMarks =
  <T>(read: CellReader<T>, checked: T, empty: T) =>
  ({ cells }: WholeColumn): CellReader<T> => {
    const [mark = '', other] = new Set(
      cells.filter(Boolean).map(cell => cell.toLowerCase()),
    );
    return CHECK_MARK.test(mark) && !other
      ? cell => ({ value: cell ? checked : empty })
      : read;
  };

export const yesOrNo = phrases([
  [true, YES],
  [false, NO],
]);

export const lakefront = phrases([
  [true, `${YES}, lakefront, waterfront`],
  [false, `${NO}, not lakefront, lake access, lake view, lake area, off lake`],
]);

export const status = phrases<'active' | 'inactive'>([
  ['active', 'Active, live, listed, published, available, enabled, online'],
  [
    'inactive',
    'Inactive, not active, deactivated, disabled, unlisted, not listed, delisted, unpublished, offline, off market, draft, archived, removed, deleted, retired, suspended, withdrawn, expired, sold',
  ],
]);
