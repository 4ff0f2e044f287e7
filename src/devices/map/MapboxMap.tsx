import { Camera, MapView, type MapState } from '@rnmapbox/maps';
import {
  useEffect,
  useImperativeHandle,
  useMemo,
  useRef,
  useState,
} from 'react';
import { StyleSheet, View } from 'react-native';
import { BLANK_STYLE } from '../../components/map/blankStyle';
import { MAP_MOVE_MS } from '../../constants/map';
import type { MapViewProps, Viewpoint } from '../../types/map';
import Sources from './Sources';
import { startMapbox } from './startMapbox';
import useImageryStyle from './useImageryStyle';
import useTileTimeout from './useTileTimeout';

const BLANK_JSON = JSON.stringify(BLANK_STYLE);

const toStop = ({ lat, lon, zoom }: Viewpoint) => ({
  centerCoordinate: [lon, lat],
  zoomLevel: zoom,
});

/** Android reports a camera on the equator before it has taken ours. */
const isStartupCamera = (lat: number) => Math.abs(lat) < 1e-6;

export default function MapboxMap({ ref, ...props }: MapViewProps) {
  const { start, attempt, onMove, onImageryFailure } = props;
  const [started, setStarted] = useState(false);
  const [firstStop] = useState(() => toStop(start));
  const camera = useRef<Camera>(null);
  const { preloadUrl, shownUrl, onPreloaded, onShown } = useImageryStyle(props);
  const { expectTiles, tilesArrived } = useTileTimeout(onImageryFailure);

  useImperativeHandle(ref, () => ({
    goTo: viewpoint =>
      camera.current?.setCamera({
        ...toStop(viewpoint),
        animationMode: 'flyTo',
        animationDuration: MAP_MOVE_MS,
      }),
  }));

  useEffect(() => {
    startMapbox().then(() => setStarted(true));
  }, []);

  // The library makes a native call whenever a listener changes.
  const listeners = useMemo(() => {
    function reportMove({ properties: { center, zoom } }: MapState) {
      const [lon = 0, lat = 0] = center;
      if (!isStartupCamera(lat)) {
        onMove({ lat, lon, zoom });
      }
    }
    return {
      onDidFinishLoadingStyle() {
        onShown();
        expectTiles();
      },
      onCameraChanged(state: MapState) {
        reportMove(state);
        expectTiles();
      },
      // Android can drop a move's last camera event.
      onMapIdle(state: MapState) {
        reportMove(state);
        tilesArrived();
      },
    };
  }, [onMove, onShown, expectTiles, tilesArrived]);

  if (!started) {
    return null;
  }
  return (
    <View style={StyleSheet.absoluteFill}>
      {preloadUrl !== undefined && (
        <View aria-hidden style={styles.preloader}>
          <MapView
            key={`${preloadUrl} ${attempt}`}
            style={styles.map}
            styleURL={preloadUrl}
            // Android's default surface would ignore the opacity.
            surfaceView={false}
            onDidFinishLoadingStyle={onPreloaded}
            onMapLoadingError={onImageryFailure}
          />
        </View>
      )}
      <MapView
        style={styles.map}
        styleURL={shownUrl}
        styleJSON={shownUrl ? undefined : BLANK_JSON}
        projection="mercator"
        pitchEnabled={false}
        rotateEnabled={false}
        scaleBarEnabled={false}
        onMapLoadingError={onImageryFailure}
        {...listeners}
      >
        <Camera ref={camera} defaultSettings={firstStop} />
        <Sources {...props} />
      </MapView>
    </View>
  );
}

const styles = StyleSheet.create({
  map: { flex: 1 },
  preloader: {
    position: 'absolute',
    width: 64,
    height: 64,
    opacity: 0,
    pointerEvents: 'none',
  },
});
