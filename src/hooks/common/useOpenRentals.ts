import { useCallback } from 'react';
import { useAppDispatch } from '../../store/hooks';
import { rentalsChosen } from '../../store/overlaySlice';
import type { Property } from '../../types/catalog';

/** Opens one rental's details, or a list of several. */
export default function useOpenRentals() {
  const dispatch = useAppDispatch();
  return useCallback(
    (...rentals: Property[]) => {
      dispatch(rentalsChosen(rentals.map(({ id }) => id)));
    },
    [dispatch],
  );
}
