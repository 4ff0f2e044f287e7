/** Every marker, with all stems beneath all pills. */
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import useSignal from '../../hooks/common/useSignal';
import type { Agency, Property } from '../../types/catalog';
import type { Signal } from '../../types/devices';
import type { Size } from '../../types/placement';
import type { PressPill, ShownMarker } from '../../types/spotter';
import Pill from './Pill';
import Stem from './Stem';

interface MarkerFieldProps {
  shown: Signal<ShownMarker[]>;
  pill: Size;
  faded: boolean;
  agencyOf: (property: Property) => Agency;
  press: PressPill;
}

function MarkerField({
  shown,
  pill,
  faded,
  agencyOf,
  press,
}: MarkerFieldProps) {
  const markers = useSignal(shown);
  return (
    <View
      testID="markers"
      // Otherwise Android fades each layer apart, and stems show through the words.
      needsOffscreenAlphaCompositing={faded}
      style={[StyleSheet.absoluteFill, styles.field, faded && styles.faded]}
    >
      {markers.map(
        ({ property: { id }, place, named, inSight, gone }) =>
          inSight &&
          !gone && (
            <Stem
              key={id}
              id={id}
              place={place}
              named={named}
              pillHeight={pill.height}
            />
          ),
      )}
      {markers.map(marker => (
        <Pill
          key={marker.property.id}
          {...marker}
          {...pill}
          agency={agencyOf(marker.property)}
          faded={faded}
          press={press}
        />
      ))}
    </View>
  );
}

export default memo(MarkerField);

const styles = StyleSheet.create({
  field: { pointerEvents: 'box-none' },
  faded: { opacity: 0.5 },
});
