import { assessTrust, type Peer, type SelectionState } from '@sidehop/core';
import Send from 'lucide-react-native/icons/send';
import ListX from 'lucide-react-native/icons/list-x';
import { useState } from 'react';

import { formatContentCount } from '../../../format';
import { Button, ConfirmationSheet, Sheet } from '../../../primitives';
import { useDisplayName, useEngine, useEngineState, useToast } from '../../../state';
import { text } from '../../../text';
import { TrustSheet } from '../../trust/TrustSheet';
import { SelectionList } from './SelectionList';
import { TextComposerSheet } from './TextComposerSheet';
import type { Pickers } from './usePickers';

interface FileSelectSheetProps {
  peer: Peer;
  pickers: Pickers;
  onClose: () => void;
}

function isSendable(selection: SelectionState): boolean {
  const hasContent = selection.fileCount + selection.emptyDirectoryCount > 0;
  return hasContent && selection.measuringCount === 0 && !selection.isOverLimit;
}

export function FileSelectSheet({ peer, pickers, onClose }: FileSelectSheetProps) {
  const engine = useEngine();
  const { showError } = useToast();
  const name = useDisplayName(peer);
  const selection = useEngineState((state) => state.selection);
  const knownDevices = useEngineState((state) => state.knownDevices);
  const [childSheet, setChildSheet] = useState<'composer' | 'trust' | 'discard' | null>(null);
  const [isSending, setIsSending] = useState(false);
  const trust = assessTrust(knownDevices, peer);
  const isPreparingPhotos = pickers.photoProgress !== null;
  const canSend = isSendable(selection) && !isPreparingPhotos;
  const closeChildSheet = () => setChildSheet(null);

  function sendFiles(hasConfirmedTrust: boolean) {
    closeChildSheet();
    setIsSending(true);
    engine.sendFiles(peer, hasConfirmedTrust).then(onClose, (error) => {
      setIsSending(false);
      showError(error);
    });
  }

  function requestSend() {
    if (trust.level === 'trusted') sendFiles(false);
    else setChildSheet('trust');
  }

  function requestClose() {
    if (selection.entryCount > 0 || isPreparingPhotos) setChildSheet('discard');
    else onClose();
  }

  function discardSelection() {
    engine.clearSelection().catch(showError);
    onClose();
  }

  return (
    <>
      <Sheet
        label={text.fileSelect.title(name)}
        isFullHeight
        hasCloseButton
        onClose={requestClose}
        onSubmit={canSend && !isSending ? requestSend : undefined}
        footer={
          <Button
            icon={Send}
            label={
              canSend
                ? text.fileSelect.sendContent(formatContentCount(selection))
                : text.fileSelect.send
            }
            isDisabled={!canSend}
            isBusy={isSending}
            onPress={requestSend}
          />
        }
      >
        <SelectionList
          peer={peer}
          pickers={pickers}
          onComposeText={() => setChildSheet('composer')}
        />
      </Sheet>
      {childSheet === 'composer' && <TextComposerSheet onClose={closeChildSheet} />}
      {childSheet === 'trust' && (
        <TrustSheet
          peer={peer}
          trust={trust}
          direction="send"
          onTrust={() => sendFiles(true)}
          onCancel={closeChildSheet}
        />
      )}
      {childSheet === 'discard' && (
        <ConfirmationSheet
          icon={ListX}
          {...text.fileSelect.discard}
          onConfirm={discardSelection}
          onCancel={closeChildSheet}
        />
      )}
    </>
  );
}
