import type { IncomingTransferState } from '@sidehop/core';

export interface RequestProps {
  transfer: IncomingTransferState;
  senderName: string;
}
