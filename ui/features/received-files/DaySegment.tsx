import type { ReceivedFile } from '@sidehop/core';
import type { ReactNode } from 'react';

import { formatDay, isSameDay } from '../../format';
import { CardSegment, SectionHeader } from '../../primitives';

interface DaySegmentProps {
  file: ReceivedFile;
  previousFile: ReceivedFile | undefined;
  nextFile: ReceivedFile | undefined;
  children: ReactNode;
}

/** One row's part of the card for its day. The first row of a day carries the heading. */
export function DaySegment({ file, previousFile, nextFile, children }: DaySegmentProps) {
  const isFirst = !previousFile || !isSameDay(file.receivedAt, previousFile.receivedAt);
  const isLast = !nextFile || !isSameDay(file.receivedAt, nextFile.receivedAt);
  return (
    <>
      {isFirst && <SectionHeader title={formatDay(file.receivedAt, 'heading')} />}
      <CardSegment isFirst={isFirst} isLast={isLast}>
        {children}
      </CardSegment>
    </>
  );
}
