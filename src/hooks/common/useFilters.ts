import { useCallback } from 'react';
import { countActiveFilters, fitFilters } from '../../services/filters';
import { DEFAULT_SETTINGS } from '../../services/settings/schema';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { filtersOpened } from '../../store/overlaySlice';
import {
  selectEmptyReason,
  selectFilters,
  selectLimits,
} from '../../store/selectors';
import { filtersChanged } from '../../store/settingsSlice';
import type { FilterSettings } from '../../types/settings';
import useDevices from './useDevices';

export default function useFilters() {
  const { clock } = useDevices();
  const dispatch = useAppDispatch();
  const values = useAppSelector(selectFilters);
  const limits = useAppSelector(selectLimits);

  /** Only the named fields change, since the others may not have been read yet. */
  function change(changes: Partial<FilterSettings>) {
    const fitted = fitFilters({ ...values, ...changes }, limits);
    const changed = Object.entries(fitted).filter(([name]) => name in changes);
    const updatedAt = new Date(clock.wallTime()).toISOString();
    dispatch(filtersChanged({ ...Object.fromEntries(changed), updatedAt }));
  }

  return {
    values,
    limits,
    activeCount: countActiveFilters(values),
    emptyReason: useAppSelector(selectEmptyReason),
    change,
    reset: () => change(DEFAULT_SETTINGS.filters),
    open: useCallback(() => dispatch(filtersOpened()), [dispatch]),
  };
}
