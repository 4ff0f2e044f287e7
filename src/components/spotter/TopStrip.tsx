/** Heading, GPS quality, Preview and Filters. */
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import useSignal from '../../hooks/common/useSignal';
import useOverlayTextScale from '../../hooks/spotter/useOverlayTextScale';
import { CONTROLS } from '../../services/placement/projection/stage';
import type { StripReadout } from '../../services/spotter/readouts';
import { palette, space } from '../../theme';
import type { Signal } from '../../types/devices';
import Badge from '../common/Badge';
import Chip from '../common/Chip';
import FiltersChip from '../common/FiltersChip';
import Type from '../common/Type';

interface TopStripProps {
  readout: Signal<StripReadout>;
  preview: boolean;
  activeFilters: number;
  onPreviewChange: (preview: boolean) => void;
  onFiltersPress: () => void;
}

const HEADING_WIDTH = 84;

function Readings({
  readout,
  preview,
}: Pick<TopStripProps, 'readout' | 'preview'>) {
  const { heading, poorCompass, accuracy, vague, weak } = useSignal(readout);
  const minWidth = HEADING_WIDTH * useOverlayTextScale();
  const flag = preview ? 'PREVIEW' : weak && 'Weak GPS';
  return (
    <View style={[styles.readings, { minWidth }]}>
      <Type
        kind="title"
        color={poorCompass ? 'caution' : 'text'}
        numberOfLines={1}
        overlay
        style={styles.heading}
      >
        {heading ?? 'No heading'}
      </Type>
      {flag ? (
        <Badge text={flag} color="caution" />
      ) : (
        <Type
          kind="hint"
          color={vague ? 'caution' : 'textSoft'}
          numberOfLines={1}
          overlay
        >
          {accuracy ? `GPS ${accuracy}` : 'No GPS'}
        </Type>
      )}
    </View>
  );
}

export default function TopStrip({
  readout,
  preview,
  activeFilters,
  onPreviewChange,
  onFiltersPress,
}: TopStripProps) {
  return (
    <View style={[styles.backing, { paddingTop: useSafeAreaInsets().top }]}>
      <View style={styles.strip}>
        <Readings readout={readout} preview={preview} />
        <Chip
          label="Preview"
          role="switch"
          active={preview}
          onPress={() => onPreviewChange(!preview)}
        />
        <FiltersChip activeCount={activeFilters} onPress={onFiltersPress} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  backing: { backgroundColor: palette.floating },
  strip: {
    minHeight: CONTROLS.top,
    flexWrap: 'wrap',
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.md,
    paddingVertical: space.xs,
  },
  readings: { flex: 1, alignItems: 'flex-start' },
  heading: { fontVariant: ['tabular-nums'] },
});
