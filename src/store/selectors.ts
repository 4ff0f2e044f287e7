import { createSelector } from '@reduxjs/toolkit';
import type { AppState } from '.';
import {
  fitFilters,
  limitsOf,
  passesFilters,
  type EmptyReason,
} from '../services/filters';
import { buildPins } from '../services/map/pins';
import { filtersSchema, prefsSchema } from '../services/settings/schema';
import type { Property } from '../types/catalog';
import type { SheetName } from './overlaySlice';

function known<T>(value: T | null | undefined, name: string): T {
  if (!value) {
    throw new Error(`${name} is not loaded.`);
  }
  return value;
}

function finder<T extends { id: string }>(records: readonly T[]) {
  const byId = new Map(records.map(record => [record.id, record]));
  return (id: string) => known(byId.get(id), id);
}

export const selectAreSettingsRead = (state: AppState) =>
  state.settings._persist.rehydrated;

export const selectPrefs = createSelector(
  [(state: AppState) => state.settings.prefs],
  fields => prefsSchema.parse(fields),
);

const TOP_SHEET_FIRST: SheetName[] = ['detailId', 'listedIds', 'filtersOpen'];

export const selectTopSheet = ({ overlay }: AppState) =>
  TOP_SHEET_FIRST.find(name => overlay[name]);

export const selectIsSheetOpen = (state: AppState) =>
  selectTopSheet(state) !== undefined;

/** The rental whose details are open. */
export const selectDetailId = (state: AppState) => state.overlay.detailId;

/** The rentals whose list is open. */
export const selectListedIds = (state: AppState) => state.overlay.listedIds;

export const selectCatalog = (state: AppState) =>
  known(state.launch.catalog, 'The catalog');

export const selectIsSample = (state: AppState) =>
  selectCatalog(state).dataVersion.sample;

export const selectPropertyFinder = createSelector(
  [selectCatalog],
  ({ properties }) => finder(properties),
);

export const selectAgencyOf = createSelector(
  [selectCatalog],
  ({ agencies }) => {
    const find = finder(agencies);
    return ({ agencyId }: Property) => find(agencyId);
  },
);

export const selectLimits = createSelector([selectCatalog], limitsOf);

export const selectFilters = createSelector(
  [(state: AppState) => state.settings.filters, selectLimits],
  (fields, limits) => fitFilters(filtersSchema.parse(fields), limits),
);

export const selectMatches = createSelector(
  [selectCatalog, selectFilters],
  ({ properties }, filters) =>
    properties.filter(property => passesFilters(property, filters)),
);

export const selectPins = createSelector(
  [selectMatches, selectAgencyOf],
  buildPins,
);

export function selectEmptyReason(state: AppState): EmptyReason | null {
  if (selectMatches(state).length > 0) {
    return null;
  }
  return selectFilters(state).agencyIds?.length === 0
    ? 'noAgencies'
    : 'noMatches';
}
