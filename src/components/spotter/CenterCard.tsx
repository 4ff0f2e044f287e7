/** The rental nearest the center line, held still under the thumb. */
import { memo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { cardFrame, lifted, palette } from '../../theme';
import type { Agency, Property } from '../../types/catalog';
import RentalRow from '../common/RentalRow';
import Type from '../common/Type';

interface CenterCardProps {
  focus: Property | null;
  distance: string;
  agencyOf: (property: Property) => Agency;
  onOpen: (property: Property) => void;
}

function CenterCard({ focus, distance, agencyOf, onOpen }: CenterCardProps) {
  const live = focus && { property: focus, distance };
  // What was showing as the finger landed, kept until it lifts.
  const [held, setHeld] = useState<typeof live>(null);
  const shown = held ?? live;

  return (
    <View testID="center-card" style={[styles.card, shown && styles.filled]}>
      {shown ? (
        <RentalRow
          {...shown}
          agency={agencyOf(shown.property)}
          onPressIn={() => setHeld(shown)}
          onPressOut={() => setHeld(null)}
          onPress={() => onOpen(shown.property)}
          overlay
          style={styles.content}
        />
      ) : (
        <View accessible style={styles.content}>
          <Type kind="row" overlay>
            No rental in view
          </Type>
          <Type kind="body" color="textSoft" numberOfLines={1} overlay>
            The one you aim at shows here.
          </Type>
        </View>
      )}
    </View>
  );
}

export default memo(CenterCard);

const styles = StyleSheet.create({
  card: { ...cardFrame, ...lifted, backgroundColor: palette.page },
  filled: { borderColor: palette.action },
  content: { paddingVertical: 10, paddingLeft: 14, paddingRight: 6 },
});
