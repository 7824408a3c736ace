import { MAX_PIN_ATTEMPT_COUNT } from '@sidehop/core';
import Lock from 'lucide-react-native/icons/lock';
import { StyleSheet, View } from 'react-native';

import { CountdownPill, DeviceArtwork, useRemainingSeconds } from '../../../components';
import { formatCountdown } from '../../../format';
import {
  AppText,
  CloseButton,
  FlowScreen,
  Hero,
  IconDisc,
  useAnnouncement,
} from '../../../primitives';
import { useDisplayName } from '../../../state';
import { text } from '../../../text';
import { useLayout } from '../../../theme';
import { CancelFooter, type CancellableViewProps } from '../CancelFooter';
import { TransferPills } from '../TransferPills';
import { PinInput } from './PinInput';
import { usePinEntry } from './usePinEntry';

function LockoutTimer({ deadline }: { deadline: number | null }) {
  const remainingSeconds = useRemainingSeconds(deadline);
  return (
    <View accessible role="timer" style={styles.lockout}>
      <AppText variant="detail" color="mutedText" isCentered>
        {text.transfer.tryAgainIn}
      </AppText>
      <AppText variant="largeTitle" isCentered isTabular>
        {formatCountdown(remainingSeconds)}
      </AppText>
    </View>
  );
}

function AttemptStatus({
  isVerifying,
  remainingAttemptCount,
}: {
  isVerifying: boolean;
  remainingAttemptCount: number;
}) {
  const hasFailed = remainingAttemptCount > 0 && remainingAttemptCount < MAX_PIN_ATTEMPT_COUNT;
  const failureMessage = hasFailed ? text.transfer.wrongPin(remainingAttemptCount) : null;
  useAnnouncement(failureMessage);
  return (
    <AppText
      role="alert"
      variant="detail"
      color={isVerifying ? 'mutedText' : 'danger'}
      isCentered
      style={styles.attemptStatus}
    >
      {isVerifying ? text.transfer.checkingPin : failureMessage}
    </AppText>
  );
}

export function PinEntryView({ transfer, onCancel }: CancellableViewProps) {
  const { peer, pinExpiresAt, lockoutUntil, remainingAttemptCount } = transfer;
  const { isShort, isCompact } = useLayout();
  const name = useDisplayName(peer);
  const { pin, changePin, isVerifying, rejectionCount } = usePinEntry();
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
      <View style={styles.content}>
        {/* The boxes must stay above the keyboard. */}
        <Hero artwork={!isShort && !isCompact && artwork} title={title} subtitle={subtitle} />
        <PinInput
          pin={pin}
          onChangeText={changePin}
          isDisabled={isLocked}
          rejectionCount={rejectionCount}
        />
        {isLocked ? (
          <LockoutTimer deadline={lockoutUntil} />
        ) : (
          <AttemptStatus isVerifying={isVerifying} remainingAttemptCount={remainingAttemptCount} />
        )}
        {pinExpiresAt !== null && (
          <CountdownPill deadline={pinExpiresAt} getLabel={text.common.expiresIn} />
        )}
      </View>
    </FlowScreen>
  );
}

const styles = StyleSheet.create({
  content: { gap: 14 },
  lockout: { paddingTop: 12, paddingBottom: 8 },
  attemptStatus: { minHeight: 20, fontWeight: '500' },
});
