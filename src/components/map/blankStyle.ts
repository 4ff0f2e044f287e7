import { palette } from '../../theme';

/** A grey map style that needs no network. */
export const BLANK_STYLE = {
  version: 8 as const,
  sources: {},
  layers: [
    {
      id: 'blank',
      type: 'background' as const,
      paint: { 'background-color': palette.mapBlank },
    },
  ],
};
