/** What the app learns afresh at every launch. */
import {
  createAsyncThunk,
  createSlice,
  type PayloadAction,
} from '@reduxjs/toolkit';
import { CATALOG_FILE } from '../constants/catalog';
import { parseCatalog } from '../services/catalog/parseCatalog';
import type { Catalog } from '../types/catalog';
import type {
  Devices,
  PermissionAnswers,
  PermissionsDevice,
} from '../types/devices';

interface LaunchState {
  catalog: Catalog | null;
  catalogFailed: boolean;
  permissions: PermissionAnswers;
  permissionsChecked: boolean;
  /** The one check whose answers are still wanted. A slow one's may be out of date. */
  pendingCheckId: string | null;
}

const initialState: LaunchState = {
  catalog: null,
  catalogFailed: false,
  permissions: { camera: 'unasked', location: 'unasked', approximate: false },
  permissionsChecked: false,
  pendingCheckId: null,
};

const CATALOG_TIMEOUT_MS = 15_000;

export const loadCatalog = createAsyncThunk(
  'launch/loadCatalog',
  async ({ files, clock }: Pick<Devices, 'files' | 'clock'>) => {
    const text = await new Promise<string>((resolve, reject) => {
      const cancel = clock.after(CATALOG_TIMEOUT_MS, reject);
      files.readBundled(CATALOG_FILE).then(resolve, reject).finally(cancel);
    });
    // Frozen at the top, so that the reducer does not walk every record.
    return Object.freeze(parseCatalog(text));
  },
);

/** Gives null when the system has no answer. */
export const checkPermissions = createAsyncThunk(
  'launch/checkPermissions',
  (permissions: PermissionsDevice) => permissions.check().catch(() => null),
);

function learnPermissions(
  state: LaunchState,
  answers: PermissionAnswers | null,
) {
  Object.assign(state.permissions, answers);
  state.permissionsChecked = true;
  state.pendingCheckId = null;
}

export const launchSlice = createSlice({
  name: 'launch',
  initialState,
  reducers: {
    permissionsAnswered(state, { payload }: PayloadAction<PermissionAnswers>) {
      learnPermissions(state, payload);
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
      })
      .addCase(checkPermissions.pending, (state, { meta }) => {
        state.pendingCheckId = meta.requestId;
      })
      .addCase(checkPermissions.fulfilled, (state, { meta, payload }) => {
        if (meta.requestId === state.pendingCheckId) {
          learnPermissions(state, payload);
        }
      }),
});

export const { permissionsAnswered } = launchSlice.actions;
