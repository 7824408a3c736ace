import { MAX_PIN_ATTEMPT_COUNT, type TransferState } from '@sidehop/core';
import { StyleSheet, View } from 'react-native';

import { useRemainingSeconds } from '../../../components';
import { formatCountdown } from '../../../format';
import { AppText, useAnnouncement } from '../../../primitives';
import { text } from '../../../text';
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

/** The boxes for the PIN of the outgoing `transfer`, and the result of the last attempt. */
export function PinForm({ transfer }: { transfer: TransferState }) {
  const { status, lockoutUntil, remainingAttemptCount } = transfer;
  const { pin, changePin, isVerifying, rejectionCount } = usePinEntry();
  const isLocked = status === 'locked';
  return (
    <View style={styles.form}>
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
    </View>
  );
}

const styles = StyleSheet.create({
  form: { gap: 14 },
  lockout: { paddingTop: 12, paddingBottom: 8 },
  attemptStatus: { minHeight: 20, fontWeight: '500' },
});
