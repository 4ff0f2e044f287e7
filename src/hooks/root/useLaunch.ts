/** Gathers what the first screen needs: the catalog, the settings and the permissions. */
import { useCallback, useEffect, useState } from 'react';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { checkPermissions, loadCatalog } from '../../store/launchSlice';
import { toastSet } from '../../store/overlaySlice';
import { selectAreSettingsRead } from '../../store/selectors';
import useDevices from '../common/useDevices';
import useSignal from '../common/useSignal';

/** After this long the app opens without the settings or the permissions, and takes them when they come. */
const LAUNCH_TIMEOUT_MS = 3000;

export default function useLaunch() {
  const { files, permissions, foreground, clock } = useDevices();
  const dispatch = useAppDispatch();
  const launch = useAppSelector(state => state.launch);
  const settingsRead = useAppSelector(selectAreSettingsRead);
  const [timedOut, setTimedOut] = useState(false);
  const inForeground = useSignal(foreground);

  const readCatalog = useCallback(() => {
    dispatch(loadCatalog({ files, clock }));
  }, [dispatch, files, clock]);
  useEffect(readCatalog, [readCatalog]);

  // The user may have been to Settings in between.
  useEffect(() => {
    if (inForeground) {
      dispatch(checkPermissions(permissions));
    }
  }, [inForeground, permissions, dispatch]);

  const waiting = !settingsRead || !launch.permissionsChecked;
  useEffect(() => {
    if (waiting) {
      return clock.after(LAUNCH_TIMEOUT_MS, () => setTimedOut(true));
    }
  }, [waiting, clock]);

  useEffect(() => {
    if (timedOut && !settingsRead) {
      dispatch(toastSet('Your saved settings have not loaded yet'));
    }
  }, [timedOut, settingsRead, dispatch]);

  return {
    ready: launch.catalog !== null && (!waiting || timedOut),
    catalogFailed: launch.catalogFailed,
    readCatalog,
  };
}
