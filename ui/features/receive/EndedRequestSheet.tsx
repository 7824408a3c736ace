import BellOff from 'lucide-react-native/icons/bell-off';
import CircleSlash from 'lucide-react-native/icons/circle-slash';
import TimerOff from 'lucide-react-native/icons/timer-off';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useCallback, useEffect } from 'react';

import { Button, Hero, IconDisc, Sheet } from '../../primitives';
import { useEngine, useToast } from '../../state';
import { text } from '../../text';
import type { RequestProps } from './types';

const { ended } = text.receive;

function describeOutcome({ transfer, senderName }: RequestProps) {
  switch (transfer.status) {
    case 'declined':
      return {
        artwork: <IconDisc icon={BellOff} tone="neutral" />,
        title: ended.timeoutTitle,
        message: ended.timeoutMessage(senderName),
      };
    case 'expired':
      return {
        artwork: <IconDisc icon={TimerOff} tone="warning" />,
        title: text.errors.expired.title,
        message: ended.expiredMessage(senderName),
      };
    case 'cancelled':
      return {
        artwork: <IconDisc icon={CircleSlash} tone="neutral" />,
        title: ended.cancelledTitle,
        message: ended.cancelledMessage(senderName),
      };
    default:
      return {
        artwork: <IconDisc icon={TriangleAlert} tone="danger" />,
        ...text.errors[transfer.errorCode ?? 'internal_error'],
      };
  }
}

/** Explains why a request ended before its PIN was verified, unless this user ended it. */
export function EndedRequestSheet(props: RequestProps) {
  const { id, status, isDecisionTimeout, cancelledBy } = props.transfer;
  const engine = useEngine();
  const { showError } = useToast();
  const isEndedByUser = status === 'declined' ? !isDecisionTimeout : cancelledBy === 'local';
  const dismissTransfer = useCallback(
    () => void engine.dismissTransfer(id).catch(showError),
    [engine, id, showError],
  );

  useEffect(() => {
    if (isEndedByUser) dismissTransfer();
  }, [isEndedByUser, dismissTransfer]);

  if (isEndedByUser) return null;
  const outcome = describeOutcome(props);
  return (
    <Sheet
      label={outcome.title}
      onClose={dismissTransfer}
      onSubmit={dismissTransfer}
      footer={<Button variant="secondary" label={text.common.done} onPress={dismissTransfer} />}
    >
      <Hero {...outcome} />
    </Sheet>
  );
}
