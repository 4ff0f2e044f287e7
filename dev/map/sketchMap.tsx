/** The stand-in map: MapLibre over the catalog's shoreline, with no network. */
import { Map as LibreMap, setWorkerUrl, type MapMouseEvent } from 'maplibre-gl';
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
import { TOUCH_TARGET } from '../../src/theme';
import type { Shoreline } from '../../src/types/catalog';
import type { MapViewProps } from '../../src/types/map';
import type { FakePhone } from '../../test/fakes/phone';
import { sketchStyle } from './sketchStyle';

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

export function sketchMap(
  shoreline: Shoreline | undefined,
  { useBase }: FakePhone['map'],
) {
  return function SketchMap(props: MapViewProps) {
    const { ref, pins, puck, selection } = props;
    const base = useBase(props);
    const container = useRef<HTMLDivElement>(null);
    const [start] = useState(props.start);
    const [map, setMap] = useState<LibreMap>();
    useImperativeHandle(ref, () => ({
      goTo: ({ lat, lon, zoom }) =>
        map?.flyTo({ center: [lon, lat], zoom, duration: MAP_MOVE_MS }),
    }));

    const onMove = useEffectEvent(props.onMove);
    const onClick = useEffectEvent(
      ({ target, point: { x, y }, lngLat }: MapMouseEvent) => {
        const reach = TOUCH_TARGET / 2;
        const features = target
          .queryRenderedFeatures([
            [x - reach, y - reach],
            [x + reach, y + reach],
          ])
          .filter(({ source }) => source === 'pins');
        props.onTap({ features, lat: lngLat.lat, lon: lngLat.lng });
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
      map?.setStyle(sketchStyle(base, shoreline, { pins, puck, selection }));
    }, [map, base, pins, puck, selection]);

    return (
      <div
        ref={container}
        className="sketch-map"
        data-testid={`base-${base}`}
      />
    );
  };
}
