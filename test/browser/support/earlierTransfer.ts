import { randomUUID } from 'node:crypto';
import { createReadStream } from 'node:fs';

import type { PreviewDevice } from '@sidehop/dev/preview/server/device';
import type { Preview } from '@sidehop/dev/preview/server/preview';
import { vi } from 'vitest';

import { WAIT_OPTIONS } from './deviceScreen';
import { createFiles, SOURCE_MODIFIED_AT, type FileContents } from './files';

async function addSources({ engine, uploadStore }: PreviewDevice, contents: FileContents) {
  const { getPath } = createFiles(contents);
  for (const name of Object.keys(contents)) {
    const uri = await uploadStore.saveEntry(
      { sourceId: randomUUID(), kind: 'file', relativePath: name, modifiedAt: SOURCE_MODIFIED_AT },
      createReadStream(getPath(name)),
    );
    await engine.addSources([{ uri, kind: 'file', name }]);
  }
}

function waitForTransferId({ engine }: PreviewDevice, status: string) {
  return vi.waitUntil(() => {
    const { outgoingTransfer, incomingTransfer } = engine.getState();
    return [outgoingTransfer, incomingTransfer].find((transfer) => transfer?.status === status)?.id;
  }, WAIT_OPTIONS);
}

/** Arranges a finished transfer through the engines, after which the devices trust each other. */
export async function runEarlierTransfer({ devices }: Preview, contents: FileContents) {
  const [sender, receiver] = devices;
  await addSources(sender, contents);
  await sender.engine.sendFiles(
    await sender.engine.probeAddress(receiver.loopbackHost.host.ip),
    true,
  );
  const requestId = await waitForTransferId(receiver, 'pending');
  await receiver.engine.trustSender(requestId);
  const pin = await receiver.engine.acceptRequest(requestId);
  await waitForTransferId(sender, 'awaitingPin');
  await sender.engine.submitPin(pin);
  for (const device of devices) {
    await device.engine.dismissTransfer(await waitForTransferId(device, 'completed'));
  }
}
