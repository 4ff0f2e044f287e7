import { MAPBOX_PUBLIC_TOKEN } from '@env';
import Mapbox from '@rnmapbox/maps';

export const hasToken = Boolean(MAPBOX_PUBLIC_TOKEN);

let started: Promise<void> | undefined;

/** Must finish before a map mounts. Nothing calls it until the Map first opens. */
export function startMapbox(): Promise<void> {
  // Android crashes on a blank token. With no real one, no imagery is ever requested.
  started ??= Mapbox.setAccessToken(MAPBOX_PUBLIC_TOKEN || 'pk.unset').then(
    () => Mapbox.setTelemetryEnabled(false),
  );
  return started;
}
