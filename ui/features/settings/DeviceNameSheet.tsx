import { getErrorCode, MAX_DEVICE_NAME_LENGTH, parseDeviceName } from '@sidehop/core';
import { useState } from 'react';

import { formatError } from '../../format';
import { FormSheet, TextField } from '../../primitives';
import { text } from '../../text';

const nameText = text.settings.deviceName;

/** `input` is a name that `parseDeviceName` rejects. */
function explainInvalidName(input: string): string {
  const characterCount = [...input.trim()].length;
  if (characterCount === 0) return nameText.empty;
  if (characterCount > MAX_DEVICE_NAME_LENGTH) return nameText.tooLong(MAX_DEVICE_NAME_LENGTH);
  return nameText.invalid;
}

interface DeviceNameSheetProps {
  title: string;
  hint: string;
  currentName: string;
  saveName: (name: string) => Promise<void>;
  onClose: () => void;
}

export function DeviceNameSheet({
  title,
  hint,
  currentName,
  saveName,
  onClose,
}: DeviceNameSheetProps) {
  const [input, setInput] = useState(currentName);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);
  const [isSaving, setIsSaving] = useState(false);

  function changeInput(newInput: string) {
    // An empty field is an ordinary step in replacing a name, so it is reported only on Save.
    const isInvalid = newInput.trim() !== '' && parseDeviceName(newInput) === null;
    setInput(newInput);
    setErrorMessage(isInvalid ? explainInvalidName(newInput) : null);
  }

  function showSaveError(error: unknown) {
    setErrorMessage(formatError(getErrorCode(error)));
    setIsSaving(false);
  }

  function submitName() {
    const name = parseDeviceName(input);
    if (name === null) {
      setErrorMessage(explainInvalidName(input));
      return;
    }
    setIsSaving(true);
    saveName(name).then(onClose, showSaveError);
  }

  return (
    <FormSheet
      label={title}
      submitLabel={text.settings.save}
      hasChanges={input !== currentName}
      isBusy={isSaving}
      onSubmit={submitName}
      onClose={onClose}
    >
      <TextField
        label={nameText.label}
        hint={hint}
        errorMessage={errorMessage}
        value={input}
        onChangeText={changeInput}
        onSubmitEditing={submitName}
        submitBehavior="submit"
        enterKeyHint="done"
        autoCapitalize="words"
        autoCorrect={false}
        autoFocus
      />
    </FormSheet>
  );
}
