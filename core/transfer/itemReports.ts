import type { ItemReport } from '../protocol/schemas';
import { hasItemEnded, type ItemList } from './itemList';

/** The receiver's record, as `/status` sends it. */
export function createItemReports(itemList: ItemList): ItemReport[] {
  return itemList.getSelectedItems().map(({ id, status, receivedBytes, errorCode }) => ({
    id,
    status,
    receivedBytes,
    error: errorCode ?? undefined,
  }));
}

/** Brings the sender's record in line with the receiver's. */
export function applyItemReports(itemList: ItemList, reports: ItemReport[]): void {
  for (const { id, status, receivedBytes, error } of reports) {
    const item = itemList.findItem(id);
    if (!item) continue;
    // The sender's own record of a failure is provisional.
    if (hasItemEnded({ status })) itemList.clearFailure(item);
    if (status === 'done') itemList.completeItem(item);
    else if (status === 'cancelled') itemList.abortItem(item, 'cancelled');
    else if (status === 'failed') itemList.abortItem(item, error ?? 'write_failed');
    else itemList.setProgress(item, Math.min(receivedBytes, item.size), status);
  }
}
