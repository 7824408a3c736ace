import { countUtf8Bytes, MAX_TEXT_BYTES } from '@sidehop/core';
import dayjs from 'dayjs';
import { useState } from 'react';

import { usePlatformServices } from '../../../platform/context';
import { FormSheet, TextButton, TextField } from '../../../primitives';
import { useEngine, useToast } from '../../../state';
import { text } from '../../../text';

const labels = text.fileSelect.composer;

export function TextComposerSheet({ onClose }: { onClose: () => void }) {
  const engine = useEngine();
  const { readClipboard } = usePlatformServices();
  const { showToast, showError } = useToast();
  const [draft, setDraft] = useState('');
  const [isAdding, setIsAdding] = useState(false);
  const hasText = draft.trim() !== '';
  const isTooLong = countUtf8Bytes(draft) > MAX_TEXT_BYTES;

  async function pasteText() {
    const clipboardText = await readClipboard();
    if (clipboardText === '') showToast(labels.emptyClipboard);
    setDraft((currentDraft) => currentDraft + clipboardText);
  }

  function addText() {
    setIsAdding(true);
    const fileName = labels.fileName(dayjs().format('YYYY-MM-DD HH.mm.ss'));
    engine.addText(fileName, draft).then(onClose, (error) => {
      setIsAdding(false);
      showError(error);
    });
  }

  return (
    <FormSheet
      label={labels.title}
      submitLabel={labels.add}
      hasChanges={hasText}
      canSubmit={hasText && !isTooLong}
      isBusy={isAdding}
      onSubmit={addText}
      onClose={onClose}
    >
      <TextField
        label={labels.label}
        action={
          <TextButton label={labels.paste} onPress={() => void pasteText().catch(showError)} />
        }
        placeholder={labels.placeholder}
        errorMessage={isTooLong ? labels.tooLong : null}
        value={draft}
        onChangeText={setDraft}
        multiline
        autoFocus
      />
    </FormSheet>
  );
}
