/** Every marker, with all stems beneath all pills. */
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Agency, Property } from '../../types/catalog';
import type { Size } from '../../types/placement';
import type { ChoosePill, ShownMarker } from '../../types/spotter';
import Pill from './Pill';
import Stem from './Stem';

interface MarkerFieldProps {
  markers: ShownMarker[];
  pill: Size;
  faded: boolean;
  agencyOf: (property: Property) => Agency;
  choose: ChoosePill;
}

function MarkerField({
  markers,
  pill,
  faded,
  agencyOf,
  choose,
}: MarkerFieldProps) {
  return (
    <View
      testID="markers"
      style={[StyleSheet.absoluteFill, styles.field, faded && styles.faded]}
    >
      {markers.map(({ property: { id }, place, focused }) => (
        <Stem
          key={id}
          id={id}
          place={place}
          focused={focused}
          pillHeight={pill.height}
        />
      ))}
      {markers.map(marker => (
        <Pill
          key={marker.property.id}
          {...marker}
          {...pill}
          agency={agencyOf(marker.property)}
          choose={choose}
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
