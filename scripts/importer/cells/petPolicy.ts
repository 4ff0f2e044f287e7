/** A pet policy: a known phrase, and perhaps its terms, as in "Dogs welcome (fee)". */
import type { Property } from '../../../src/types/catalog';
import { NO, phrases, YES } from './phrases';
import type { CellReader } from './reading';

type PetPolicy = Property['petPolicy'];

const policy = phrases<PetPolicy>([
  [
    'allowed',
    `Allowed, ${YES}, pets allowed, dogs allowed, pet friendly, dog friendly, pets welcome, dogs welcome, pets ok, dogs ok, dogs only`,
  ],
  [
    'notAllowed',
    `No pets, ${NO}, not allowed, no dogs, no pets allowed, no dogs allowed, pets not allowed, dogs not allowed, not pet friendly, not dog friendly`,
  ],
  [
    'onRequest',
    'On request, by request, upon request, pets on request, dogs on request, by arrangement, pets by arrangement, pets considered, dogs considered, with approval, case by case, ask',
  ],
  ['unknown', 'Unknown, not listed, not stated, n/a'],
]);
const LONGEST_PHRASE_WORDS = 3;

const FEES_AND_LIMITS =
  /\b(no (cats|fee|charge)|\d+(lbs?)?|(fee|charge|dog|pet|lb|pound|restriction)s?|a|an|and|with|w|for|per|each|night|day|week|stay|deposit|extra|additional|applies|apply|required|max|maximum|limit|up to|under|small|only)\b/g;
const APPROVAL =
  /\b((on|by|upon) )?((prior|owner) )?(request|approval|arrangement)\b/g;
const STILL_NO =
  /\b(sorry|please|strict|(except )?service (animals|dogs)( only| excepted)?)\b/g;

/** Terms with any other word in them may reverse the policy, so they give nothing. */
function withTerms(stated: PetPolicy, terms: string): PetPolicy | undefined {
  const unknownWords =
    stated === 'notAllowed'
      ? terms.replace(STILL_NO, '')
      : terms.replace(APPROVAL, '').replace(FEES_AND_LIMITS, '');
  if (unknownWords.trim()) {
    return undefined;
  }
  return terms.match(APPROVAL) ? 'onRequest' : stated;
}

export const petPolicy: CellReader<PetPolicy> = cell => {
  const whole = policy(cell);
  if ('value' in whole || !/^\p{L}/u.test(cell)) {
    return whole;
  }
  const words = cell.toLowerCase().split(/[^\p{L}\p{N}?]+/u);
  for (let length = LONGEST_PHRASE_WORDS; length > 0; length--) {
    const opening = policy(words.slice(0, length).join(' '));
    if ('value' in opening) {
      const value = withTerms(opening.value, words.slice(length).join(' '));
      return value ? { value } : whole;
    }
  }
  return whole;
};
