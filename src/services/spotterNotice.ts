/** Picks the one banner or panel that the Spotter shows. */
import type { PermissionAnswers } from '../types/devices';
import type { EmptyReason } from './filters';

export type PanelKind =
  'unasked' | 'bothDenied' | 'cameraDenied' | 'locationDenied';

export type BannerKind =
  | EmptyReason
  | 'approximate'
  | 'farAway'
  | 'pointedAway'
  | 'noCompass'
  | 'poorCompass'
  | 'noFix'
  | 'cameraFailed'
  | 'nothingInRange';

export type Notice =
  { panel: PanelKind; banner?: never } | { banner: BannerKind; panel?: never };

export interface SensorStatus {
  /** The sensors have had time to send their first readings. */
  warmedUp: boolean;
  hasHeading: boolean;
  poorCompass: boolean;
  pointedAway: boolean;
  whereabouts: 'unknown' | 'farAway' | 'atLake';
  anyInRange: boolean;
}

export interface Situation extends SensorStatus {
  permissions: PermissionAnswers;
  preview: boolean;
  /** The user chose to go on without the camera. */
  cameraWaived: boolean;
  cameraFailed: boolean;
  emptyReason: EmptyReason | null;
}

function pickPanel({ permissions, cameraWaived }: Situation): PanelKind | null {
  const { location } = permissions;
  const camera = cameraWaived ? 'granted' : permissions.camera;
  if (location === 'denied') {
    return camera === 'denied' ? 'bothDenied' : 'locationDenied';
  }
  if (camera === 'denied') {
    return 'cameraDenied';
  }
  return camera === 'unasked' || location === 'unasked' ? 'unasked' : null;
}

/** First comes whatever would make fixing the others pointless. */
function pickBanner(now: Situation): BannerKind | null {
  const ranked: (BannerKind | false | null)[] = [
    now.emptyReason,
    !now.preview && now.permissions.approximate && 'approximate',
    now.whereabouts === 'farAway' && 'farAway',
    now.pointedAway && 'pointedAway',
    now.warmedUp && !now.hasHeading && 'noCompass',
    now.hasHeading && now.poorCompass && 'poorCompass',
    now.warmedUp && now.whereabouts === 'unknown' && 'noFix',
    now.cameraFailed && 'cameraFailed',
    now.hasHeading &&
      now.whereabouts === 'atLake' &&
      !now.anyInRange &&
      'nothingInRange',
  ];
  return ranked.find(Boolean) || null;
}

export function pickNotice(situation: Situation): Notice | null {
  const panel = situation.preview ? null : pickPanel(situation);
  if (panel) {
    return { panel };
  }
  const banner = pickBanner(situation);
  return banner && { banner };
}
