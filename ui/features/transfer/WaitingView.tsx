import { StyleSheet, View } from 'react-native';

import { CountdownPill, DeviceArtwork, FingerprintCard, PulseRings } from '../../components';
import {
  CloseButton,
  FlowScreen,
  Hero,
  SectionHeader,
  Spinner,
  useAnnouncement,
} from '../../primitives';
import { useDisplayName, useEngineState } from '../../state';
import { text } from '../../text';
import { useLayout } from '../../theme';
import { CancelFooter, type CancellableViewProps } from './CancelFooter';

/** The receiver must compare this device's fingerprint, and this screen covers the tabs. */
function OwnFingerprint() {
  const fingerprint = useEngineState((state) => state.profile?.fingerprint);
  if (!fingerprint) return null;
  return (
    <>
      <SectionHeader title={text.settings.fingerprint.title} />
      <FingerprintCard fingerprint={fingerprint} isSmall />
    </>
  );
}

export function WaitingView({ transfer, onCancel }: CancellableViewProps) {
  const { peer, decisionExpiresAt } = transfer;
  const { height, isShort, isCompact } = useLayout();
  const name = useDisplayName(peer);
  const isDelivered = decisionExpiresAt !== null;
  const title = isDelivered ? text.transfer.waitingTitle(name) : text.send.connectingTitle(name);
  const message = isDelivered ? text.transfer.waitingMessage : text.transfer.connectingMessage;
  const artwork =
    isShort && isCompact ? (
      <DeviceArtwork platform={peer.platform} size={64} />
    ) : (
      <PulseRings isActive platform={peer.platform} size={height * 0.3} />
    );
  useAnnouncement(title, message);

  return (
    <FlowScreen
      button={<CloseButton onPress={onCancel} />}
      footer={<CancelFooter transfer={transfer} onCancel={onCancel} />}
    >
      <View style={styles.content}>
        <Hero artwork={artwork} title={title} message={message} />
        <View style={styles.status}>
          {isDelivered ? (
            <CountdownPill deadline={decisionExpiresAt} getLabel={text.send.timeLeft} />
          ) : (
            <Spinner />
          )}
        </View>
      </View>
      <OwnFingerprint />
    </FlowScreen>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, justifyContent: 'center', gap: 16 },
  status: { minHeight: 36, justifyContent: 'center' },
});
