import type { Feature } from 'geojson';
import { z } from 'zod';
import { FULL_PIN, PIN_OUTLINE } from '../../constants/map';
import type { MapTap } from '../../types/map';
import { metersBetween } from '../geometry';
import { discRadius, pinRadius } from './pinSizes';
import { metersPerPoint } from './viewpoints';

const drawnFeature = z.object({
  geometry: z.object({ coordinates: z.array(z.number()) }),
  properties: z
    .object({ id: z.string(), sharing: z.number(), point_count: z.number() })
    .partial(),
});

function measure(feature: Feature, tap: MapTap, zoom: number) {
  const { geometry, properties } = drawnFeature.parse(feature);
  const [lon = 0, lat = 0] = geometry.coordinates;
  const { id, sharing = 1, point_count: clustered } = properties;
  const count = clustered ?? (zoom >= FULL_PIN.zoom ? sharing : 1);
  const isDisc = count > 1;
  const radius = (isDisc ? discRadius(count) : pinRadius(zoom)) + PIN_OUTLINE;
  const fromCenter =
    metersBetween(tap, { lat, lon }) / metersPerPoint(lat, zoom);
  return { pinId: id, lat, lon, isDisc, gap: fromCenter - radius };
}

/** What is drawn on top under the finger, or else the nearest. A cluster has no `pinId`. */
export function findTapped(tap: MapTap, zoom: number) {
  const nearby = tap.features.map(feature => measure(feature, tap, zoom));
  const touched = nearby.filter(({ gap }) => gap <= 0);
  return (
    touched.find(({ isDisc }) => isDisc) ??
    touched[0] ??
    nearby.sort((a, b) => a.gap - b.gap)[0]
  );
}
