/** Filters and preferences: all that the app ever stores. */
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { DEFAULT_SETTINGS } from '../services/settings/schema';
import type { AppPrefs, FilterSettings } from '../types/settings';

export const settingsSlice = createSlice({
  name: 'settings',
  initialState: DEFAULT_SETTINGS,
  reducers: {
    filtersReplaced(state, { payload }: PayloadAction<FilterSettings>) {
      state.filters = payload;
    },
    prefsChanged(state, { payload }: PayloadAction<Partial<AppPrefs>>) {
      Object.assign(state.prefs, payload);
    },
  },
});

export const { filtersReplaced, prefsChanged } = settingsSlice.actions;
