/** The list sheet's content: the rentals behind a "+N" or under one pin. */
import { BottomSheetFlatList } from '@gorhom/bottom-sheet';
import { StyleSheet } from 'react-native';
import { palette } from '../../theme';
import type { Agency, Property } from '../../types/catalog';
import RentalRow from '../common/RentalRow';
import { useSheetPadding } from './Sheet';

interface RentalListProps {
  properties: Property[];
  agencyOf: (property: Property) => Agency;
  distanceTo?: (property: Property) => string;
  isBehindShore: (property: Property) => boolean;
  onChoose: (property: Property) => void;
}

export default function RentalList({
  properties,
  agencyOf,
  distanceTo,
  isBehindShore,
  onChoose,
}: RentalListProps) {
  return (
    <BottomSheetFlatList
      testID="rental-list"
      data={properties}
      initialNumToRender={16}
      contentContainerStyle={useSheetPadding()}
      renderItem={({ item }: { item: Property }) => (
        <RentalRow
          property={item}
          agency={agencyOf(item)}
          distance={distanceTo?.(item)}
          behindShore={isBehindShore(item)}
          onPress={() => onChoose(item)}
          style={styles.row}
        />
      )}
    />
  );
}

const styles = StyleSheet.create({
  row: { borderTopWidth: 1, borderColor: palette.border },
});
