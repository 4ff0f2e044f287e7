/** The controls of Align, in the answer card's place. */
import { StyleSheet, View } from 'react-native';
import useBackButton from '../../hooks/common/useBackButton';
import useSignal from '../../hooks/common/useSignal';
import type { AlignControls } from '../../hooks/spotter/useAlignment';
import type { AlignReadout } from '../../services/spotter/readouts';
import { offsetText } from '../../services/wording';
import { cardFrame, lifted, palette, space } from '../../theme';
import type { Signal } from '../../types/devices';
import Chip from '../common/Chip';
import Icon from '../common/Icon';
import Type from '../common/Type';

const NUDGE_DEG = 0.5;

function instructions({ anyLandmark, turn }: AlignReadout) {
  if (!anyLandmark) {
    return {
      title: 'Drag a stem onto a house you know',
      hint: 'No point of land shows from here.',
    };
  }
  return turn
    ? {
        title: `Turn ${turn} to a point of land`,
        hint: 'Or drag a stem onto a house you know.',
      }
    : {
        title: 'Drag a yellow mark onto its point of land',
        hint: 'It is where a near shore ends against a far one.',
      };
}

export default function AlignCard({
  readout,
  shiftMarkers,
  reset,
  finish,
}: AlignControls & { readout: Signal<AlignReadout> }) {
  const align = useSignal(readout);
  const { title, hint } = instructions(align);
  useBackButton(finish);
  return (
    <View style={styles.card}>
      <View style={styles.row}>
        <View accessible style={styles.grow}>
          <Type kind="row" overlay>
            {title}
          </Type>
          <Type kind="hint" color="textSoft" overlay>
            {hint}
          </Type>
        </View>
        {align.turn && (
          <Icon name={`arrow-${align.turn}`} size={24} color="caution" />
        )}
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
        <Type
          kind="label"
          color="action"
          aria-live="polite"
          centered
          overlay
          style={styles.grow}
        >
          {align.correction ?? offsetText(0)}
        </Type>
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
