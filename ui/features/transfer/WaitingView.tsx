import { StyleSheet, View } from 'react-native';

import { CountdownPill, PulseRings } from '../../components';
import { CloseButton, FlowScreen, Hero, Spinner, useAnnouncement } from '../../primitives';
import { useDisplayName } from '../../state';
import { text } from '../../text';
import { useLayout } from '../../theme';
import { CancelFooter, type CancellableViewProps } from './CancelFooter';

export function WaitingView({ transfer, onCancel }: CancellableViewProps) {
  const { peer, decisionExpiresAt } = transfer;
  const { isShort, isCompact } = useLayout();
  const name = useDisplayName(peer);
  const isDelivered = decisionExpiresAt !== null;
  const title = isDelivered ? text.transfer.waitingTitle(name) : text.send.connectingTitle(name);
  const message = isDelivered ? text.transfer.waitingMessage : text.transfer.connectingMessage;
  useAnnouncement(title, message);

  return (
    <FlowScreen
      button={<CloseButton onPress={onCancel} />}
      footer={<CancelFooter transfer={transfer} onCancel={onCancel} />}
    >
      <View style={styles.content}>
        <PulseRings isActive platform={peer.platform} size={isShort || isCompact ? 170 : 290} />
        <Hero title={title} message={message} />
        <View style={styles.status}>
          {isDelivered ? (
            <CountdownPill deadline={decisionExpiresAt} getLabel={text.send.timeLeft} />
          ) : (
            <Spinner />
          )}
        </View>
      </View>
      <View style={styles.spacer} />
    </FlowScreen>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 2, justifyContent: 'center', gap: 20 },
  status: { minHeight: 36, justifyContent: 'center' },
  spacer: { flexGrow: 1 },
});
