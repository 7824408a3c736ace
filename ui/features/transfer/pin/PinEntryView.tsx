import Lock from 'lucide-react-native/icons/lock';
import { StyleSheet, View } from 'react-native';

import { CountdownPill, DeviceArtwork } from '../../../components';
import { CloseButton, FlowScreen, Hero, IconDisc, useAnnouncement } from '../../../primitives';
import { useDisplayName } from '../../../state';
import { text } from '../../../text';
import { useLayout } from '../../../theme';
import { CancelFooter, type CancellableViewProps } from '../CancelFooter';
import { TransferPills } from '../TransferPills';
import { PinForm } from './PinForm';

export function PinEntryView({ transfer, onCancel }: CancellableViewProps) {
  const { peer, pinExpiresAt } = transfer;
  const { isWide, isShort, isCompact } = useLayout();
  const name = useDisplayName(peer);
  const isLocked = transfer.status === 'locked';
  const title = isLocked ? text.errors.locked.title : text.transfer.pinTitle;
  const subtitle = isLocked ? text.transfer.lockedSubtitle(name) : text.transfer.pinSubtitle(name);
  const artwork = isLocked ? (
    <IconDisc icon={Lock} tone="warning" />
  ) : (
    <DeviceArtwork platform={peer.platform} size={96} />
  );
  useAnnouncement(title, subtitle);

  return (
    <FlowScreen
      button={<CloseButton onPress={onCancel} />}
      footer={
        isLocked ? <CancelFooter transfer={transfer} onCancel={onCancel} /> : <TransferPills />
      }
    >
      <View style={[styles.content, isWide && styles.centeredContent]}>
        {/* The boxes must stay above the keyboard. */}
        <Hero artwork={!isShort && !isCompact && artwork} title={title} subtitle={subtitle} />
        <PinForm transfer={transfer} />
        {pinExpiresAt !== null && (
          <CountdownPill deadline={pinExpiresAt} getLabel={text.common.expiresIn} />
        )}
      </View>
    </FlowScreen>
  );
}

const styles = StyleSheet.create({
  content: { gap: 14 },
  centeredContent: { flexGrow: 0.8, justifyContent: 'center' },
});
