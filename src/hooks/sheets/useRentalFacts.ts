import { useAppSelector } from '../../store/hooks';
import {
  selectAgencyOf,
  selectIsSample,
  selectPropertyFinder,
} from '../../store/selectors';
import type { Property } from '../../types/catalog';
import useDistances from './useDistances';

/** What the list and detail sheets say of a rental, as seen from the tab that opened them. */
export default function useRentalFacts() {
  const spotterView = useAppSelector(state => state.overlay.spotterView);
  return {
    spotterView,
    find: useAppSelector(selectPropertyFinder),
    agencyOf: useAppSelector(selectAgencyOf),
    sample: useAppSelector(selectIsSample),
    distances: useDistances(spotterView?.preview ?? false),
    isBehindShore: ({ id }: Property) =>
      spotterView?.hiddenIds.includes(id) ?? false,
  };
}
