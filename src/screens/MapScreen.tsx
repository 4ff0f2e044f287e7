/** The Map tab. The map itself exists only while it shows, so it asks for nothing behind the Spotter. */
import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Banner from '../components/common/Banner';
import Chip from '../components/common/Chip';
import { EMPTY_MESSAGES } from '../components/common/emptyMessages';
import FiltersChip from '../components/common/FiltersChip';
import SampleNote from '../components/common/SampleNote';
import Legend from '../components/map/Legend';
import StyleSwitch from '../components/map/StyleSwitch';
import useDevices from '../hooks/common/useDevices';
import useFilters from '../hooks/common/useFilters';
import useImagery from '../hooks/map/useImagery';
import useIsShowing from '../hooks/common/useIsShowing';
import useCurrentPlace from '../hooks/common/useCurrentPlace';
import useLayoutSize from '../hooks/common/useLayoutSize';
import useLocateMe from '../hooks/map/useLocateMe';
import useMapCamera from '../hooks/map/useMapCamera';
import usePermissions from '../hooks/common/usePermissions';
import usePins from '../hooks/map/usePins';
import usePrefs from '../hooks/common/usePrefs';
import { buildPuck } from '../services/map/pins';
import { wholeLake } from '../services/map/viewpoints';
import { useAppSelector } from '../store/hooks';
import { selectCatalog } from '../store/selectors';
import { palette, space } from '../theme';

/** Mapbox's logo and attribution button lie along the bottom, and must stay uncovered. */
const ATTRIBUTION_HEIGHT = 48;

export default function MapScreen() {
  const { MapView } = useDevices();
  const { agencies, dataVersion } = useAppSelector(selectCatalog);
  const [{ mapStyle }, changePrefs] = usePrefs();
  const canLocate = usePermissions().answers.location === 'granted';
  const showing = useIsShowing();
  const [size, onLayout] = useLayoutSize();
  const userPlace = useCurrentPlace(showing);
  const puck = useMemo(() => buildPuck(userPlace), [userPlace]);
  const camera = useMapCamera(size);
  const [locating, setLocating] = useLocateMe(camera, userPlace, showing);
  const imagery = useImagery(mapStyle, showing);
  const pins = usePins(camera);
  const filters = useFilters();
  const statusBarHeight = useSafeAreaInsets().top;

  function showLake() {
    setLocating(false);
    if (size) {
      camera.goTo(wholeLake(size));
    }
  }

  return (
    <View testID="map-screen" onLayout={onLayout} style={styles.screen}>
      {showing && camera.viewpoint.current && (
        <MapView
          ref={camera.map}
          start={camera.viewpoint.current}
          onMove={camera.onMove}
          puck={puck}
          {...imagery}
          {...pins}
        />
      )}
      <View
        testID="status-bar-backing"
        style={[styles.statusBar, { height: statusBarHeight }]}
      />
      <View style={styles.controls}>
        <View style={[styles.row, styles.top]}>
          <StyleSwitch
            value={mapStyle}
            onChange={style => changePrefs({ mapStyle: style })}
          />
          <FiltersChip
            activeCount={filters.activeCount}
            onPress={filters.open}
          />
        </View>
        {filters.emptyReason && (
          <Banner
            {...EMPTY_MESSAGES[filters.emptyReason]}
            action={{ label: 'Reset', onPress: filters.reset }}
          />
        )}
        {dataVersion.sample && <SampleNote />}
        <View style={[styles.row, styles.bottom]}>
          <Legend agencies={agencies} />
          <View style={styles.buttons}>
            <Chip
              label="Show the whole lake"
              icon="waves"
              text={null}
              repeatable
              onPress={showLake}
            />
            {canLocate && (
              <Chip
                label="Locate me"
                icon="crosshairs-gps"
                text={null}
                repeatable
                active={locating}
                onPress={() => setLocating(true)}
              />
            )}
          </View>
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  // The clock is always light, and the Standard map is too.
  statusBar: { backgroundColor: palette.floating },
  controls: {
    flex: 1,
    gap: space.sm,
    paddingHorizontal: space.md,
    paddingTop: space.sm,
    paddingBottom: ATTRIBUTION_HEIGHT,
    pointerEvents: 'box-none',
  },
  row: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    gap: space.sm,
    pointerEvents: 'box-none',
  },
  top: { flexWrap: 'wrap' },
  bottom: { marginTop: 'auto', alignItems: 'flex-end' },
  buttons: { gap: space.sm },
});
