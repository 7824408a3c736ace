import { createIncomingTransfer } from '@sidehop/dev/gallery/samples/transfers';
import { GALLERY_STATES } from '@sidehop/dev/gallery/states/index';
import { press } from '@sidehop/dev/gallery/steps';
import {
  advanceTime,
  performStepImmediately,
  performSteps,
  renderApp,
  updateState,
} from '@sidehop/test/ui/renderApp';

import { PRESS_LOCK_MS } from './usePressLock';

describe.each([
  ['Trust', 'trust-new', 'sendFiles'],
  ['Trust new identity', 'trust-changed', 'sendFiles'],
  ['Trust', 'request-trust-new', 'trustSender'],
  ['Accept', 'request', 'acceptRequest'],
  ['Cancel', 'pin-display', 'cancelTransfer'],
  ['Cancel', 'transfer-waiting', 'cancelTransfer'],
  ['Done', 'summary-partial', 'dismissTransfer'],
  ['Delete', 'received-files-delete', 'deleteReceivedFiles'],
  ['Remove from list', 'received-files-selection', 'removeReceivedFiles'],
])('%s in %s', (buttonName, stateName, commandName) => {
  it.each([
    [0, 0],
    [PRESS_LOCK_MS, 1],
  ])(`pressed after %d ms calls ${commandName} %d times`, async (delayMs, expectedCount) => {
    const { engine } = await renderApp(GALLERY_STATES[stateName]);
    await advanceTime(delayMs);

    await performStepImmediately(press('button', buttonName));

    expect(engine[commandName]).toHaveBeenCalledTimes(expectedCount);
  });
});

it('ignores a press on the button that a closing sheet uncovers', async () => {
  const { engine } = await renderApp(GALLERY_STATES['file-select-discard']);
  await performSteps(press('button', 'Keep choosing'));

  await performStepImmediately(press('button', 'Send 216 files'));

  expect(engine.sendFiles).not.toHaveBeenCalled();
});

it('ignores Accept for a request that has just replaced another', async () => {
  const { engine } = await renderApp(GALLERY_STATES.request);
  await advanceTime(PRESS_LOCK_MS);
  await updateState(engine, { incomingTransfer: createIncomingTransfer({ id: 'replacement' }) });

  await performStepImmediately(press('button', 'Accept'));

  expect(engine.acceptRequest).not.toHaveBeenCalled();
});
