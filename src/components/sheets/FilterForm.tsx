/** The Filters sheet's content. Every change applies at once. */
import { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { StyleSheet, View } from 'react-native';
import type { EmptyReason } from '../../services/filters';
import { countText } from '../../services/wording';
import { palette, space } from '../../theme';
import type { Agency } from '../../types/catalog';
import type { FilterSettings } from '../../types/settings';
import AgencyDot from '../common/AgencyDot';
import Button from '../common/Button';
import { EMPTY_MESSAGES } from '../common/emptyMessages';
import Icon from '../common/Icon';
import Type from '../common/Type';
import ChoiceRow from './ChoiceRow';
import RangeSlider from './RangeSlider';
import { useSheetPadding } from './Sheet';

interface FilterFormProps {
  values: FilterSettings;
  agencies: Agency[];
  mostBedrooms: number;
  matchCount: number;
  emptyReason: EmptyReason | null;
  onChange: (changes: Partial<FilterSettings>) => void;
  onReset: () => void;
  onDone: () => void;
}

const THUMB_LABELS = { low: 'Fewest bedrooms', high: 'Most bedrooms' };

export default function FilterForm({
  values,
  agencies,
  mostBedrooms,
  matchCount,
  emptyReason,
  onChange,
  onReset,
  onDone,
}: FilterFormProps) {
  const chosen = values.agencyIds ?? agencies.map(({ id }) => id);
  const range = {
    low: values.minBedrooms,
    high: values.maxBedrooms ?? mostBedrooms,
  };

  return (
    <BottomSheetScrollView
      testID="filters"
      contentContainerStyle={useSheetPadding()}
    >
      <ChoiceRow
        role="switch"
        label="Lakefront only"
        checked={values.lakefrontOnly}
        onChange={lakefrontOnly => onChange({ lakefrontOnly })}
      >
        <Icon name="waves" color="action" />
      </ChoiceRow>

      <View style={styles.section}>
        <Type kind="section" color="textFaint" role="heading">
          Agencies
        </Type>
      </View>
      {agencies.map(agency => (
        <ChoiceRow
          key={agency.id}
          role="checkbox"
          label={agency.name}
          checked={chosen.includes(agency.id)}
          onChange={on =>
            onChange({
              agencyIds: on
                ? [...chosen, agency.id]
                : chosen.filter(id => id !== agency.id),
            })
          }
        >
          <AgencyDot agency={agency} />
        </ChoiceRow>
      ))}

      <View style={styles.section}>
        <Type kind="section" color="textFaint" role="heading">
          Bedrooms
        </Type>
        <Type kind="row">
          {range.low === range.high
            ? range.low
            : `${range.low} to ${range.high}`}
        </Type>
      </View>
      <RangeSlider
        range={range}
        most={mostBedrooms}
        labels={THUMB_LABELS}
        onChange={({ low, high }) =>
          onChange({ minBedrooms: low, maxBedrooms: high })
        }
      />

      <View aria-live="polite" style={styles.empty}>
        {emptyReason && (
          <Type kind="row" color="caution" centered>
            {EMPTY_MESSAGES[emptyReason].title}
          </Type>
        )}
      </View>
      <View style={styles.footer}>
        <Button label="Reset" outlined onPress={onReset} />
        <Button
          label={`Show ${countText(matchCount, 'property', 'properties')}`}
          onPress={onDone}
          style={styles.show}
        />
      </View>
    </BottomSheetScrollView>
  );
}

const styles = StyleSheet.create({
  section: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    marginTop: space.sm,
    paddingTop: space.md,
    borderTopWidth: 1,
    borderColor: palette.border,
  },
  // Its room is kept, so that the sheet does not jump under a dragging finger.
  empty: { minHeight: 28 },
  footer: { flexDirection: 'row', gap: space.md },
  show: { flex: 1 },
});
