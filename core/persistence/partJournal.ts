import { z } from 'zod';

import type { DownloadStorage } from '../interfaces/downloadStorage';
import type { RecordStore } from './recordStore';
import { StoredValue } from './storedValue';

// An empty prefix would match the `.part` files of other programs.
const journalSchema = z.array(z.object({ rootUri: z.string(), partPrefix: z.string().min(1) }));

/** The `.part` prefixes in use, so that a launch can delete what a crash left. */
export function createPartJournal(recordStore: RecordStore, downloadStorage: DownloadStorage) {
  const journal = new StoredValue(recordStore, {
    key: 'part-journal',
    schema: journalSchema,
    defaultValue: [],
  });

  function recordPartPrefix(rootUri: string, partPrefix: string): Promise<void> {
    return journal.updateValue((entries) => [...entries, { rootUri, partPrefix }]);
  }

  function forgetPartPrefix(partPrefix: string): Promise<void> {
    return journal.updateValue((entries) =>
      entries.filter((entry) => entry.partPrefix !== partPrefix),
    );
  }

  /** An entry whose root is unavailable, such as a removed card, stays for a later launch. */
  async function deleteOrphanedParts(): Promise<void> {
    const entries = await journal.loadValue();
    await Promise.allSettled(
      entries.map(async ({ rootUri, partPrefix }) => {
        await downloadStorage.deleteParts(rootUri, partPrefix);
        await forgetPartPrefix(partPrefix);
      }),
    );
  }

  return { recordPartPrefix, forgetPartPrefix, deleteOrphanedParts };
}
