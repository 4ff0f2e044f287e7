/** One rental in brief, leading to its details. */
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { bedroomsText, spokenRental } from '../../services/wording';
import { space } from '../../theme';
import type { Agency, Property } from '../../types/catalog';
import AgencyDot from './AgencyDot';
import BehindShoreNote from './BehindShoreNote';
import Icon from './Icon';
import Tappable from './Tappable';
import Type from './Type';

interface RentalRowProps {
  property: Property;
  agency: Agency;
  distance?: string;
  behindShore?: boolean;
  onPress: () => void;
  onPressIn?: () => void;
  onPressOut?: () => void;
  overlay?: boolean;
  style?: StyleProp<ViewStyle>;
}

export default function RentalRow({
  property,
  agency,
  distance,
  behindShore,
  overlay,
  style,
  ...presses
}: RentalRowProps) {
  const text = { overlay, numberOfLines: overlay ? 1 : undefined };
  return (
    <Tappable
      label={spokenRental(property, agency, distance, behindShore)}
      style={[styles.row, style]}
      {...presses}
    >
      <View style={styles.names}>
        <Type kind="row" {...text}>
          {property.title}
        </Type>
        <View style={styles.agency}>
          <AgencyDot agency={agency} />
          <Type kind="body" color="textSoft" style={styles.names} {...text}>
            {agency.name}
          </Type>
        </View>
        {behindShore && <BehindShoreNote />}
      </View>
      <View style={styles.facts}>
        <Type kind="row" {...text}>
          {bedroomsText(property.bedrooms)}
        </Type>
        {distance !== undefined && (
          <Type kind="body" color="textSoft" {...text}>
            {distance}
          </Type>
        )}
      </View>
      <Icon name="chevron-right" size={22} color="action" />
    </Tappable>
  );
}

const styles = StyleSheet.create({
  row: { gap: space.sm, paddingVertical: 10 },
  names: { flex: 1 },
  agency: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  facts: { alignItems: 'flex-end' },
});
