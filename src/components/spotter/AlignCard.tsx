/** The controls of Align, in the center card's place. */
import { StyleSheet, View } from 'react-native';
import type { Alignment } from '../../hooks/spotter/useAlignment';
import { offsetText } from '../../services/wording';
import { cardFrame, lifted, palette, space } from '../../theme';
import Chip from '../common/Chip';
import Type from '../common/Type';

const NUDGE_DEG = 0.5;

export default function AlignCard({
  deg,
  shiftMarkers,
  reset,
  finish,
}: Alignment) {
  return (
    <View style={styles.card}>
      <View style={styles.row}>
        <Type kind="row" overlay style={styles.grow}>
          Drag the markers onto their houses
        </Type>
        <Type kind="title" color="action" aria-live="polite" overlay>
          {offsetText(deg)}
        </Type>
      </View>
      <View style={styles.row}>
        <Chip
          label="Move markers left"
          icon="chevron-left"
          text={null}
          repeatable
          onPress={() => shiftMarkers(-NUDGE_DEG)}
        />
        <Chip
          label="Move markers right"
          icon="chevron-right"
          text={null}
          repeatable
          onPress={() => shiftMarkers(NUDGE_DEG)}
        />
        <View style={styles.grow} />
        <Chip label="Reset alignment" text="Reset" onPress={reset} />
        <Chip label="Done" active onPress={finish} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    ...cardFrame,
    ...lifted,
    gap: space.md,
    padding: space.md,
    backgroundColor: palette.page,
  },
  row: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  grow: { flex: 1 },
});
