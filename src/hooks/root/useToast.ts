import { useEffect } from 'react';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { toastSet } from '../../store/overlaySlice';
import useAnnouncement from '../common/useAnnouncement';
import useDevices from '../common/useDevices';

const SHOWN_MS = 5000;

/** The toast's message, which is spoken once and clears itself. */
export default function useToast(): string | null {
  const { clock } = useDevices();
  const dispatch = useAppDispatch();
  const toast = useAppSelector(state => state.overlay.toast);
  useAnnouncement(toast);
  useEffect(() => {
    if (toast) {
      return clock.after(SHOWN_MS, () => dispatch(toastSet(null)));
    }
  }, [toast, clock, dispatch]);
  return toast;
}
