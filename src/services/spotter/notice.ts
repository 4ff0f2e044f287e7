/** Picks the one banner or panel that the Spotter shows. */
import type { PermissionAnswers } from '../../types/devices';
import type { Posture } from '../../types/placement';
import type { EmptyReason } from '../filters';

export type PanelKind =
  'unasked' | 'bothDenied' | 'cameraDenied' | 'locationDenied';

export type BannerKind =
  | EmptyReason
  | 'approximate'
  | 'farAway'
  | Exclude<Posture, 'level'>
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
  /** The sensors cannot tell one house from the next. */
  doubtful: boolean;
  posture: Posture;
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

/** First come the reasons for having no labels, and then what makes them worse. */
function pickBanner(now: Situation): BannerKind | null {
  const approximate =
    !now.preview && now.permissions.approximate && 'approximate';
  const ranked: (BannerKind | false | null)[] = [
    now.emptyReason,
    now.whereabouts === 'farAway' && 'farAway',
    now.hasHeading && now.posture !== 'level' && now.posture,
    now.warmedUp && !now.hasHeading && 'noCompass',
    now.warmedUp && now.whereabouts === 'unknown' && 'noFix',
    now.hasHeading &&
      now.whereabouts === 'atLake' &&
      !now.anyInRange &&
      (approximate || 'nothingInRange'),
    now.hasHeading && now.poorCompass && 'poorCompass',
    approximate,
    now.cameraFailed && 'cameraFailed',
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
