/** A tap that follows another within this time is the second half of a double tap. */
export const DOUBLE_TAP_MS = 450;

/** How long a sheet takes to slide in or out. */
export const SHEET_SLIDE_MS = 250;
