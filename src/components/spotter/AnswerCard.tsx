/** Whether the house aimed at is a rental. It holds still under the thumb, and speaks each new answer. */
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import useAnnouncement from '../../hooks/common/useAnnouncement';
import useSignal from '../../hooks/common/useSignal';
import useOverlayTextScale from '../../hooks/spotter/useOverlayTextScale';
import type { AnswerReadout } from '../../services/spotter/readouts';
import { countText, spokenRental } from '../../services/wording';
import { cardFrame, lifted, palette, space } from '../../theme';
import type { Agency, Property } from '../../types/catalog';
import type { Signal } from '../../types/devices';
import Chip from '../common/Chip';
import Icon from '../common/Icon';
import RentalRow from '../common/RentalRow';
import Tappable from '../common/Tappable';
import Type from '../common/Type';
import { answerHeading, answerMessage } from './answerWords';

interface AnswerCardProps {
  readout: Signal<AnswerReadout>;
  preview: boolean;
  filtered: boolean;
  /** A sheet has the screen reader's attention. */
  muted: boolean;
  agencyOf: (property: Property) => Agency;
  getCandidates: () => Property[];
  onOpen: (rentals: readonly Property[]) => void;
  onResetFilters?: () => void;
}

/** One height for every answer, so that nothing above it jumps. */
const HEIGHT = 80;
/** Answers passed in a pan are not worth speaking. */
const SETTLED_MS = 500;

export default function AnswerCard({
  readout,
  preview,
  filtered,
  muted,
  agencyOf,
  getCandidates,
  onOpen,
  onResetFilters,
}: AnswerCardProps) {
  const live = useSignal(readout);
  // What was showing as the finger landed, kept until it lifts.
  const [held, setHeld] = useState<{
    answer: AnswerReadout;
    candidates: Property[];
  } | null>(null);
  const answer = held?.answer ?? live;
  const hold = {
    onPressIn: () => setHeld({ answer, candidates: getCandidates() }),
    onPressOut: () => setHeld(null),
  };

  const { units = [], distance, otherCount = 0, turn } = answer;
  const [rental] = units.length === 1 ? units : [];
  const heading = answerHeading(answer, preview);
  const { title, hint } = answerMessage(answer, filtered);
  const spoken = rental
    ? [spokenRental(rental, agencyOf(rental))]
    : [title, hint];
  useAnnouncement(
    !muted && [heading, ...spoken].filter(Boolean).join('. '),
    SETTLED_MS,
  );

  const message = (
    <View style={styles.grow}>
      <Type kind="row" numberOfLines={1} overlay>
        {title}
      </Type>
      <Type kind="body" color="textSoft" numberOfLines={1} overlay>
        {hint}
      </Type>
    </View>
  );
  const sure = answer.kind === 'sure' && !preview;

  return (
    <View
      testID="center-card"
      style={[
        styles.card,
        { minHeight: HEIGHT * useOverlayTextScale() },
        sure && styles.sure,
      ]}
    >
      <View style={styles.main}>
        {heading && (
          <Type
            kind="section"
            color={sure ? 'action' : 'caution'}
            numberOfLines={1}
            overlay
          >
            {heading}
          </Type>
        )}
        {rental && (
          <RentalRow
            property={rental}
            agency={agencyOf(rental)}
            distance={distance}
            onPress={() => onOpen(units)}
            {...hold}
            overlay
            style={styles.row}
          />
        )}
        {units.length > 1 && (
          <Tappable
            label={`${title}, ${hint}, ${distance}`}
            onPress={() => onOpen(units)}
            {...hold}
            style={styles.row}
          >
            {message}
            <Type kind="body" color="textSoft" overlay>
              {distance}
            </Type>
            <Icon name="chevron-right" size={22} color="action" />
          </Tappable>
        )}
        {units.length === 0 && (
          <View accessible style={styles.row}>
            {message}
            {turn && <Icon name={`arrow-${turn}`} size={24} color="action" />}
          </View>
        )}
      </View>
      {answer.units?.length === 0 && onResetFilters && (
        <View style={styles.reset}>
          <Chip label="Reset" onPress={onResetFilters} />
        </View>
      )}
      {units.length > 0 && answer.kind === 'maybe' && otherCount > 0 && (
        <Tappable
          label={`${countText(otherCount, 'other rental')} that it may be`}
          onPress={() => onOpen(held?.candidates ?? getCandidates())}
          {...hold}
          style={styles.others}
        >
          <Type kind="label" color="action" centered overlay>
            {`or ${otherCount}\nmore`}
          </Type>
        </Tappable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    ...cardFrame,
    ...lifted,
    flexDirection: 'row',
    backgroundColor: palette.page,
  },
  sure: { borderColor: palette.action },
  main: { flex: 1, justifyContent: 'center', paddingLeft: 14, paddingRight: 6 },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingVertical: 0,
  },
  grow: { flex: 1 },
  reset: { justifyContent: 'center', paddingRight: space.md },
  others: {
    marginVertical: space.sm,
    paddingHorizontal: space.sm,
    borderLeftWidth: 1,
    borderColor: palette.border,
  },
});
