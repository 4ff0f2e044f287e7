import { useCallback } from 'react';
import { useAppDispatch } from '../../store/hooks';
import { rentalsChosen, type SpotterView } from '../../store/overlaySlice';
import type { Property } from '../../types/catalog';

/** Opens one rental's details, or a list of several. */
export default function useOpenRentals() {
  const dispatch = useAppDispatch();
  return useCallback(
    (rentals: readonly Property[], spotterView: SpotterView | null = null) => {
      dispatch(
        rentalsChosen({ ids: rentals.map(({ id }) => id), spotterView }),
      );
    },
    [dispatch],
  );
}
