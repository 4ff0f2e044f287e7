/** The foot of the Spotter: the way out of Preview, Align, and the card beneath them. */
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Alignment } from '../../hooks/spotter/useAlignment';
import { offsetText } from '../../services/wording';
import { space } from '../../theme';
import Chip from '../common/Chip';
import AlignCard from './AlignCard';

interface ThumbControlsProps {
  alignment: Alignment;
  /** Given only in Preview. */
  onLeavePreview?: () => void;
  children: ReactNode;
}

export default function ThumbControls({
  alignment,
  onLeavePreview,
  children,
}: ThumbControlsProps) {
  if (alignment.editing) {
    return <AlignCard {...alignment} />;
  }
  const aligned = alignment.deg !== 0;
  return (
    <>
      <View style={styles.chips}>
        <Chip
          label={aligned ? `Align ${offsetText(alignment.deg)}` : 'Align'}
          icon="arrow-left-right"
          active={aligned}
          onPress={alignment.begin}
        />
        {onLeavePreview && (
          <Chip
            label="Back to live GPS"
            icon="crosshairs-gps"
            onPress={onLeavePreview}
          />
        )}
      </View>
      {children}
    </>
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
