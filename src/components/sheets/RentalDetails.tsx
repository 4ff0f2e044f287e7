/** The detail sheet's content. */
import { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { StyleSheet, View } from 'react-native';
import { PET_POLICY_TEXT } from '../../services/wording';
import { corner, palette, space } from '../../theme';
import type { Agency, Property } from '../../types/catalog';
import AgencyDot from '../common/AgencyDot';
import Badge from '../common/Badge';
import BehindShoreNote from '../common/BehindShoreNote';
import Button from '../common/Button';
import Icon from '../common/Icon';
import SampleNote from '../common/SampleNote';
import Type from '../common/Type';
import { useSheetPadding } from './Sheet';

interface RentalDetailsProps {
  property: Property;
  agency: Agency;
  distance: string | null;
  behindShore: boolean;
  sample: boolean;
  /** Absent when the rental has no usable link. */
  onOpenListing?: () => void;
  linkProblem: string | null;
}

function Figure({ value, label }: { value: string | number; label: string }) {
  return (
    <View
      accessible
      role="group"
      aria-label={`${label}: ${value}`}
      style={styles.figure}
    >
      <Type kind="figure" maxFontSizeMultiplier={1.2}>
        {value}
      </Type>
      <Type kind="hint" color="textSoft" maxFontSizeMultiplier={1.5}>
        {label}
      </Type>
    </View>
  );
}

export default function RentalDetails({
  property,
  agency,
  distance,
  behindShore,
  sample,
  onOpenListing,
  linkProblem,
}: RentalDetailsProps) {
  const { bedrooms, baths, sleeps, petPolicy, lakefront } = property;
  return (
    <BottomSheetScrollView
      testID="details"
      contentContainerStyle={[styles.content, useSheetPadding()]}
    >
      <View style={styles.facts}>
        <View style={styles.line}>
          <AgencyDot agency={agency} />
          <Type kind="row" style={styles.words}>
            {agency.name}
          </Type>
        </View>
        {distance !== null && (
          <View style={styles.line}>
            <Icon name="navigation-variant" size={12} color="textSoft" />
            <Type kind="body" color="textSoft" style={styles.words}>
              {distance}
            </Type>
          </View>
        )}
        {behindShore && <BehindShoreNote />}
      </View>
      <View style={styles.figures}>
        <Figure value={bedrooms || 'Studio'} label="Bedrooms" />
        <Figure value={baths} label="Baths" />
        <Figure value={sleeps} label="Sleeps" />
      </View>
      <View style={styles.badges}>
        {lakefront && <Badge text="Lakefront" icon="waves" color="action" />}
        <Badge
          text={PET_POLICY_TEXT[petPolicy]}
          icon={petPolicy === 'notAllowed' ? 'paw-off' : 'paw'}
          color="textSoft"
        />
      </View>
      {linkProblem !== null && (
        <Type kind="row" color="fault" role="alert" centered>
          {linkProblem}
        </Type>
      )}
      {onOpenListing && (
        <Button
          label="View on agency site"
          icon="open-in-new"
          onPress={onOpenListing}
        />
      )}
      <Type kind="hint" color="textFaint" centered>
        Details may change. Check the agency site for availability.
      </Type>
      {sample && <SampleNote />}
    </BottomSheetScrollView>
  );
}

const styles = StyleSheet.create({
  content: { gap: space.md },
  facts: { gap: space.xs },
  line: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  words: { flex: 1 },
  figures: {
    flexDirection: 'row',
    padding: space.md,
    borderRadius: corner.card,
    backgroundColor: palette.raised,
  },
  figure: { flex: 1, alignItems: 'center' },
  badges: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
});
