import { useCallback } from 'react';
import { isSameCoordinate } from '../../services/groupByCoordinate';
import { useAppSelector } from '../../store/hooks';
import {
  selectMatches,
  selectPins,
  selectPropertyFinder,
} from '../../store/selectors';
import useOpenRentals from '../common/useOpenRentals';

/** The filtered rentals as pins. A tap chooses every rental on the pin's coordinate. */
export default function usePins() {
  const openRentals = useOpenRentals();
  const matches = useAppSelector(selectMatches);
  const findProperty = useAppSelector(selectPropertyFinder);

  const onPinPress = useCallback(
    (pinId: string) => {
      const pin = findProperty(pinId);
      const units = matches.filter(unit => isSameCoordinate(unit, pin));
      openRentals(units);
    },
    [findProperty, matches, openRentals],
  );

  return { pins: useAppSelector(selectPins), onPinPress };
}
