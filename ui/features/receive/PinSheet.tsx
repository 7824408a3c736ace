import { MAX_PIN_ATTEMPT_COUNT } from '@sidehop/core';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Lock from 'lucide-react-native/icons/lock';
import { StyleSheet, View } from 'react-native';

import { CountdownPill, DeviceArtwork } from '../../components';
import { Banner, Button, Hero, IconDisc, Sheet } from '../../primitives';
import { useEngine, useEngineState, useToast } from '../../state';
import { text } from '../../text';
import { useLayout } from '../../theme';
import { OutgoingPinSection, selectTransferAwaitingPin } from './OutgoingPinSection';
import { PinCard } from './PinCard';
import type { RequestProps } from './types';

interface PinSheetProps extends RequestProps {
  /** `null` if the interface was reloaded after Accept: the engine keeps only a hash. */
  pin: string | null;
}

function getHeading({ transfer, senderName, pin }: PinSheetProps) {
  if (transfer.status === 'locked') {
    return {
      artwork: <IconDisc icon={Lock} tone="warning" />,
      title: text.errors.locked.title,
      subtitle: text.receive.pin.lockedSubtitle(senderName),
    };
  }
  if (pin === null) {
    return {
      artwork: <IconDisc icon={EyeOff} tone="neutral" />,
      title: text.receive.pin.unavailableTitle,
      subtitle: text.receive.pin.unavailableSubtitle(senderName),
    };
  }
  return {
    artwork: <DeviceArtwork platform={transfer.peer.platform} size={96} />,
    title: text.receive.pin.title,
    subtitle: text.receive.pin.subtitle(senderName),
  };
}

export function PinSheet(props: PinSheetProps) {
  const { id, status, lockoutUntil, pinExpiresAt, remainingAttemptCount } = props.transfer;
  const engine = useEngine();
  const { showError } = useToast();
  const { isShort } = useLayout();
  const outgoingTransfer = useEngineState(selectTransferAwaitingPin);
  const { artwork, title, subtitle } = getHeading(props);
  const hasWrongAttempt = status === 'awaitingPin' && remainingAttemptCount < MAX_PIN_ATTEMPT_COUNT;
  const cancelTransfer = () => void engine.cancelTransfer(id).catch(showError);

  return (
    <Sheet
      label={title}
      ignoresBackdropPress
      onClose={cancelTransfer}
      footer={<Button variant="secondary" label={text.common.cancel} onPress={cancelTransfer} />}
    >
      <View style={styles.content}>
        <Hero artwork={!isShort && !outgoingTransfer && artwork} title={title} subtitle={subtitle}>
          {status === 'locked' && lockoutUntil !== null && (
            <CountdownPill deadline={lockoutUntil} getLabel={text.receive.pin.lockedFor} />
          )}
        </Hero>
        <PinCard pin={props.pin} expiresAt={pinExpiresAt} />
        {hasWrongAttempt && (
          <Banner tone="warning" message={text.receive.pin.wrongAttempt(remainingAttemptCount)} />
        )}
        {outgoingTransfer && <OutgoingPinSection transfer={outgoingTransfer} />}
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({ content: { gap: 18 } });
