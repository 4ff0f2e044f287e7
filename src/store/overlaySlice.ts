/** The sheets and the toast, which lie over whichever tab is open. */
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

interface Sheets {
  filtersOpen: boolean;
  listedIds: string[] | null;
  detailId: string | null;
}

export type SheetName = keyof Sheets;

/** How the rentals in the sheets looked from the Spotter, when they were chosen there. */
export interface SpotterView {
  preview: boolean;
  /** Those that lay behind the shore. */
  hiddenIds: string[];
}

interface Choice {
  ids: string[];
  spotterView: SpotterView | null;
}

interface OverlayState extends Sheets {
  spotterView: SpotterView | null;
  toast: string | null;
  toldOnce: string[];
}

const initialState: OverlayState = {
  filtersOpen: false,
  listedIds: null,
  detailId: null,
  spotterView: null,
  toast: null,
  toldOnce: [],
};

export const overlaySlice = createSlice({
  name: 'overlay',
  initialState,
  reducers: {
    filtersOpened(state) {
      state.filtersOpen = true;
    },
    /** One rental opens its details, and several open a list. */
    rentalsChosen(
      state,
      { payload: { ids, spotterView } }: PayloadAction<Choice>,
    ) {
      state.spotterView = spotterView;
      if (ids.length > 1) {
        state.listedIds = ids;
      } else {
        state.detailId = ids[0] ?? null;
      }
    },
    sheetClosed: (state, { payload: sheet }: PayloadAction<SheetName>) => ({
      ...state,
      [sheet]: initialState[sheet],
    }),
    overlaysCleared: ({ toldOnce }) => ({ ...initialState, toldOnce }),
    toastSet(state, { payload }: PayloadAction<string | null>) {
      state.toast = payload;
    },
    /** Shows a toast unless this launch has already shown it. */
    toastSetOnce(state, { payload }: PayloadAction<string>) {
      if (!state.toldOnce.includes(payload)) {
        state.toldOnce.push(payload);
        state.toast = payload;
      }
    },
  },
});

export const {
  filtersOpened,
  rentalsChosen,
  sheetClosed,
  overlaysCleared,
  toastSet,
  toastSetOnce,
} = overlaySlice.actions;
