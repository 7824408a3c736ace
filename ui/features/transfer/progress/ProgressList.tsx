import type { PageRange, TransferState } from '@sidehop/core';
import type { ReactNode } from 'react';

import { PagedList } from '../../../components';
import { CardSegment, SectionHeader } from '../../../primitives';
import { useEngine } from '../../../state';
import { text } from '../../../text';
import { TransferItemRow } from '../TransferItemRow';

const MIN_LISTED_COUNT = 4;

/** Starts at the file that finished last, so that the active one stays in view without scrolling. */
export function ProgressList({ transfer, header }: { transfer: TransferState; header: ReactNode }) {
  const engine = useEngine();
  const finishedCount = transfer.doneCount + transfer.failedCount + transfer.cancelledCount;
  const startIndex = Math.max(
    Math.min(finishedCount - 1, transfer.fileCount - MIN_LISTED_COUNT),
    0,
  );

  async function fetchPage({ offset, limit }: PageRange) {
    const range = { offset: startIndex + offset, limit };
    const { rows, totalCount } = await engine.getTransferRows(transfer.id, 'progress', range);
    return { rows, totalCount: Math.max(totalCount - startIndex, 0) };
  }

  return (
    <PagedList
      fetchPage={fetchPage}
      revision={transfer.rowRevision}
      header={
        <>
          {header}
          <SectionHeader title={text.transfer.files} />
        </>
      }
      renderRow={(row, { isFirst, isLast }) => (
        <CardSegment isFirst={isFirst} isLast={isLast}>
          <TransferItemRow row={row} />
        </CardSegment>
      )}
    />
  );
}
