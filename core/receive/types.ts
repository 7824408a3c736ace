import type { TransferState } from '../transfer/types';
import type { TrustAssessment } from '../trust/types';

export type StopReason = 'user' | 'networkLost' | 'listenFailed';

export type ReceiverState =
  /** `stopReason` is `null` until receive mode has been on. */
  { status: 'off'; stopReason: StopReason | null } | { status: 'on'; ip: string; port: number };

export interface IncomingTransferState extends TransferState {
  direction: 'receive';
  trust: TrustAssessment;
  /** Every file in the request, deselected ones too. */
  offeredFileCount: number;
  /** Offered files that the download directory holds with the same path, size and date. */
  existingFileCount: number;
  isSkippingExisting: boolean;
}
