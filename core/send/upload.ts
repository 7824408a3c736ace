import type { FileMetadata } from '../interfaces/fileSource';
import type { SourceErrorCode } from '../protocol/schemas';
import type { TransferItem } from '../transfer/itemList';
import type { OutgoingFile } from './payload';

export interface Upload {
  item: TransferItem;
  source: OutgoingFile['source'];
  /** The bytes that the receiver already has. */
  offset: number;
}

/** The bytes of an upload's file from `position`, or the reason why the file cannot be sent. */
export type BodyPiece =
  | { upload: Upload; position: number; bytes: Uint8Array }
  | { upload: Upload; errorCode: SourceErrorCode };

export function hasSourceChanged(item: TransferItem, { size, modifiedAt }: FileMetadata): boolean {
  return size !== item.size || modifiedAt !== item.modifiedAt;
}
