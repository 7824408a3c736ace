import ChevronDown from 'lucide-react-native/icons/chevron-down';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { StyleSheet, View } from 'react-native';

import { Banner, FlowScreen, IconButton, useAnnouncement } from '../../../primitives';
import { usePeerName, type Transfer } from '../../../state';
import { text } from '../../../text';
import { useLayout } from '../../../theme';
import { CancelFooter } from '../CancelFooter';
import { DeviceLink } from './DeviceLink';
import { ProgressCard } from './ProgressCard';
import { ProgressList } from './ProgressList';

interface ProgressViewProps {
  transfer: Transfer;
  onCancel: () => void;
  onHide: () => void;
}

export function ProgressView({ transfer, onCancel, onHide }: ProgressViewProps) {
  const { isShort } = useLayout();
  const title = text.transfer.progressTitle[transfer.direction](usePeerName(transfer));
  useAnnouncement(title);
  return (
    <FlowScreen
      title={title}
      button={<IconButton icon={ChevronDown} label={text.transfer.hide} onPress={onHide} />}
      footer={<CancelFooter transfer={transfer} onCancel={onCancel} />}
      renderList={(header) => <ProgressList transfer={transfer} header={header} />}
    >
      <View style={styles.content}>
        {!isShort && (
          <DeviceLink direction={transfer.direction} peerPlatform={transfer.peer.platform} />
        )}
        {transfer.direction === 'send' && transfer.isReconnecting && (
          <Banner tone="warning" icon={WifiOff} {...text.transfer.reconnecting} />
        )}
        <ProgressCard transfer={transfer} />
      </View>
    </FlowScreen>
  );
}

const styles = StyleSheet.create({ content: { gap: 12, paddingTop: 12 } });
