import { CircleLayer, Images, ShapeSource, SymbolLayer } from '@rnmapbox/maps';
import { memo, useRef, type ComponentProps } from 'react';
import { DIGIT_IMAGES } from '../../components/map/digitImages';
import { CIRCLE_PAINT, DIGIT_LAYERS } from '../../components/map/pinLayers';
import { CLUSTER_MAX_ZOOM, CLUSTER_RADIUS } from '../../constants/map';
import { closestTapped } from '../../services/map/pins';
import { TOUCH_TARGET } from '../../theme';
import type { MapHandle, MapViewProps } from '../../types/map';

type PinSourceProps = MapHandle & Pick<MapViewProps, 'pins' | 'onPinPress'>;

// Without this, the Standard style's lighting shifts pin colors away from the legend's.
const CIRCLES = { ...CIRCLE_PAINT, circleEmissiveStrength: 1 };
const HITBOX = { width: TOUCH_TARGET, height: TOUCH_TARGET };

function PinSource({ pins, onPinPress, goTo }: PinSourceProps) {
  const source = useRef<ShapeSource>(null);

  const onPress: ComponentProps<typeof ShapeSource>['onPress'] = ({
    features,
    coordinates,
  }) => {
    const tapped = closestTapped(features, {
      lat: coordinates.latitude,
      lon: coordinates.longitude,
    });
    if (tapped?.pinId) {
      onPinPress(tapped.pinId);
    } else if (tapped) {
      source.current
        ?.getClusterExpansionZoom(tapped.feature)
        .catch(() => CLUSTER_MAX_ZOOM + 1)
        .then(zoom => goTo({ lat: tapped.lat, lon: tapped.lon, zoom }));
    }
  };

  return (
    <>
      <Images images={DIGIT_IMAGES} />
      <ShapeSource
        ref={source}
        id="rentals"
        shape={pins}
        cluster
        clusterRadius={CLUSTER_RADIUS}
        clusterMaxZoomLevel={CLUSTER_MAX_ZOOM}
        hitbox={HITBOX}
        onPress={onPress}
      >
        {[
          <CircleLayer key="pins" id="pins" style={CIRCLES} />,
          ...DIGIT_LAYERS.map(({ id, filter, layout }) => (
            <SymbolLayer key={id} id={id} filter={filter} style={layout} />
          )),
        ]}
      </ShapeSource>
    </>
  );
}

// Each render turns every pin into JSON again.
export default memo(PinSource);
