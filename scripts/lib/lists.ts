/** The items that share each key, in the order of first appearance. */
export function groupsOf<T>(items: readonly T[], keyOf: (item: T) => unknown) {
  const groups = new Map<unknown, [T, ...T[]]>();
  for (const item of items) {
    const key = keyOf(item);
    const group = groups.get(key);
    if (group) {
      group.push(item);
    } else {
      groups.set(key, [item]);
    }
  }
  return [...groups.values()];
}

/** Such as "2, 3, 5 and 14 more". */
export function firstFew(
  items: readonly (string | number)[],
  most: number,
): string {
  const rest = items.length - most;
  return `${items.slice(0, most).join(', ')}${rest > 0 ? ` and ${rest} more` : ''}`;
}
