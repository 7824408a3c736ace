import { getErrorCode, type ErrorCode, type Peer } from '@sidehop/core';
import { useEffect, useState } from 'react';
import { Platform } from 'react-native';

import { formatError } from '../../format';
import { FormSheet, TextField } from '../../primitives';
import { useLatestRef } from '../../primitives/useLatestRef';
import { useEngine } from '../../state';
import { text } from '../../text';

// The decimal pads have no colon for a port. These keyboards open with digits and have one.
const KEYBOARD_TYPE = Platform.select({
  ios: 'numbers-and-punctuation',
  android: 'visible-password',
} as const);

interface AddressSheetProps {
  onFound: (peer: Peer) => void;
  onClose: () => void;
}

export function AddressSheet({ onFound, onClose }: AddressSheetProps) {
  const engine = useEngine();
  const onFoundRef = useLatestRef(onFound);
  const [addressText, setAddressText] = useState('');
  const [isProbing, setIsProbing] = useState(false);
  const [errorCode, setErrorCode] = useState<ErrorCode | null>(null);
  const hasText = addressText.trim() !== '';

  // Editing the address or closing the sheet discards the probe's result.
  useEffect(() => {
    if (!isProbing) return undefined;
    let isCancelled = false;
    engine.probeAddress(addressText).then(
      (peer) => {
        if (!isCancelled) onFoundRef.current(peer);
      },
      (error) => {
        if (isCancelled) return;
        setErrorCode(getErrorCode(error));
        setIsProbing(false);
      },
    );
    return () => {
      isCancelled = true;
    };
  }, [isProbing, addressText, engine, onFoundRef]);

  function changeAddressText(newText: string) {
    setAddressText(newText);
    setErrorCode(null);
    setIsProbing(false);
  }

  function startProbe() {
    setErrorCode(null);
    setIsProbing(hasText);
  }

  return (
    <FormSheet
      label={text.send.enterAddress}
      submitLabel={text.send.connect}
      hasChanges={hasText}
      canSubmit={hasText}
      isBusy={isProbing}
      onSubmit={startProbe}
      onClose={onClose}
    >
      <TextField
        label={text.send.addressLabel}
        placeholder={text.send.addressPlaceholder}
        hint={text.send.addressHint}
        errorMessage={errorCode && formatError(errorCode)}
        value={addressText}
        onChangeText={changeAddressText}
        onSubmitEditing={startProbe}
        keyboardType={KEYBOARD_TYPE}
        enterKeyHint="go"
        submitBehavior="submit"
        autoCapitalize="none"
        autoCorrect={false}
        autoFocus
      />
    </FormSheet>
  );
}
