/** What a cell holds, or why it cannot be read. A cause completes a sentence that begins with the cell. */
type Reading<T> = { value: T } | { error: string } | { warning: string };

export type CellReader<T> = (cell: string) => Reading<T>;

/** For cells whose meaning depends on the rest of their column. */
export interface WholeColumn {
  heading: string;
  cells: string[];
  /** Tells the user how the column was taken. */
  note: (text: string) => void;
}
