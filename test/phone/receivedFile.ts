import { convertToBytes, getFileCategory } from '@sidehop/core';

import { createPhoneDownloadStorage } from '../../mobile/adapters/phoneDownloadStorage';

/** Saves a file in the default download directory, and returns the fields that services read. */
export async function saveReceivedFile(name: string, text = 'abc') {
  const storage = createPhoneDownloadStorage();
  const directoryUri = (await storage.openRoot('')).uri;
  const chunks = [convertToBytes(text)];
  const [{ uri }] = await storage.saveFiles([
    { directoryUri, partName: 'a.part', name, modifiedAt: null, chunks },
  ]);
  return { id: name, name, localUri: uri, category: getFileCategory(name) };
}
