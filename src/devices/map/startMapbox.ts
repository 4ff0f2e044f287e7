import Mapbox from '@rnmapbox/maps';
import { MAPBOX_TOKEN } from './token';

let started: Promise<void> | undefined;

/** Must finish before a map mounts. Nothing calls it until the Map first opens. */
export function startMapbox(): Promise<void> {
  // Android crashes on a blank token. With no real one, no imagery is ever requested.
  started ??= Mapbox.setAccessToken(MAPBOX_TOKEN || 'pk.unset').then(() =>
    Mapbox.setTelemetryEnabled(false),
  );
  return started;
}
