import { SAMPLE_STATE } from '@sidehop/dev/gallery/samples/state';
import {
  createIncomingTransfer,
  createOutgoingTransfer,
} from '@sidehop/dev/gallery/samples/transfers';

import { needsBackgroundExecution, shouldKeepScreenOn } from './activeWork';

const createSending = (status) => ({ outgoingTransfer: createOutgoingTransfer({ status }) });
const createReceiving = (status) => ({ incomingTransfer: createIncomingTransfer({ status }) });

describe.each([
  ['nothing runs', {}, false, false],
  ['receive mode is idle', { receiver: { status: 'on' } }, false, true],
  ['a request is unanswered', createReceiving('pending'), false, true],
  ['the PIN is shown', createReceiving('awaitingPin'), true, true],
  ['files arrive', createReceiving('transferring'), true, true],
  ['a send waits for the receiver', createSending('pending'), true, true],
  ['a send is locked out', createSending('locked'), true, true],
  ['a send has completed', createSending('completed'), false, false],
  ['a send has failed', createSending('failed'), false, false],
])('when %s', (_, changes, isScreenOn, isBackgroundNeeded) => {
  const state = { ...SAMPLE_STATE, ...changes };

  it(`shouldKeepScreenOn returns ${isScreenOn}`, () => {
    expect(shouldKeepScreenOn(state)).toBe(isScreenOn);
  });

  it(`needsBackgroundExecution returns ${isBackgroundNeeded}`, () => {
    expect(needsBackgroundExecution(state)).toBe(isBackgroundNeeded);
  });
});
