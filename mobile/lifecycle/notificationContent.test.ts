import { createKnownDevice, STUDIO_MACBOOK } from '@sidehop/dev/gallery/samples/devices';
import { SAMPLE_STATE } from '@sidehop/dev/gallery/samples/state';
import {
  createIncomingTransfer,
  createOutgoingTransfer,
} from '@sidehop/dev/gallery/samples/transfers';

import { getNewAlerts, getOngoingContent, shouldReplaceContent } from './notificationContent';

const RECEIVING_STATE = { ...SAMPLE_STATE, receiver: { status: 'on' } };

function createSendState(fields) {
  return { ...SAMPLE_STATE, outgoingTransfer: createOutgoingTransfer(fields) };
}

function createReceiveState(fields) {
  return { ...RECEIVING_STATE, incomingTransfer: createIncomingTransfer(fields) };
}

describe('getOngoingContent', () => {
  it('returns null once a send has ended', () => {
    expect(getOngoingContent(createSendState({ status: 'completed' }))).toBeNull();
  });

  it('returns to receive mode once an incoming transfer has ended', () => {
    expect(getOngoingContent(createReceiveState({ status: 'completed' }))).toEqual({
      title: 'Ready to receive',
      body: 'Nearby devices see you as Pixel 9.',
      percent: null,
      transferId: null,
    });
  });

  it('shows the progress and the speed', () => {
    const state = createSendState({
      status: 'transferring',
      sentBytes: 1.5e9,
      bytesPerSecond: 48.2e6,
    });

    expect(getOngoingContent(state)).toEqual({
      title: 'Sending to Studio MacBook',
      body: '1.5 of 2.3 GB · 48.2 MB/s',
      percent: 65,
      transferId: 'outgoing-transfer',
    });
  });

  it('gives a transfer of empty files a valid percentage', () => {
    const state = createSendState({ status: 'transferring', totalBytes: 0 });

    expect(getOngoingContent(state).percent).toBe(0);
  });

  it('prefers a running transfer to a waiting one', () => {
    const state = {
      ...createReceiveState({ status: 'transferring' }),
      outgoingTransfer: createOutgoingTransfer(),
    };

    expect(getOngoingContent(state).transferId).toBe('incoming-transfer');
  });
});

describe('shouldReplaceContent', () => {
  const progress = { title: 'Sending', body: '1 of 9 MB', percent: 11, transferId: 'a' };

  it.each([
    ['equal content', progress, { ...progress }, 5000, false],
    ['progress within a second', progress, { ...progress, percent: 12 }, 999, false],
    ['progress after a second', progress, { ...progress, percent: 12 }, 1000, true],
    ['the first progress', { ...progress, percent: null }, progress, 0, true],
    ['another transfer', progress, { ...progress, transferId: 'b' }, 0, true],
  ])('decides on %s', (_, postedContent, content, elapsedMs, expected) => {
    expect(shouldReplaceContent(postedContent, content, elapsedMs)).toBe(expected);
  });
});

describe('getNewAlerts', () => {
  const knownDevices = [createKnownDevice(STUDIO_MACBOOK, { nickname: 'My laptop' })];

  it.each([
    [{ status: 'awaitingPin' }, 'Studio MacBook accepted'],
    [{ status: 'completed' }, 'Sent 216 files to Studio MacBook'],
    [{ status: 'partial', doneCount: 3 }, 'Sent 3 of 216 files to Studio MacBook'],
    [{ status: 'failed' }, 'Couldn’t send to Studio MacBook'],
    [{ status: 'declined' }, 'Studio MacBook declined'],
    [{ status: 'declined', isDecisionTimeout: true }, 'No answer from Studio MacBook'],
    [{ status: 'cancelled', cancelledBy: 'peer' }, 'Studio MacBook cancelled'],
    [{ status: 'expired' }, 'PIN expired'],
  ])('reports a send that becomes %j', (fields, title) => {
    const alerts = getNewAlerts(createSendState({}), createSendState(fields));

    expect(alerts).toMatchObject([{ topic: 'send', title }]);
  });

  it.each([
    [{ status: 'pending' }, 'Studio MacBook wants to send 216 files'],
    [{ status: 'completed', fileCount: 1 }, 'Received 1 file from Studio MacBook'],
    [{ status: 'partial', doneCount: 3 }, 'Received 3 of 216 files from Studio MacBook'],
    [{ status: 'failed' }, 'Couldn’t receive from Studio MacBook'],
    [{ status: 'declined', isDecisionTimeout: true }, 'Missed a request from Studio MacBook'],
  ])('reports an incoming transfer that becomes %j', (fields, title) => {
    const alerts = getNewAlerts(RECEIVING_STATE, createReceiveState(fields));

    expect(alerts).toMatchObject([{ topic: 'receive', title }]);
  });

  it.each([
    ['the start of an upload', { status: 'awaitingPin' }, { status: 'transferring' }],
    ['a request that was already there', {}, { rowRevision: 1 }],
    ['a result that was already there', { status: 'failed' }, { status: 'failed' }],
  ])('ignores %s', (_, previousFields, fields) => {
    expect(getNewAlerts(createReceiveState(previousFields), createReceiveState(fields))).toEqual(
      [],
    );
  });

  it('reports a request that replaces another', () => {
    expect(getNewAlerts(createReceiveState({}), createReceiveState({ id: 'next' }))).toHaveLength(
      1,
    );
  });

  it('calls a verified sender by its nickname', () => {
    const [alert] = getNewAlerts(RECEIVING_STATE, { ...createReceiveState({}), knownDevices });

    expect(alert.title).toBe('My laptop wants to send 216 files');
  });

  it('denies an unverified sender the nickname of the fingerprint that it claims', () => {
    const state = createReceiveState({ trust: { level: 'unverified', hasConflict: true } });

    const [alert] = getNewAlerts(RECEIVING_STATE, { ...state, knownDevices });

    expect(alert.title).toBe('Unverified device “Studio MacBook” wants to send 216 files');
  });

  it.each([
    ['networkLost', 1],
    ['listenFailed', 1],
    ['user', 0],
  ])('answers the stop reason %s with %i alerts', (stopReason, alertCount) => {
    const state = { ...SAMPLE_STATE, receiver: { status: 'off', stopReason } };

    expect(getNewAlerts(RECEIVING_STATE, state)).toHaveLength(alertCount);
  });
});
