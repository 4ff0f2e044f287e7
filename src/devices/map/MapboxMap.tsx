import { Camera, LocationPuck, MapView } from '@rnmapbox/maps';
import {
  useCallback,
  useEffect,
  useImperativeHandle,
  useRef,
  useState,
} from 'react';
import { StyleSheet, View } from 'react-native';
import { BLANK_STYLE } from '../../components/map/blankStyle';
import { MAP_MOVE_MS } from '../../constants/map';
import type { MapViewProps, Viewpoint } from '../../types/map';
import PinSource from './PinSource';
import { startMapbox } from './startMapbox';
import useImageryStyle from './useImageryStyle';

const BLANK_JSON = JSON.stringify(BLANK_STYLE);

const toStop = ({ lat, lon, zoom }: Viewpoint) => ({
  centerCoordinate: [lon, lat],
  zoomLevel: zoom,
});

export default function MapboxMap({
  ref,
  pins,
  start,
  userPlace,
  onMove,
  onPinPress,
  ...imagery
}: MapViewProps) {
  const [started, setStarted] = useState(false);
  const [firstStop] = useState(() => toStop(start));
  const camera = useRef<Camera>(null);
  const style = useImageryStyle(imagery);

  const goTo = useCallback((viewpoint: Viewpoint) => {
    camera.current?.setCamera({
      ...toStop(viewpoint),
      animationMode: 'flyTo',
      animationDuration: MAP_MOVE_MS,
    });
  }, []);
  useImperativeHandle(ref, () => ({ goTo }), [goTo]);

  useEffect(() => {
    startMapbox().then(() => setStarted(true));
  }, []);

  if (!started) {
    return null;
  }
  return (
    <View style={StyleSheet.absoluteFill}>
      {style.scoutUrl !== undefined && (
        <View aria-hidden style={styles.scout}>
          <MapView
            key={style.scoutUrl}
            style={styles.map}
            styleURL={style.scoutUrl}
            // Android's default surface would ignore the scout's opacity.
            surfaceView={false}
            onDidFinishLoadingStyle={style.onScouted}
            onMapLoadingError={style.onError}
          />
        </View>
      )}
      <MapView
        style={styles.map}
        styleURL={style.shownUrl}
        styleJSON={style.shownUrl ? undefined : BLANK_JSON}
        projection="mercator"
        pitchEnabled={false}
        rotateEnabled={false}
        scaleBarEnabled={false}
        onDidFinishLoadingMap={style.onLoaded}
        onMapLoadingError={style.onError}
        onCameraChanged={({
          properties: {
            center: [lon = 0, lat = 0],
            zoom,
          },
        }) => onMove({ lat, lon, zoom })}
      >
        <Camera ref={camera} defaultSettings={firstStop} />
        <PinSource pins={pins} onPinPress={onPinPress} goTo={goTo} />
        {userPlace && <LocationPuck />}
      </MapView>
    </View>
  );
}

const styles = StyleSheet.create({
  map: { flex: 1 },
  scout: {
    position: 'absolute',
    width: 64,
    height: 64,
    opacity: 0,
    pointerEvents: 'none',
  },
});
