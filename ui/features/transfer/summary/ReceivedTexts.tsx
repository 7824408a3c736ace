import type { TransferRow } from '@sidehop/core';
import { useEffect, useState } from 'react';

import { useEngine, useToast } from '../../../state';
import { ReceivedTextCard } from '../../received-files/ReceivedTextCard';

/** Any text beyond these limits is still in Received Files. */
const SEARCHED_RANGE = { offset: 0, limit: 2500 };
const MAX_TEXT_COUNT = 5;

function listTextFileIds(rows: TransferRow[]): string[] {
  return rows.flatMap((row) => (row.kind === 'file' && row.isText && row.receivedFileId) || []);
}

export function ReceivedTexts({ transferId }: { transferId: string }) {
  const engine = useEngine();
  const { showError } = useToast();
  const [fileIds, setFileIds] = useState<string[]>([]);

  useEffect(() => {
    engine
      .getTransferRows(transferId, 'done', SEARCHED_RANGE)
      .then(({ rows }) => setFileIds(listTextFileIds(rows)), showError);
  }, [engine, transferId, showError]);

  return fileIds
    .slice(0, MAX_TEXT_COUNT)
    .map((fileId) => <ReceivedTextCard key={fileId} fileId={fileId} />);
}
