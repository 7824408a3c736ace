import type { Engine, PageRange, TransferState } from '@sidehop/core';
import type { ReactNode } from 'react';

import { PagedList } from '../../../components';
import { CardSegment, SectionHeader } from '../../../primitives';
import { useEngine, useEngineState } from '../../../state';
import { text } from '../../../text';
import { TransferItemRow } from '../TransferItemRow';

/** One page of the unfinished files followed by what arrived. */
async function fetchSummaryPage(engine: Engine, transferId: string, range: PageRange) {
  const unfinishedPage = await engine.getTransferRows(transferId, 'unfinished', range);
  const donePage = await engine.getTransferRows(transferId, 'done', {
    offset: Math.max(range.offset - unfinishedPage.totalCount, 0),
    limit: range.limit - unfinishedPage.rows.length,
  });
  return {
    rows: [
      ...unfinishedPage.rows.map((row) => ({ row, isDone: false })),
      ...donePage.rows.map((row) => ({ row, isDone: true })),
    ],
    totalCount: unfinishedPage.totalCount + donePage.totalCount,
  };
}

export function SummaryList({ transfer, header }: { transfer: TransferState; header: ReactNode }) {
  const engine = useEngine();
  const { direction } = transfer;
  const doneHeading = useEngineState(({ downloadDirectory }) =>
    direction === 'receive' && downloadDirectory.status === 'available'
      ? text.summary.savedTo(downloadDirectory.label)
      : text.summary.doneHeading[direction],
  );
  return (
    <PagedList
      fetchPage={(range) => fetchSummaryPage(engine, transfer.id, range)}
      revision={transfer.rowRevision}
      header={header}
      renderRow={({ row, isDone }, { previousRow, nextRow }) => {
        const isFirst = previousRow?.isDone !== isDone;
        return (
          <>
            {isFirst && (
              <SectionHeader
                title={isDone ? doneHeading : text.summary.unfinishedHeading[direction]}
              />
            )}
            <CardSegment isFirst={isFirst} isLast={nextRow?.isDone !== isDone}>
              <TransferItemRow row={row} />
            </CardSegment>
          </>
        );
      }}
    />
  );
}
