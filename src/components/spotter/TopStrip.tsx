/** Heading, GPS quality, Preview and Filters. */
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import useOverlayTextScale from '../../hooks/spotter/useOverlayTextScale';
import { CONTROLS } from '../../services/placement/stage';
import type { Readout } from '../../services/spotterReadout';
import { palette, space } from '../../theme';
import Badge from '../common/Badge';
import Chip from '../common/Chip';
import FiltersChip from '../common/FiltersChip';
import Type from '../common/Type';

interface TopStripProps {
  readout: Readout;
  preview: boolean;
  activeFilters: number;
  onPreviewChange: (preview: boolean) => void;
  onFiltersPress: () => void;
}

const HEADING_WIDTH = 84;

export default function TopStrip({
  readout,
  preview,
  activeFilters,
  onPreviewChange,
  onFiltersPress,
}: TopStripProps) {
  const { heading, accuracy, weakGps } = readout;
  const textScale = useOverlayTextScale();
  const flag = preview ? 'PREVIEW' : weakGps && 'Weak GPS';
  return (
    <View style={[styles.backing, { paddingTop: useSafeAreaInsets().top }]}>
      <View style={styles.strip}>
        <View
          style={[styles.readings, { minWidth: HEADING_WIDTH * textScale }]}
        >
          <Type
            kind="title"
            numberOfLines={1}

            overlay
            style={styles.heading}
          >
            {heading ?? 'No heading'}
          </Type>
          {flag ? (
            <Badge text={flag} color="caution" />
          ) : (
            <Type kind="hint" color="textSoft" numberOfLines={1} overlay>
              {accuracy ? `GPS ${accuracy}` : 'No GPS'}
            </Type>
          )}
        </View>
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
