import { useCallback } from 'react';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectPrefs } from '../../store/selectors';
import { prefsChanged } from '../../store/settingsSlice';
import type { AppPrefs } from '../../types/settings';

export default function usePrefs() {
  const dispatch = useAppDispatch();
  const change = useCallback(
    (changes: Partial<AppPrefs>) => dispatch(prefsChanged(changes)),
    [dispatch],
  );
  return [useAppSelector(selectPrefs), change] as const;
}
