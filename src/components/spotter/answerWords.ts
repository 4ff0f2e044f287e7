/** What the card says. It never calls a house private: it may be a rental that we do not list. */
import { PREVIEW_POINT } from '../../constants/lake';
import type { AnswerReadout } from '../../services/spotter/readouts';
import { countText } from '../../services/wording';

const HEADINGS = {
  sure: 'This house',
  maybe: 'This house or a neighbor',
  none: null,
  unknown: null,
};

const REASONS = {
  posture: 'The shore is not level in the view.',
  compass: 'The compass is too unsure.',
  gps: 'The GPS position is too unsure.',
};

/** Preview's picture is of somewhere else, so no house in it is "this house". */
export const answerHeading = ({ kind }: AnswerReadout, preview: boolean) =>
  preview ? `From ${PREVIEW_POINT.label}` : HEADINGS[kind];

/** For every answer but a single rental. */
export function answerMessage(answer: AnswerReadout, filtered: boolean) {
  if (answer.kind === 'unknown') {
    return { title: 'Can’t tell which house', hint: REASONS[answer.reason] };
  }
  if (answer.kind === 'none') {
    const noneInSight = filtered
      ? 'None in sight passes your filters.'
      : 'None is in sight from this spot.';
    return {
      title: 'No listed rental here',
      hint: answer.turn ? `Turn ${answer.turn} for the next one.` : noneInSight,
    };
  }
  const [first, ...rest] = answer.units;
  return first
    ? {
        title: countText(answer.units.length, 'unit'),
        hint: `${first.title} and ${rest.length} more`,
      }
    : { title: 'A listed rental', hint: 'Your filters hide it.' };
}
