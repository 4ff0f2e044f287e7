/** The Spotter while someone is looking: picture, markers, and the controls over them. */
import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import Banner from '../components/common/Banner';
import Panel from '../components/common/Panel';
import SampleNote from '../components/common/SampleNote';
import AlignCard from '../components/spotter/AlignCard';
import AnswerCard from '../components/spotter/AnswerCard';
import AnswerRing from '../components/spotter/AnswerRing';
import DragSurface from '../components/spotter/DragSurface';
import EdgeArrows from '../components/spotter/EdgeArrows';
import HorizonLayer from '../components/spotter/HorizonLayer';
import LandmarkPost from '../components/spotter/LandmarkPost';
import MarkerField from '../components/spotter/MarkerField';
import Marks from '../components/spotter/Marks';
import ThumbControls from '../components/spotter/ThumbControls';
import TopStrip from '../components/spotter/TopStrip';
import useDevices from '../hooks/common/useDevices';
import useFilters from '../hooks/common/useFilters';
import usePermissions from '../hooks/common/usePermissions';
import usePrefs from '../hooks/common/usePrefs';
import useSignal from '../hooks/common/useSignal';
import useAlignment from '../hooks/spotter/useAlignment';
import useCameraPicture from '../hooks/spotter/useCameraPicture';
import type { Engine } from '../hooks/spotter/useEngine';
import useNotice from '../hooks/spotter/useNotice';
import useSpotter from '../hooks/spotter/useSpotter';
import useStage from '../hooks/spotter/useStage';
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
  engine: Engine;
}

export default function LiveSpotter({ view, engine }: LiveSpotterProps) {
  const { Camera, Compass, screen } = useDevices();
  const agencyOf = useAppSelector(selectAgencyOf);
  const sample = useAppSelector(selectIsSample);
  const sheetOpen = useAppSelector(selectIsSheetOpen);
  const [{ previewEnabled: preview }, changePrefs] = usePrefs();
  const filters = useFilters();
  const cameraPermitted = usePermissions().answers.camera === 'granted';
  const camera = useCameraPicture(cameraPermitted);
  const { stage, onHeaderLayout, onFooterLayout } = useStage(
    view,
    camera.optics,
  );
  const { markers, marks, readouts, ...spotter } = useSpotter(
    engine,
    stage,
    preview,
  );
  const status = useSignal(readouts.status);
  const { panel, banner } = useNotice(status, camera);
  const alignment = useAlignment(engine);
  useEffect(() => screen.keepAwake(), [screen]);

  const setPreview = (previewEnabled: boolean) =>
    changePrefs({ previewEnabled });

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
      <HorizonLayer
        horizon={marks.horizon}
        gradient={!camera.optics}
        brackets={!panel && !alignment.editing}
        doubt={marks.doubt}
        stage={stage}
      />
      {!panel && (
        <>
          <Marks at={marks.rings}>{!alignment.editing && <AnswerRing />}</Marks>
          <MarkerField
            shown={markers.shown}
            pill={stage.pill}
            faded={status.doubtful}
            agencyOf={agencyOf}
            press={markers.press}
          />
          <Marks at={marks.landmarks}>
            <LandmarkPost />
          </Marks>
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
          readout={readouts.strip}
          preview={preview}
          activeFilters={filters.activeCount}
          onPreviewChange={setPreview}
          onFiltersPress={filters.open}
        />
        {banner && (
          <View style={styles.banner}>
            <Banner {...banner} />
          </View>
        )}
      </View>
      {panel && <Panel {...panel} />}
      <View
        testID="spotter-footer"
        onLayout={onFooterLayout}
        style={styles.footer}
      >
        {!panel && alignment.editing && (
          <AlignCard readout={readouts.align} {...alignment} />
        )}
        {!panel && !alignment.editing && (
          <>
            <EdgeArrows readout={readouts.arrows} />
            <ThumbControls
              readout={readouts.align}
              onAlign={alignment.begin}
              onLeavePreview={preview ? () => setPreview(false) : undefined}
            />
            <AnswerCard
              readout={readouts.answer}
              preview={preview}
              filtered={filters.activeCount > 0}
              muted={sheetOpen}
              agencyOf={agencyOf}
              getCandidates={spotter.getCandidates}
              onOpen={spotter.open}
              onResetFilters={filters.emptyReason ? undefined : filters.reset}
            />
          </>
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
