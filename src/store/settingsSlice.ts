/** Filters and preferences: all that the app ever stores. Read them through the selectors, which check each field. */
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { SettingsFields } from '../services/settings/format';
import type { AppPrefs, FilterSettings } from '../types/settings';

const initialState: SettingsFields = { filters: {}, prefs: {} };

export const settingsSlice = createSlice({
  name: 'settings',
  initialState,
  reducers: {
    filtersChanged(state, { payload }: PayloadAction<Partial<FilterSettings>>) {
      Object.assign(state.filters, payload);
    },
    prefsChanged(state, { payload }: PayloadAction<Partial<AppPrefs>>) {
      Object.assign(state.prefs, payload);
    },
  },
});

export const { filtersChanged, prefsChanged } = settingsSlice.actions;
