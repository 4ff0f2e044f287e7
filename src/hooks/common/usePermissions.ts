import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { permissionsAnswered } from '../../store/launchSlice';
import { toastSet } from '../../store/overlaySlice';
import useDevices from './useDevices';

export default function usePermissions() {
  const { permissions } = useDevices();
  const dispatch = useAppDispatch();
  const explain = () =>
    dispatch(
      toastSet(
        'Allow the camera and location for Lakeside in your phone’s Settings',
      ),
    );

  return {
    answers: useAppSelector(state => state.launch.permissions),
    request: () =>
      permissions
        .request()
        .then(answers => dispatch(permissionsAnswered(answers)), explain),
    openSettings: () => permissions.openSettings().catch(explain),
  };
}
