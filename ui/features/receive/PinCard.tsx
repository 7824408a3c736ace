import { PIN_LENGTH, PIN_LIFETIME_MS } from '@sidehop/core';
import { StyleSheet, View } from 'react-native';

import { useRemainingSeconds } from '../../components';
import { formatCountdown } from '../../format';
import { AppText, Card, ProgressBar } from '../../primitives';
import { text } from '../../text';

const GROUP_LENGTH = PIN_LENGTH / 2;

/** The label separates the digits, so that a screen reader does not speak them as two numbers. */
function PinDigits({ pin }: { pin: string }) {
  return (
    <View accessible role="group" aria-label={text.receive.pin.digitsLabel([...pin].join(' '))}>
      <AppText variant="display" isCentered isTabular>
        {`${pin.slice(0, GROUP_LENGTH)} ${pin.slice(GROUP_LENGTH)}`}
      </AppText>
    </View>
  );
}

export function PinCard({ pin, expiresAt }: { pin: string | null; expiresAt: number | null }) {
  const remainingSeconds = useRemainingSeconds(expiresAt);
  return (
    <Card style={styles.card}>
      {pin !== null && <PinDigits pin={pin} />}
      <View style={styles.countdown}>
        <ProgressBar
          label={text.receive.pin.remainingTime}
          fraction={(remainingSeconds * 1000) / PIN_LIFETIME_MS}
        />
        <AppText role="timer" variant="detail" color="mutedText" isCentered isTabular>
          {text.common.expiresIn(formatCountdown(remainingSeconds))}
        </AppText>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 20, paddingTop: 24, paddingBottom: 20 },
  countdown: { gap: 10, paddingHorizontal: 24 },
});
