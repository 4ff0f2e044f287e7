/** What each of the Spotter's banners and panels says, and what it offers. */
import type { BannerKind, PanelKind } from '../../services/spotter/notice';
import type { Message } from '../common/Banner';
import { EMPTY_MESSAGES } from '../common/emptyMessages';

export type Remedy =
  | 'allow'
  | 'settings'
  | 'preview'
  | 'waiveCamera'
  | 'retryCamera'
  | 'resetFilters';

export const PANELS: Record<PanelKind, Message & { remedies: Remedy[] }> = {
  unasked: {
    icon: 'binoculars',
    title: 'Ready when you are',
    hint: 'The Spotter shows the shore through your camera, and labels it from your location. Both stay on this phone.',
    remedies: ['allow', 'preview'],
  },
  bothDenied: {
    icon: 'camera-off-outline',
    title: 'Camera and location are off',
    hint: 'Turn both on in Settings to label the shore around you. They stay on this phone.',
    remedies: ['settings', 'preview'],
  },
  cameraDenied: {
    icon: 'camera-off-outline',
    title: 'The camera is off',
    hint: 'Turn it on in Settings to see labels over the real shore. Nothing is recorded.',
    remedies: ['settings', 'preview', 'waiveCamera'],
  },
  locationDenied: {
    icon: 'map-marker-off-outline',
    title: 'Location is off',
    hint: 'Turn it on in Settings so the Spotter knows which shore you face. It stays on this phone.',
    remedies: ['settings', 'preview'],
  },
};

export const BANNERS: Record<BannerKind, Message & { remedy?: Remedy }> = {
  noAgencies: { ...EMPTY_MESSAGES.noAgencies, remedy: 'resetFilters' },
  noMatches: { ...EMPTY_MESSAGES.noMatches, remedy: 'resetFilters' },
  approximate: {
    icon: 'map-marker-question-outline',
    title: 'Precise location is off',
    hint: 'Labels can be a mile out without it.',
    remedy: 'settings',
  },
  farAway: {
    icon: 'map-marker-distance',
    title: 'Far from the lake – try Preview or the Map',
    hint: 'Preview puts you on the water.',
    remedy: 'preview',
  },
  lowered: {
    icon: 'arrow-up',
    title: 'Raise the phone to the shore',
    hint: 'Hold it level, with the camera toward the houses.',
  },
  raised: {
    icon: 'arrow-down',
    title: 'Lower the phone to the shore',
    hint: 'Hold it level, with the camera toward the houses.',
  },
  sideways: {
    icon: 'phone-rotate-portrait',
    title: 'Hold the phone upright',
    hint: 'The labels stack above the shore.',
  },
  noCompass: {
    icon: 'compass-off-outline',
    title: 'Calibrate compass',
    hint: 'No heading yet. Wave the phone in a figure eight. With no compass, use the Map.',
  },
  poorCompass: {
    icon: 'compass-outline',
    title: 'Calibrate compass',
    hint: 'Wave the phone in a figure eight, away from speakers and the engine.',
  },
  noFix: {
    icon: 'crosshairs-question',
    title: 'Finding your position',
    hint: 'GPS needs open sky, and Location turned on.',
    remedy: 'preview',
  },
  cameraFailed: {
    icon: 'camera-off-outline',
    title: 'The camera is unavailable',
    hint: 'Labels still point the way.',
    remedy: 'retryCamera',
  },
  nothingInRange: {
    icon: 'home-search-outline',
    title: 'No rentals in range',
    hint: 'The Spotter reaches 1.9 mi. The Map shows them all.',
    remedy: 'preview',
  },
};
