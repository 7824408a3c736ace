import { randomUUID } from 'node:crypto';
import { createReadStream } from 'node:fs';

import { transferSelection } from '@sidehop/dev/device/transferSelection';
import type { PreviewDevice } from '@sidehop/dev/preview/server/device';
import type { Preview } from '@sidehop/dev/preview/server/preview';

import { MODIFIED_AT } from '../../support/diskFiles';
import { createFiles, type FileContents } from './files';

async function addSources({ engine, uploadStore }: PreviewDevice, contents: FileContents) {
  const { getPath } = createFiles(contents);
  for (const name of Object.keys(contents)) {
    const uri = await uploadStore.saveEntry(
      { sourceId: randomUUID(), kind: 'file', relativePath: name, modifiedAt: MODIFIED_AT },
      createReadStream(getPath(name)),
    );
    await engine.addSources([{ uri, kind: 'file', name }]);
  }
}

/** Arranges a finished transfer through the engines, after which the devices trust each other. */
export async function runEarlierTransfer({ devices }: Preview, contents: FileContents) {
  const [sender, receiver] = devices;
  await addSources(sender, contents);
  await transferSelection(sender.engine, receiver.engine);
}
