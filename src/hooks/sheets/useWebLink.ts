import { useState } from 'react';
import { webLinkHost } from '../../services/webLink';
import useAnnouncement from '../common/useAnnouncement';
import useDevices from '../common/useDevices';
import useSignal from '../common/useSignal';

/** Hands an http or https address to the system browser, and says why when it cannot. */
export default function useWebLink(url: string | undefined) {
  const devices = useDevices();
  const online = useSignal(devices.online);
  const [outcome, setOutcome] = useState<'offline' | 'failed' | null>(null);

  function open(address: string) {
    setOutcome(online ? null : 'offline');
    if (online) {
      devices.links.open(address).catch(() => setOutcome('failed'));
    }
  }

  const problems = {
    offline: online ? null : 'No connection',
    failed: 'The page could not be opened',
  };
  const problem = outcome && problems[outcome];
  useAnnouncement(problem);
  return {
    open: url && webLinkHost(url) ? () => open(url) : undefined,
    problem,
  };
}
