import { firstFew } from '../lib/lists';

const MOST_IDS_SHOWN = 20;

type Records = readonly { id: string }[];

/** A line of counts, and the ids under each. */
export function describeChanges(
  label: string,
  before: Records,
  after: Records,
): string {
  const old = new Map(before.map(record => [record.id, record]));
  const kept = new Set(after.map(({ id }) => id));
  const changes = Object.entries({
    added: after.filter(({ id }) => !old.has(id)),
    changed: after.filter(
      record =>
        old.has(record.id) &&
        JSON.stringify(record) !== JSON.stringify(old.get(record.id)),
    ),
    removed: before.filter(({ id }) => !kept.has(id)),
  });
  const counts = changes.map(([verb, records]) => `${records.length} ${verb}`);
  const details = changes
    .filter(([, records]) => records.length > 0)
    .map(
      ([verb, records]) =>
        `  ${verb}: ${firstFew(
          records.map(({ id }) => id),
          MOST_IDS_SHOWN,
        )}`,
    );
  return [`${label}: ${counts.join(', ')}`, ...details].join('\n');
}
