/** What the app learns afresh at every launch. */
import {
  createAsyncThunk,
  createSlice,
  type PayloadAction,
} from '@reduxjs/toolkit';
import { CATALOG_FILE } from '../constants/catalog';
import { parseCatalog } from '../services/catalog/parseCatalog';
import type { Catalog } from '../types/catalog';
import type { FilesDevice, PermissionAnswers } from '../types/devices';

interface LaunchState {
  catalog: Catalog | null;
  catalogFailed: boolean;
  permissions: PermissionAnswers;
  permissionsChecked: boolean;
}

const initialState: LaunchState = {
  catalog: null,
  catalogFailed: false,
  permissions: { camera: 'unasked', location: 'unasked', approximate: false },
  permissionsChecked: false,
};

export const loadCatalog = createAsyncThunk(
  'launch/loadCatalog',
  async (files: FilesDevice) =>
    // Frozen at the top, so that the reducer does not walk every record.
    Object.freeze(parseCatalog(await files.readBundled(CATALOG_FILE))),
);

export const launchSlice = createSlice({
  name: 'launch',
  initialState,
  reducers: {
    /** Null when the system gave no answer. */
    permissionsLearned(
      state,
      { payload }: PayloadAction<PermissionAnswers | null>,
    ) {
      Object.assign(state.permissions, payload);
      state.permissionsChecked = true;
    },
  },
  extraReducers: builder =>
    builder
      .addCase(loadCatalog.pending, state => {
        state.catalogFailed = false;
      })
      .addCase(loadCatalog.fulfilled, (state, { payload }) => {
        state.catalog = payload;
      })
      .addCase(loadCatalog.rejected, state => {
        state.catalogFailed = true;
      }),
});

export const { permissionsLearned } = launchSlice.actions;
