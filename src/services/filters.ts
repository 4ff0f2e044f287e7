/** The filter rules, shared by both tabs. */
import type { Catalog, Property } from '../types/catalog';
import type { FilterSettings } from '../types/settings';

/** What the catalog offers to choose from. */
export interface FilterLimits {
  agencyIds: string[];
  mostBedrooms: number;
}

export type EmptyReason = 'noAgencies' | 'noMatches';

export function limitsOf({ agencies, properties }: Catalog): FilterLimits {
  return {
    agencyIds: agencies.map(({ id }) => id),
    mostBedrooms: properties.reduce(
      (most, { bedrooms }) => Math.max(most, bedrooms),
      1,
    ),
  };
}

function fitAgencies(
  chosen: string[] | null,
  offered: string[],
): string[] | null {
  const kept = offered.filter(id => chosen?.includes(id) ?? true);
  const allGone = kept.length === 0 && Boolean(chosen?.length);
  return kept.length === offered.length || allGone ? null : kept;
}

/** Brings filters within the catalog's limits. A choice of everything becomes open-ended. */
export function fitFilters(
  filters: FilterSettings,
  { agencyIds, mostBedrooms }: FilterLimits,
): FilterSettings {
  const minBedrooms = Math.min(filters.minBedrooms, mostBedrooms);
  const max = Math.max(filters.maxBedrooms ?? Infinity, minBedrooms);
  return {
    ...filters,
    agencyIds: fitAgencies(filters.agencyIds, agencyIds),
    minBedrooms,
    maxBedrooms: max < mostBedrooms ? max : null,
  };
}

export function passesFilters(
  property: Property,
  filters: FilterSettings,
): boolean {
  // A studio counts as one bedroom, so that the default filters pass everything.
  const bedrooms = Math.max(property.bedrooms, 1);
  return (
    (!filters.lakefrontOnly || property.lakefront) &&
    (filters.agencyIds?.includes(property.agencyId) ?? true) &&
    bedrooms >= filters.minBedrooms &&
    bedrooms <= (filters.maxBedrooms ?? Infinity)
  );
}

export function countActiveFilters(filters: FilterSettings): number {
  return [
    filters.lakefrontOnly,
    filters.agencyIds !== null,
    filters.minBedrooms > 1 || filters.maxBedrooms !== null,
  ].filter(Boolean).length;
}
