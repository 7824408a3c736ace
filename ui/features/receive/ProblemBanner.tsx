import type { EngineState } from '@sidehop/core';
import WifiOff from 'lucide-react-native/icons/wifi-off';

import { Banner } from '../../primitives';
import { useEngine, useToast } from '../../state';
import { text } from '../../text';
import { UnavailableDirectoryBanner } from './UnavailableDirectoryBanner';

type Problem = 'networkLost' | 'noNetwork' | 'directoryUnavailable' | 'listenFailed';

/** Of the things that prevent receiving, the one to fix first. */
export function selectProblem(
  { receiver, localIps, downloadDirectory }: EngineState,
  hasListenFailed: boolean,
): Problem | null {
  const stopReason = receiver.status === 'off' ? receiver.stopReason : null;
  if (localIps.length === 0) return stopReason === 'networkLost' ? 'networkLost' : 'noNetwork';
  if (downloadDirectory.status === 'unavailable') return 'directoryUnavailable';
  if (hasListenFailed && receiver.status === 'off') return 'listenFailed';
  return stopReason === 'user' ? null : stopReason;
}

export function ProblemBanner({ problem }: { problem: Problem }) {
  const engine = useEngine();
  const { showError } = useToast();
  const retry = {
    label: text.common.retry,
    onPress: () => void engine.refreshNetwork().catch(showError),
  };

  switch (problem) {
    case 'networkLost':
      return <Banner tone="warning" icon={WifiOff} {...text.receive.networkLost} />;
    case 'noNetwork':
      return <Banner tone="warning" icon={WifiOff} {...text.errors.no_network} action={retry} />;
    case 'directoryUnavailable':
      return <UnavailableDirectoryBanner />;
    case 'listenFailed':
      return <Banner tone="danger" {...text.errors.listen_failed} />;
  }
}
