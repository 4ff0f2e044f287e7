/** The one panel or banner that the Spotter shows, with the actions that it offers. */
import type { Action } from '../../components/common/Button';
import { BANNERS, PANELS, type Remedy } from '../../components/spotter/notices';
import { pickNotice, type SensorStatus } from '../../services/spotter/notice';
import useAnnouncement from '../common/useAnnouncement';
import useFilters from '../common/useFilters';
import usePermissions from '../common/usePermissions';
import usePrefs from '../common/usePrefs';

export default function useNotice(
  status: SensorStatus,
  camera: { failed: boolean; retry: () => void },
) {
  const [{ previewEnabled, cameraWaived }, changePrefs] = usePrefs();
  const permissions = usePermissions();
  const filters = useFilters();

  const notice = pickNotice({
    ...status,
    permissions: permissions.answers,
    preview: previewEnabled,
    cameraWaived,
    cameraFailed: camera.failed,
    emptyReason: filters.emptyReason,
  });
  const panel = notice?.panel && PANELS[notice.panel];
  const banner = notice?.banner && BANNERS[notice.banner];
  useAnnouncement(banner?.title);

  const remedies: Record<Remedy, Action> = {
    allow: { label: 'Allow camera & location', onPress: permissions.request },
    settings: { label: 'Open Settings', onPress: permissions.openSettings },
    preview: {
      label: 'Use Preview',
      onPress: () => changePrefs({ previewEnabled: true }),
    },
    waiveCamera: {
      label: 'Go on without it',
      onPress: () => changePrefs({ cameraWaived: true }),
    },
    retryCamera: { label: 'Try again', onPress: camera.retry },
    resetFilters: { label: 'Reset', onPress: filters.reset },
  };
  return {
    panel: panel && {
      ...panel,
      actions: panel.remedies.map(remedy => remedies[remedy]),
    },
    banner: banner && {
      ...banner,
      action: banner.remedy && remedies[banner.remedy],
    },
  };
}
