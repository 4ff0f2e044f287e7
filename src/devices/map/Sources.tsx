/** The pins come first: on iOS, a layer placed below one that is not there yet is never drawn. */
import { CircleLayer, Images, ShapeSource, SymbolLayer } from '@rnmapbox/maps';
import { memo } from 'react';
import { PixelRatio, Platform } from 'react-native';
import { DIGIT_IMAGES } from '../../components/map/digitImages';
import {
  DIGIT_LAYERS,
  PIN_LAYERS,
  PUCK_LAYERS,
  SELECTION_LAYERS,
  type CircleLayerSpec,
} from '../../components/map/layers';
import { CLUSTER_MAX_ZOOM, CLUSTER_RADIUS } from '../../constants/map';
import { TOUCH_TARGET } from '../../theme';
import type { MapViewProps } from '../../types/map';

type PinSourceProps = Pick<MapViewProps, 'pins' | 'onTap'>;
type SourcesProps = PinSourceProps & Pick<MapViewProps, 'puck' | 'selection'>;

function circleLayer({ id, below, filter, paint }: CircleLayerSpec) {
  // Without this, the Standard style's lighting shifts pin colors away from the legend's.
  const style = { ...paint, circleEmissiveStrength: 1 };
  return (
    <CircleLayer
      key={id}
      id={id}
      belowLayerID={below}
      filter={filter}
      style={style}
    />
  );
}

function hitbox() {
  // Before @rnmapbox/maps 10.3.9, Android reads this as pixels.
  const side =
    TOUCH_TARGET * (Platform.OS === 'android' ? PixelRatio.get() : 1);
  return { width: side, height: side };
}

// Each render turns every pin into JSON again.
const PinSource = memo(({ pins, onTap }: PinSourceProps) => (
  <>
    <Images images={DIGIT_IMAGES} />
    <ShapeSource
      id="pins"
      shape={pins}
      cluster
      clusterRadius={CLUSTER_RADIUS}
      clusterMaxZoomLevel={CLUSTER_MAX_ZOOM}
      hitbox={hitbox()}
      onPress={({ features, coordinates }) =>
        onTap({
          features,
          lat: coordinates.latitude,
          lon: coordinates.longitude,
        })
      }
    >
      {[
        ...PIN_LAYERS.map(circleLayer),
        ...DIGIT_LAYERS.map(({ id, filter, layout }) => (
          <SymbolLayer key={id} id={id} filter={filter} style={layout} />
        )),
      ]}
    </ShapeSource>
  </>
));

export default function Sources({
  puck,
  pins,
  selection,
  onTap,
}: SourcesProps) {
  return (
    <>
      <PinSource pins={pins} onTap={onTap} />
      <ShapeSource id="puck" shape={puck}>
        {PUCK_LAYERS.map(circleLayer)}
      </ShapeSource>
      <ShapeSource id="selection" shape={selection}>
        {SELECTION_LAYERS.map(circleLayer)}
      </ShapeSource>
    </>
  );
}
