import { isEndedStatus, type IncomingTransferState } from '@sidehop/core';
import { useState } from 'react';

import { useEngine, useEngineState, usePeerName, useToast } from '../../state';
import { TrustSheet } from '../trust/TrustSheet';
import { EndedRequestSheet } from './EndedRequestSheet';
import { PinSheet } from './PinSheet';
import { RequestSheet } from './RequestSheet';

function IncomingRequest({ transfer }: { transfer: IncomingTransferState }) {
  const { id, peer, status, trust } = transfer;
  const engine = useEngine();
  const { showError } = useToast();
  const senderName = usePeerName(transfer);
  const [pin, setPin] = useState<string | null>(null);
  const [isAccepting, setIsAccepting] = useState(false);

  const sheetProps = { transfer, senderName };
  const declineRequest = () => void engine.declineRequest(id).catch(showError);

  async function acceptRequest() {
    setIsAccepting(true);
    await engine.acceptRequest(id).then(setPin, showError);
    setIsAccepting(false);
  }

  if (isEndedStatus(status)) return <EndedRequestSheet {...sheetProps} />;
  // The status changes before `acceptRequest` resolves with the digits.
  if (status !== 'pending' && !isAccepting) return <PinSheet {...sheetProps} pin={pin} />;
  if (trust.level !== 'trusted' && trust.level !== 'unverified') {
    return (
      <TrustSheet
        peer={peer}
        trust={trust}
        direction="receive"
        onTrust={() => void engine.trustSender(id).catch(showError)}
        onCancel={declineRequest}
      />
    );
  }
  return (
    <RequestSheet
      {...sheetProps}
      isAccepting={isAccepting}
      onAccept={() => void acceptRequest()}
      onDecline={declineRequest}
    />
  );
}

/** Shows an incoming transfer until its PIN is verified, or until it ends without starting. */
export function IncomingRequestSheets() {
  const transfer = useEngineState(({ incomingTransfer }) =>
    incomingTransfer?.startedAt === null ? incomingTransfer : null,
  );
  return transfer && <IncomingRequest key={transfer.id} transfer={transfer} />;
}
