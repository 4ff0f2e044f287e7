/** The Spotter while someone is looking: picture, markers, and the controls over them. */
import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import Banner from '../components/common/Banner';
import type { Action } from '../components/common/Button';
import Panel from '../components/common/Panel';
import SampleNote from '../components/common/SampleNote';
import CenterCard from '../components/spotter/CenterCard';
import DragSurface from '../components/spotter/DragSurface';
import EdgeArrow from '../components/spotter/EdgeArrow';
import FocusRing from '../components/spotter/FocusRing';
import HorizonLayer from '../components/spotter/HorizonLayer';
import MarkerField from '../components/spotter/MarkerField';
import { BANNERS, PANELS, type Remedy } from '../components/spotter/notices';
import ThumbControls from '../components/spotter/ThumbControls';
import TopStrip from '../components/spotter/TopStrip';
import type { Alignment } from '../hooks/spotter/useAlignment';
import useAnnouncement from '../hooks/common/useAnnouncement';
import useCameraPicture from '../hooks/spotter/useCameraPicture';
import useDevices from '../hooks/common/useDevices';
import useFilters from '../hooks/common/useFilters';
import usePermissions from '../hooks/common/usePermissions';
import usePrefs from '../hooks/common/usePrefs';
import useSpotter from '../hooks/spotter/useSpotter';
import useStage from '../hooks/spotter/useStage';
import { pickNotice } from '../services/spotterNotice';
import { spokenRental } from '../services/wording';
import { useAppSelector } from '../store/hooks';
import {
  selectAgencyOf,
  selectIsSample,
  selectIsSheetOpen,
} from '../store/selectors';
import { space } from '../theme';
import type { Size } from '../types/placement';

interface LiveSpotterProps {
  view: Size;
  alignment: Alignment;
}

export default function LiveSpotter({ view, alignment }: LiveSpotterProps) {
  const { Camera, Compass, screen } = useDevices();
  const agencyOf = useAppSelector(selectAgencyOf);
  const sample = useAppSelector(selectIsSample);
  const sheetOpen = useAppSelector(selectIsSheetOpen);
  const [{ previewEnabled: preview, cameraWaived }, changePrefs] = usePrefs();
  const permissions = usePermissions();
  const filters = useFilters();
  const cameraPermitted = permissions.answers.camera === 'granted';
  const camera = useCameraPicture(cameraPermitted);
  const { stage, onHeaderLayout, onFooterLayout } = useStage(
    view,
    camera.optics,
  );
  const { readout, ...spotter } = useSpotter(stage, preview, alignment.deg);
  useEffect(() => screen.keepAwake(), [screen]);

  const notice = pickNotice({
    ...readout,
    permissions: permissions.answers,
    preview,
    cameraWaived,
    cameraFailed: camera.failed,
    emptyReason: filters.emptyReason,
  });
  const panel = notice?.panel && PANELS[notice.panel];
  const banner = notice?.banner && BANNERS[notice.banner];
  const labelling = !panel && !readout.pointedAway;
  const focus = labelling ? readout.focus : null;
  useAnnouncement(banner?.title);
  useAnnouncement(!sheetOpen && focus && spokenRental(focus, agencyOf(focus)));

  const setPreview = (previewEnabled: boolean) =>
    changePrefs({ previewEnabled });
  const remedies: Record<Remedy, Action> = {
    allow: { label: 'Allow camera & location', onPress: permissions.request },
    settings: { label: 'Open Settings', onPress: permissions.openSettings },
    preview: { label: 'Use Preview', onPress: () => setPreview(true) },
    waiveCamera: {
      label: 'Go on without it',
      onPress: () => changePrefs({ cameraWaived: true }),
    },
    retryCamera: { label: 'Try again', onPress: camera.retry },
    resetFilters: { label: 'Reset', onPress: filters.reset },
  };

  return (
    <>
      <Compass onReading={spotter.onCompassReading} />
      {cameraPermitted && (
        <Camera
          key={camera.attempt}
          onPicture={camera.onPicture}
          onFailure={camera.onFailure}
        />
      )}
      <HorizonLayer horizon={spotter.horizon} gradient={!camera.optics} />
      {labelling && (
        <>
          {focus && <FocusRing spot={spotter.focusSpot} />}
          <MarkerField
            markers={spotter.markers}
            pill={stage.pill}
            faded={readout.poorCompass}
            agencyOf={agencyOf}
            choose={spotter.choosePill}
          />
          <EdgeArrow side="left" count={readout.left} top={stage.arrowsTop} />
          <EdgeArrow side="right" count={readout.right} top={stage.arrowsTop} />
          {alignment.editing && (
            <DragSurface
              degPerPoint={stage.hfovDeg / stage.width}
              onDrag={alignment.shiftMarkers}
            />
          )}
        </>
      )}

      <View testID="spotter-header" onLayout={onHeaderLayout}>
        <TopStrip
          readout={readout}
          preview={preview}
          activeFilters={filters.activeCount}
          onPreviewChange={setPreview}
          onFiltersPress={filters.open}
        />
        {banner && (
          <View style={styles.banner}>
            <Banner
              {...banner}
              action={banner.remedy && remedies[banner.remedy]}
            />
          </View>
        )}
      </View>
      {panel && (
        <Panel
          {...panel}
          actions={panel.remedies.map(remedy => remedies[remedy])}
        />
      )}
      <View
        testID="spotter-footer"
        onLayout={onFooterLayout}
        style={styles.footer}
      >
        {!panel && (
          <ThumbControls
            alignment={alignment}
            onLeavePreview={preview ? () => setPreview(false) : undefined}
          >
            <CenterCard
              focus={focus}
              distance={readout.focusDistance}
              agencyOf={agencyOf}
              onOpen={property => spotter.choosePill(property, 'rental')()}
            />
          </ThumbControls>
        )}
        {sample && <SampleNote />}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  banner: { paddingHorizontal: space.md, paddingTop: space.sm },
  footer: {
    marginTop: 'auto',
    gap: space.sm,
    paddingHorizontal: space.md,
    paddingBottom: space.sm,
    pointerEvents: 'box-none',
  },
});
