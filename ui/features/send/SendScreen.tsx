import KeyboardIcon from 'lucide-react-native/icons/keyboard';
import RadarIcon from 'lucide-react-native/icons/radar';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import ShieldOff from 'lucide-react-native/icons/shield-off';
import WifiOff from 'lucide-react-native/icons/wifi-off';

import { EmptyState } from '../../components';
import { Button, IconButton, TabScreen } from '../../primitives';
import { useEngine, useEngineState, usePermission, useToast } from '../../state';
import { text } from '../../text';
import { AddressSheet } from './AddressSheet';
import { FileSelectSheet } from './file-select/FileSelectSheet';
import { NearbyDevices } from './NearbyDevices';
import { ScanStatus } from './radar/ScanStatus';
import { RecentDevices } from './RecentDevices';
import { ReconnectionSheet } from './ReconnectionSheet';
import { useScan } from './useScan';
import { useSendFlow, type SendFlow } from './useSendFlow';

export function SendScreen() {
  const flow = useSendFlow();
  return (
    <>
      <DeviceBrowser flow={flow} />
      <SendSheet flow={flow} />
    </>
  );
}

function DeviceBrowser({ flow }: { flow: SendFlow }) {
  const engine = useEngine();
  const { showError } = useToast();
  const { isDenied, openSettings } = usePermission('localNetwork');
  const hasNetwork = useEngineState((state) => state.localIps.length > 0);
  const { startScan, hasFoundNothing } = useScan(hasNetwork && !isDenied);
  const title = text.common.tabs.Send;

  if (!hasNetwork) {
    return (
      <TabScreen title={title}>
        <EmptyState icon={WifiOff} {...text.errors.no_network}>
          <Button
            icon={RotateCw}
            label={text.common.retry}
            onPress={() => void engine.refreshNetwork().catch(showError)}
          />
        </EmptyState>
      </TabScreen>
    );
  }

  if (isDenied) {
    return (
      <TabScreen title={title}>
        <EmptyState icon={ShieldOff} {...text.common.localNetworkDenied}>
          <Button label={text.common.openSettings} onPress={openSettings} />
        </EmptyState>
      </TabScreen>
    );
  }

  return (
    <TabScreen
      title={title}
      actions={
        <IconButton
          icon={KeyboardIcon}
          label={text.send.enterAddress}
          onPress={flow.openAddressEntry}
        />
      }
      hero={!hasFoundNothing && <ScanStatus onRescan={startScan} onSelect={flow.selectPeer} />}
    >
      <RecentDevices onSelect={flow.reconnectDevice} />
      {hasFoundNothing ? (
        <EmptyState icon={RadarIcon} {...text.send.nothingFound}>
          <Button icon={RotateCw} label={text.send.rescan} onPress={startScan} />
          <Button variant="plain" label={text.send.enterAddress} onPress={flow.openAddressEntry} />
        </EmptyState>
      ) : (
        <NearbyDevices onSelect={flow.selectPeer} />
      )}
    </TabScreen>
  );
}

function SendSheet({ flow }: { flow: SendFlow }) {
  const { step, closeSheet } = flow;
  switch (step.name) {
    case 'browsing':
      return null;
    case 'enteringAddress':
      return <AddressSheet onFound={flow.selectPeer} onClose={closeSheet} />;
    case 'reconnecting':
    case 'unreachable':
      return (
        <ReconnectionSheet
          device={step.device}
          isUnreachable={step.name === 'unreachable'}
          onRetry={() => flow.reconnectDevice(step.device, step.droppedSources)}
          onClose={flow.cancelReconnection}
        />
      );
    case 'selectingFiles':
      return <FileSelectSheet peer={step.peer} pickers={flow.pickers} onClose={closeSheet} />;
  }
}
