/**
 * Stands in for @rnmapbox/maps as we patch it, with each platform's quirks.
 * It runs on timers, so a test decides how much time passes.
 */
import type { Feature, FeatureCollection, Point } from 'geojson';
import {
  createContext,
  useContext,
  useEffect,
  useEffectEvent,
  useImperativeHandle,
  useRef,
  useState,
  type PropsWithChildren,
  type Ref,
} from 'react';
import { PixelRatio, Platform, Pressable, View } from 'react-native';

type Answer = 'working' | 'refusing' | 'hanging';

interface Stop {
  centerCoordinate: number[];
  zoomLevel: number;
}

type CameraListener = (state: {
  properties: { center: number[]; zoom: number };
}) => void;

interface MapViewProps extends PropsWithChildren {
  styleURL?: string;
  styleJSON?: string;
  onDidFinishLoadingStyle?: () => void;
  onDidFinishLoadingMap?: () => void;
  onMapLoadingError?: (payload: { error: string; tileId?: string }) => void;
  onCameraChanged?: CameraListener;
  onMapIdle?: CameraListener;
}

const LOAD_MS = 100;
const LOCAL = 'local';

export const freshMapbox = () => ({
  styles: 'working' as Answer,
  tiles: 'working' as Answer,
  styleDelayMs: LOAD_MS,
  cachedStyles: new Set<string>(),
  requests: [] as string[],
});

/** Mapbox's servers, and its cache on the phone. */
export const mapbox = freshMapbox();
export const sdk = { token: '', telemetry: true };

export default {
  async setAccessToken(token: string) {
    sdk.token = token;
  },
  setTelemetryEnabled(enabled: boolean) {
    sdk.telemetry = enabled;
  },
};

const MapContext = createContext({ hasStyle: false, move(_: Stop) {} });

const stateOf = ({ centerCoordinate, zoomLevel }: Stop) => ({
  properties: { center: centerCoordinate, zoom: zoomLevel },
});

function later(ms: number, run: () => void) {
  const timer = setTimeout(run, ms);
  return () => clearTimeout(timer);
}

export function MapView(props: MapViewProps) {
  if (!sdk.token && Platform.OS === 'android') {
    throw new Error('A map needs an access token.');
  }
  const style = props.styleURL ?? (props.styleJSON ? LOCAL : 'streets');
  const [loadedStyle, setLoadedStyle] = useState<string>();
  const [stop, move] = useState<Stop>({
    centerCoordinate: [0, 0],
    zoomLevel: 0,
  });
  const loads = useRef(0);
  const hasStyle = loadedStyle === style;

  const fail = useEffectEvent((tileId?: string) => {
    props.onMapLoadingError?.({ error: 'Failed to load', tileId });
    props.onMapLoadingError?.({ error: 'Failed to load', tileId });
  });

  const finishStyle = useEffectEvent(() => {
    mapbox.cachedStyles.add(style);
    setLoadedStyle(style);
    props.onDidFinishLoadingStyle?.();
  });

  const finishTiles = useEffectEvent(() => {
    const answer = style === LOCAL ? 'working' : mapbox.tiles;
    if (answer === 'refusing') {
      fail('x:286 y:389 z:10');
    }
    if (answer !== 'hanging') {
      if (Platform.OS === 'android' || loads.current++ === 0) {
        props.onDidFinishLoadingMap?.();
      }
      props.onMapIdle?.(stateOf(stop));
    }
  });

  // Android reports its camera at 0, 0, and drops the last event of a move.
  const reportCamera = useEffectEvent(() => {
    if (Platform.OS === 'android') {
      const short = { ...stop, zoomLevel: stop.zoomLevel * 0.99 };
      props.onCameraChanged?.(stateOf(short));
    } else if (stop.zoomLevel > 0) {
      props.onCameraChanged?.(stateOf(stop));
    }
  });

  useEffect(() => {
    setLoadedStyle(undefined);
    if (style === LOCAL) {
      return later(LOAD_MS / 2, finishStyle);
    }
    mapbox.requests.push(style);
    const answer = mapbox.styles;
    return later(
      mapbox.cachedStyles.has(style) ? LOAD_MS : mapbox.styleDelayMs,
      () => {
        if (answer === 'refusing') {
          fail();
        }
        if (answer === 'working' || mapbox.cachedStyles.has(style)) {
          finishStyle();
        }
      },
    );
  }, [style]);

  useEffect(() => reportCamera(), [stop]);

  useEffect(
    () => (hasStyle ? later(LOAD_MS, finishTiles) : undefined),
    [hasStyle, stop],
  );

  return (
    <MapContext value={{ hasStyle, move }}>
      {props.children && hasStyle && (
        <View testID={`style-${style.split('/').pop()}`} />
      )}
      {props.children}
    </MapContext>
  );
}

export function Camera({
  ref,
  defaultSettings,
}: {
  ref: Ref<{ setCamera(stop: Stop): void }>;
  defaultSettings: Stop;
}) {
  const { move } = useContext(MapContext);
  const [first] = useState(defaultSettings);
  useImperativeHandle(ref, () => ({ setCamera: move }));
  useEffect(() => later(LOAD_MS / 4, () => move(first)), [move, first]);
  return null;
}

interface ShapeSourceProps extends PropsWithChildren {
  id: string;
  shape: FeatureCollection<Point>;
  hitbox?: { width: number };
  onPress?: (event: {
    features: Feature[];
    coordinates: { latitude?: number; longitude?: number };
  }) => void;
}

/** Drawn only on a loaded style. A press lands `locationX` points from its first feature. */
export function ShapeSource({ id, shape, hitbox, onPress }: ShapeSourceProps) {
  const unit = Platform.OS === 'android' ? PixelRatio.get() : 1;
  const reach = (hitbox?.width ?? 44) / 2 / unit;
  const { features } = shape;
  const [longitude, latitude] = features[0]?.geometry.coordinates ?? [];
  return (
    useContext(MapContext).hasStyle &&
    features.length > 0 && (
      <Pressable
        testID={`source-${id}`}
        onPress={({ nativeEvent }) =>
          nativeEvent.locationX <= reach &&
          onPress?.({ features, coordinates: { latitude, longitude } })
        }
      />
    )
  );
}

const Nothing = () => null;
export { Nothing as CircleLayer, Nothing as Images, Nothing as SymbolLayer };
