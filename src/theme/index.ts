/** The look in one place. docs/look.md gives the reasons. */
import type { TextStyle } from 'react-native';

export const palette = {
  page: '#0B1B24',
  card: '#132A36',
  raised: '#1D3947',
  border: '#31505F',
  /** Backs whatever floats over the camera or the map. */
  floating: 'rgba(11, 27, 36, 0.88)',
  /** Backs the pill of a rental that is behind the shore. */
  veil: 'rgba(11, 27, 36, 0.7)',
  scrim: 'rgba(0, 0, 0, 0.5)',

  text: '#F3F8F9',
  textSoft: '#CFDFE4',
  textFaint: '#A3BAC3',

  /** For faded pills, which need all the contrast there is. */
  white: '#FFFFFF',
  black: '#000000',

  action: '#6FE3CF',
  onAction: '#06222A',
  caution: '#FFD45E',
  fault: '#FF9C8F',

  duskGlow: '#2F5F78',
  duskWater: '#12384A',
  mapBlank: '#7D868B',
} as const;

/** A palette color at the strength of a chip's or a banner's wash. */
export function wash(hex: string): string {
  return `${hex}29`;
}

export const space = {
  xs: 4,
  sm: 8,
  md: 12,
  lg: 16,
  sheet: 18,
  xl: 20,
} as const;

export const corner = {
  control: 8,
  button: 10,
  card: 12,
  sheet: 18,
  round: 999,
} as const;

/** The least height and width of anything that can be tapped. */
export const TOUCH_TARGET = 44;
/** Text that floats over the camera or the map grows only this much, to leave them in sight. */
export const OVERLAY_TEXT_SCALE = 1.4;
export const PRESSED_OPACITY = 0.7;
export const lifted = { boxShadow: '0 2px 4px rgba(0, 0, 0, 0.3)' } as const;

export const cardFrame = {
  borderRadius: corner.card,
  borderWidth: 1,
  borderColor: palette.border,
  backgroundColor: palette.card,
} as const;

// One family name for each weight, which is how both platforms find a bundled font.
const face = (weight: string, fontSize: number, lineHeight: number) => ({
  fontFamily: `Barlow-${weight}`,
  fontSize,
  lineHeight,
});

export const typeScale = {
  hero: face('ExtraBold', 30, 34),
  screenTitle: face('Bold', 24, 29),
  figure: face('ExtraBold', 22, 26),
  title: face('Bold', 18, 22),
  button: face('Bold', 15, 18),
  row: face('SemiBold', 15, 20),
  body: face('Medium', 14, 20),
  label: face('Bold', 14, 17),
  pill: face('ExtraBold', 14, 16),
  hint: face('Medium', 12, 16),
  chip: face('Bold', 12, 15),
  section: {
    ...face('Bold', 12, 16),
    letterSpacing: 1,
    textTransform: 'uppercase',
  },
} as const satisfies Record<string, TextStyle>;
