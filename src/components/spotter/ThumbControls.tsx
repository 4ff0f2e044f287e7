/** The chips above the card: the way out of Preview, and Align. */
import { StyleSheet, View } from 'react-native';
import useSignal from '../../hooks/common/useSignal';
import type { AlignReadout } from '../../services/spotter/readouts';
import { space } from '../../theme';
import type { Signal } from '../../types/devices';
import Chip from '../common/Chip';

interface ThumbControlsProps {
  readout: Signal<AlignReadout>;
  onAlign: () => void;
  /** Given only in Preview. */
  onLeavePreview?: () => void;
}

export default function ThumbControls({
  readout,
  onAlign,
  onLeavePreview,
}: ThumbControlsProps) {
  const { correction } = useSignal(readout);
  return (
    <View style={styles.chips}>
      <Chip
        label={correction ? `Align ${correction}` : 'Align'}
        icon="arrow-left-right"
        active={correction !== null}
        onPress={onAlign}
      />
      {onLeavePreview && (
        <Chip
          label="Back to live GPS"
          icon="crosshairs-gps"
          onPress={onLeavePreview}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  chips: {
    flexDirection: 'row-reverse',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    gap: space.sm,
    pointerEvents: 'box-none',
  },
});
