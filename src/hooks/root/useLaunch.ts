/** Gathers what the first screen needs: the catalog, the settings and the permissions. */
import { useCallback, useEffect, useState } from 'react';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { loadCatalog, permissionsLearned } from '../../store/launchSlice';
import { toastSet } from '../../store/overlaySlice';
import useDevices from '../common/useDevices';
import useSignal from '../common/useSignal';

/** After this long the app opens on the defaults, and takes the settings when they come. */
const SETTINGS_PATIENCE_MS = 3000;

export default function useLaunch() {
  const { files, permissions, foreground, clock } = useDevices();
  const dispatch = useAppDispatch();
  const launch = useAppSelector(state => state.launch);
  const settingsRead = useAppSelector(
    state => state.settings._persist.rehydrated,
  );
  const [gaveUpWaiting, setGaveUpWaiting] = useState(false);
  const inForeground = useSignal(foreground);

  const readCatalog = useCallback(() => {
    dispatch(loadCatalog(files));
  }, [dispatch, files]);
  useEffect(readCatalog, [readCatalog]);

  // The user may have been to Settings in between.
  useEffect(() => {
    if (inForeground) {
      permissions
        .check()
        .catch(() => null)
        .then(answers => dispatch(permissionsLearned(answers)));
    }
  }, [inForeground, permissions, dispatch]);

  useEffect(() => {
    if (!settingsRead) {
      return clock.after(SETTINGS_PATIENCE_MS, () => {
        setGaveUpWaiting(true);
        dispatch(toastSet('Your saved settings have not loaded yet'));
      });
    }
  }, [settingsRead, clock, dispatch]);

  return {
    ready:
      launch.catalog !== null &&
      launch.permissionsChecked &&
      (settingsRead || gaveUpWaiting),
    catalogFailed: launch.catalogFailed,
    readCatalog,
  };
}
