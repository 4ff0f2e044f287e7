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
import { filtersReplaced } from '../../store/settingsSlice';
import type { FilterSettings } from '../../types/settings';
import useDevices from './useDevices';

export default function useFilters() {
  const { clock } = useDevices();
  const dispatch = useAppDispatch();
  const values = useAppSelector(selectFilters);
  const limits = useAppSelector(selectLimits);

  function change(changes: Partial<FilterSettings>) {
    const updatedAt = new Date(clock.wallTime()).toISOString();
    dispatch(
      filtersReplaced(fitFilters({ ...values, ...changes, updatedAt }, limits)),
    );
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
