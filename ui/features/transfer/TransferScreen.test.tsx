import { useNavigation } from '@react-navigation/native';
import { createKnownDevice, STUDIO_MACBOOK } from '@sidehop/dev/gallery/samples/devices';
import { createIncomingTransfer } from '@sidehop/dev/gallery/samples/transfers';
import { SCANNING_STATE } from '@sidehop/dev/gallery/states/send';
import { TRANSFER_STATES } from '@sidehop/dev/gallery/states/transfer';
import { press } from '@sidehop/dev/gallery/steps';
import { performSteps, renderApp, updateState } from '@sidehop/test/ui/renderApp';
import { pressAndroidBackButton } from '@sidehop/test/ui/systemEvents';
import { act, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { JsStackNavigator } from '../../platform/JsStackNavigator';

const SENDING = TRANSFER_STATES['transfer-sending'];
const RECEIVING = TRANSFER_STATES['transfer-receiving'];

const getHeading = (name) => screen.getByRole('heading', { name });
const getProgressBar = (name) => screen.getByRole('progressbar', { name });

function updateOutgoingTransfer(engine, changes) {
  return updateState(engine, {
    outgoingTransfer: { ...engine.getState().outgoingTransfer, ...changes },
  });
}

describe('waiting', () => {
  it('shows how long the receiver has to answer', async () => {
    await renderApp(TRANSFER_STATES['transfer-waiting']);

    expect(getHeading('Waiting for Studio MacBook')).toBeOnTheScreen();
    expect(screen.getByRole('timer')).toHaveTextContent('1:52 left');
  });

  it.each(['Cancel', 'Close'])('withdraws the request on %s', async (label) => {
    const { engine } = await renderApp(TRANSFER_STATES['transfer-waiting']);

    await performSteps(press('button', label));

    expect(engine.cancelTransfer).toHaveBeenCalledWith('outgoing-transfer');
  });
});

describe('progress', () => {
  it.each([
    ['Sending to Studio MacBook', SENDING],
    ['Receiving from Studio MacBook', RECEIVING],
  ])('shows the bars, the speed and the time remaining under "%s"', async (title, state) => {
    await renderApp(state);

    expect(getHeading(title)).toBeOnTheScreen();
    expect(getProgressBar('Overall progress')).toHaveAccessibilityValue({ now: 64 });
    expect(getProgressBar('Harbour timelapse.mov')).toHaveAccessibilityValue({ now: 82 });
    expect(screen.getByLabelText('Speed: 86.4 MB/s')).toBeOnTheScreen();
    expect(screen.getByLabelText('Remaining: 10 s')).toBeOnTheScreen();
  });

  it('advances by file when every file is empty', async () => {
    const { engine } = await renderApp(SENDING);

    await updateOutgoingTransfer(engine, {
      totalBytes: 0,
      sentBytes: 0,
      fileCount: 4,
      doneCount: 1,
    });

    expect(screen.getByText('25%')).toBeOnTheScreen();
  });

  it('keeps the active file near the top of the list', async () => {
    const { engine } = await renderApp(SENDING);

    await updateOutgoingTransfer(engine, { doneCount: 100, rowRevision: 1 });

    expect(screen.getByText(SENDING.transferRows.progress[100].name)).toBeOnTheScreen();
  });

  it('lists the earlier files on request', async () => {
    const { engine } = await renderApp(SENDING);
    await updateOutgoingTransfer(engine, { doneCount: 100, rowRevision: 1 });

    await performSteps(press('button', 'Show finished'));

    expect(screen.getByText(SENDING.transferRows.progress[0].name)).toBeOnTheScreen();
  });

  it('never gives an unverified sender the nickname of a saved device', async () => {
    const trust = { level: 'unverified', hasConflict: true };
    const knownDevices = [createKnownDevice(STUDIO_MACBOOK, { nickname: 'Attic' })];
    await renderApp({
      state: { knownDevices, incomingTransfer: { ...RECEIVING.state.incomingTransfer, trust } },
    });

    expect(getHeading('Receiving from Studio MacBook')).toBeOnTheScreen();
  });
});

describe('leaving a running transfer', () => {
  it('cancels only after a confirmation', async () => {
    const { engine } = await renderApp(TRANSFER_STATES['transfer-cancel-confirmation']);
    expect(engine.cancelTransfer).not.toHaveBeenCalled();

    await performSteps(press('button', 'Cancel transfer'));

    expect(screen.getByText('You cancelled the transfer.')).toBeOnTheScreen();
  });

  it('asks first on Android’s back button and on the iOS back swipe', async () => {
    let navigation;
    function StackNavigator(props) {
      navigation = useNavigation();
      return <JsStackNavigator {...props} />;
    }
    await renderApp({ ...SENDING, services: { StackNavigator } });

    if (Platform.OS === 'android') await pressAndroidBackButton();
    else await act(async () => navigation.goBack());
    await performSteps(press('button', 'Keep going'));

    expect(getHeading('Sending to Studio MacBook')).toBeOnTheScreen();
  });

  it('drops the question when the transfer ends meanwhile', async () => {
    const { engine } = await renderApp(TRANSFER_STATES['transfer-cancel-confirmation']);

    await updateOutgoingTransfer(engine, { status: 'completed' });

    expect(getHeading('216 files sent')).toBeOnTheScreen();
  });

  it('leads back to a hidden transfer from its pill', async () => {
    const { engine } = await renderApp(TRANSFER_STATES['transfer-hidden']);
    await updateOutgoingTransfer(engine, { status: 'completed' });

    await performSteps(press('button', 'Show transfer: 216 files sent'));

    expect(getHeading('216 files sent')).toBeOnTheScreen();
  });
});

describe('both directions at once', () => {
  it('shows an incoming request over a running send', async () => {
    const { engine } = await renderApp(SENDING);

    await updateState(engine, { incomingTransfer: createIncomingTransfer() });

    expect(screen.getByRole('button', { name: 'Accept' })).toBeOnTheScreen();
  });

  it('switches between the two transfers', async () => {
    await renderApp(TRANSFER_STATES['transfer-both-directions']);

    await performSteps(press('button', /^Show transfer: Receiving from Office PC/));

    expect(getHeading('Receiving from Office PC')).toBeOnTheScreen();
  });

  it('lets the user start a send while receiving', async () => {
    await renderApp({ state: { ...SCANNING_STATE, ...RECEIVING.state } });

    await performSteps(press('button', 'Hide transfer'), press('button', /^Office PC,/));

    expect(screen.getByLabelText('Send to Office PC')).toBeOnTheScreen();
  });

  it('returns to a running send instead of starting a second', async () => {
    await renderApp(TRANSFER_STATES['transfer-hidden']);

    await performSteps(press('button', /^Office PC,/));

    expect(getHeading('Sending to Studio MacBook')).toBeOnTheScreen();
  });
});
