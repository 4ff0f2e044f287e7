/** The stand-in map: MapLibre over the sketched lake, with no network. */
import {
  Map as LibreMap,
  Marker,
  setWorkerUrl,
  type GeoJSONSource,
  type MapMouseEvent,
} from 'maplibre-gl';
import 'maplibre-gl/dist/maplibre-gl.css';
import workerUrl from 'maplibre-gl/dist/maplibre-gl-worker.mjs?worker&url';
import {
  useEffect,
  useEffectEvent,
  useImperativeHandle,
  useRef,
  useState,
} from 'react';
import { BLANK_STYLE } from '../../src/components/map/blankStyle';
import { DIGIT_IMAGES } from '../../src/components/map/digitImages';
import { MAP_MOVE_MS } from '../../src/constants/map';
import { closestTapped } from '../../src/services/map/pins';
import { TOUCH_TARGET } from '../../src/theme';
import type { MapViewProps, Viewpoint } from '../../src/types/map';
import type { FakePhone } from '../../test/fakes/phone';
import type { Pool } from '../sim/lake';
import { outline, sketchStyle } from './sketchStyle';

declare global {
  interface Window {
    /** The open map, for browser tests to ask what it has drawn. */
    sketchedMap?: LibreMap;
  }
}

setWorkerUrl(workerUrl);

const digits = Promise.all(
  Object.entries(DIGIT_IMAGES).map(async ([name, url]) => {
    const image = Object.assign(new Image(), { src: String(url) });
    await image.decode();
    return { name, image };
  }),
);

const fly = (map: LibreMap | undefined, { lat, lon, zoom }: Viewpoint) =>
  map?.flyTo({ center: [lon, lat], zoom, duration: MAP_MOVE_MS });

export function sketchMap(
  water: readonly Pool[],
  { useBase }: FakePhone['map'],
) {
  const shapes = { water: outline(water, 0), shore: outline(water, 260) };

  return function SketchMap(props: MapViewProps) {
    const { ref, pins, userPlace } = props;
    const base = useBase(props);
    const container = useRef<HTMLDivElement>(null);
    const [start] = useState(props.start);
    const [map, setMap] = useState<LibreMap>();
    useImperativeHandle(
      ref,
      () => ({ goTo: viewpoint => fly(map, viewpoint) }),
      [map],
    );

    const onMove = useEffectEvent(props.onMove);
    const onClick = useEffectEvent(
      async ({ target, point: { x, y }, lngLat }: MapMouseEvent) => {
        const reach = TOUCH_TARGET / 2;
        const features = target.queryRenderedFeatures(
          [
            [x - reach, y - reach],
            [x + reach, y + reach],
          ],
          { layers: ['pins'] },
        );
        const tapped = closestTapped(features, {
          lat: lngLat.lat,
          lon: lngLat.lng,
        });
        const source = target.getSource<GeoJSONSource>('pins');
        if (tapped?.pinId) {
          props.onPinPress(tapped.pinId);
        } else if (tapped && source) {
          fly(target, {
            ...tapped,
            zoom: await source.getClusterExpansionZoom(
              tapped.feature.properties?.cluster_id,
            ),
          });
        }
      },
    );

    useEffect(() => {
      const opened = new LibreMap({
        container: container.current as HTMLElement,
        style: BLANK_STYLE,
        center: start,
        zoom: start.zoom,
        dragRotate: false,
        attributionControl: {
          compact: false,
          customAttribution: 'A sketch, in place of Mapbox',
        },
      });
      let open = true;
      opened.on('click', event => onClick(event));
      opened.on('move', () => {
        const { lat, lng } = opened.getCenter();
        onMove({ lat, lon: lng, zoom: opened.getZoom() });
      });
      Promise.all([digits, opened.once('load')]).then(([images]) => {
        if (open) {
          images.forEach(({ name, image }) => opened.addImage(name, image));
          window.sketchedMap = opened;
          setMap(opened);
        }
      });
      return () => {
        open = false;
        window.sketchedMap = undefined;
        opened.remove();
      };
    }, [start]);

    useEffect(() => {
      map?.setStyle(sketchStyle(base, shapes, pins));
    }, [map, base, pins]);

    useEffect(() => {
      if (map && userPlace) {
        const element = Object.assign(document.createElement('div'), {
          className: 'puck',
        });
        const puck = new Marker({ element }).setLngLat(userPlace).addTo(map);
        return () => {
          puck.remove();
        };
      }
    }, [map, userPlace]);

    return (
      <div
        ref={container}
        className="sketch-map"
        data-testid={`base-${base}`}
      />
    );
  };
}
