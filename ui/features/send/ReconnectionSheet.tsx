import type { KnownDevice } from '@sidehop/core';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import Unplug from 'lucide-react-native/icons/unplug';

import { PulseRings } from '../../components';
import { Button, Hero, IconDisc, Sheet } from '../../primitives';
import { useDisplayName, useEngineState } from '../../state';
import { text } from '../../text';
import { ConnectionChecklist } from './ConnectionChecklist';

interface ReconnectionSheetProps {
  device: KnownDevice;
  isUnreachable: boolean;
  onRetry: () => void;
  onClose: () => void;
}

export function ReconnectionSheet({
  device,
  isUnreachable,
  onRetry,
  onClose,
}: ReconnectionSheetProps) {
  const name = useDisplayName(device);
  const stage = useEngineState((state) => state.reconnection?.stage ?? 'lastAddress');
  const title = isUnreachable ? text.send.unreachableTitle(name) : text.send.connectingTitle(name);
  return (
    <Sheet
      label={title}
      onClose={onClose}
      onSubmit={isUnreachable ? onRetry : undefined}
      footer={
        <>
          {isUnreachable && <Button icon={RotateCw} label={text.common.retry} onPress={onRetry} />}
          <Button variant="secondary" label={text.common.cancel} onPress={onClose} />
        </>
      }
    >
      {isUnreachable ? (
        <>
          <Hero artwork={<IconDisc icon={Unplug} tone="warning" />} title={title} />
          <ConnectionChecklist />
        </>
      ) : (
        <Hero
          artwork={<PulseRings isActive platform={device.platform} size={180} />}
          title={title}
          message={text.send.reconnectionStages[stage]}
        />
      )}
    </Sheet>
  );
}
