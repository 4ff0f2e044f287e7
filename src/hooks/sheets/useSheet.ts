import { useCallback, useEffect, useState } from 'react';
import { SHEET_SLIDE_MS } from '../../constants/touch';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { sheetClosed, type SheetName } from '../../store/overlaySlice';
import useDevices from '../common/useDevices';

/**
 * Follows one sheet in the store. Its `content` outlasts the closing for as long
 * as the sheet slides out, and each opening has a new `key`.
 */
export default function useSheet<Name extends SheetName>(name: Name) {
  const { clock } = useDevices();
  const dispatch = useAppDispatch();
  const stored = useAppSelector(state => state.overlay[name]);
  const [shown, setShown] = useState({ stored, content: stored, opening: 0 });

  if (stored !== shown.stored) {
    setShown(
      stored
        ? { stored, content: stored, opening: shown.opening + 1 }
        : { ...shown, stored },
    );
  }

  const leaving = shown.content !== shown.stored;
  useEffect(() => {
    if (leaving) {
      return clock.after(SHEET_SLIDE_MS, () =>
        setShown(old => ({ ...old, content: old.stored })),
      );
    }
  }, [leaving, clock]);

  const onClose = useCallback(() => {
    dispatch(sheetClosed(name));
  }, [dispatch, name]);

  return {
    key: `${name}-${shown.opening}`,
    content: shown.content,
    controls: { open: Boolean(stored), onClose },
  };
}
