import { rejectWith } from '@sidehop/dev/gallery/engine/scriptedEngine';
import { createKnownDevice, STUDIO_MACBOOK } from '@sidehop/dev/gallery/samples/devices';
import { getRelativeTime } from '@sidehop/dev/gallery/samples/time';
import {
  createIncomingTransfer,
  createOutgoingTransfer,
} from '@sidehop/dev/gallery/samples/transfers';
import {
  createRequestState,
  INCOMING_REQUEST_STATES as STATES,
} from '@sidehop/dev/gallery/states/incomingRequest';
import { openTab, press, typeText } from '@sidehop/dev/gallery/steps';
import { advanceTime, performSteps, renderApp, updateState } from '@sidehop/test/ui/renderApp';
import { act, screen } from '@testing-library/react-native';
import { AppState } from 'react-native';

const TRANSFER_ID = createIncomingTransfer().id;
const PIN_LABEL = 'PIN 4 8 2 9 0 7';
const queryAcceptButton = () => screen.queryByRole('button', { name: 'Accept' });

describe('Trust', () => {
  test.each([
    [{ level: 'new' }, 'Trust'],
    [{ level: 'untrusted' }, 'Trust'],
    [{ level: 'changed', previousDevice: createKnownDevice(STUDIO_MACBOOK) }, 'Trust new identity'],
  ])('comes before the request of a sender whose trust is case %#', async (trust, buttonName) => {
    await renderApp(createRequestState({ trust }));
    expect(queryAcceptButton()).toBeNull();

    await performSteps(press('button', buttonName));

    expect(queryAcceptButton()).toBeOnTheScreen();
  });

  test('Cancel declines the request and trusts nobody', async () => {
    const { engine } = await renderApp(STATES['request-trust-new']);

    await performSteps(press('button', 'Cancel'));

    expect(engine.declineRequest).toHaveBeenCalledWith(TRANSFER_ID);
    expect(engine.trustSender).not.toHaveBeenCalled();
  });
});

describe('Incoming Request', () => {
  test.each(['Send', 'Received Files', 'Settings'])('appears over %s', async (tabName) => {
    const { engine } = await renderApp({ steps: [openTab(tabName)] });

    await updateState(engine, { incomingTransfer: createIncomingTransfer() });

    expect(queryAcceptButton()).toBeOnTheScreen();
  });

  test('shows the sender, the totals and each file with its directory', async () => {
    await renderApp(STATES.request);

    for (const content of ['Studio MacBook', /^macOS/, 'Trusted', '216 files', '2.3 GB']) {
      expect(screen.getByText(content)).toBeOnTheScreen();
    }
    expect(screen.getByLabelText(/^Fingerprint 9F3A 61C2/)).toBeOnTheScreen();
    expect(
      screen.getByRole('checkbox', { name: 'IMG_2041.heic, Lisbon trip, 4.4 MB' }),
    ).toBeChecked();
  });

  test('counts down to the automatic decline', async () => {
    await renderApp({ state: { incomingTransfer: createIncomingTransfer() } });

    await advanceTime(2000);

    expect(screen.getByRole('timer')).toHaveTextContent('Declines automatically in 1:50');
  });

  test('Decline closes the sheet without another message', async () => {
    const { engine } = await renderApp(STATES.request);

    await performSteps(press('button', 'Decline'));

    expect(engine.declineRequest).toHaveBeenCalledWith(TRANSFER_ID);
    expect(engine.getState().incomingTransfer).toBeNull();
  });

  test('an unverified sender gets neither the badge nor the nickname of the device it claims to be', async () => {
    const knownDevices = [createKnownDevice(STUDIO_MACBOOK, { nickname: 'My laptop' })];
    await renderApp({ ...STATES['request-conflict'], state: { knownDevices } });

    expect(screen.getByText('Unverified')).toBeOnTheScreen();
    expect(screen.getByText('This may not be your saved device')).toBeOnTheScreen();
    expect(screen.queryByText(/^(Trusted|My laptop)$/)).toBeNull();
  });

  test.each([
    [3e9, 2e9, 1],
    [2e9, 2e9, 0],
    [3e9, null, 0],
  ])(
    '%d bytes offered to %p free gives %d storage warnings',
    async (totalBytes, freeBytes, count) => {
      const downloadDirectory = { status: 'available', label: 'Sidehop', freeBytes };
      await renderApp({ ...createRequestState({ totalBytes }), state: { downloadDirectory } });

      expect(screen.queryAllByText('Not enough storage')).toHaveLength(count);
    },
  );

  test('the storage warning ends when the user returns from freeing up space', async () => {
    const { engine } = await renderApp(STATES['request-low-storage']);
    const downloadDirectory = { status: 'available', label: 'Sidehop', freeBytes: 100e9 };
    engine.refreshDownloadDirectory.mockImplementation(async () =>
      engine.setState({ downloadDirectory }),
    );
    const [, reportAppState] = AppState.addEventListener.mock.lastCall;

    await act(async () => reportAppState('active'));

    expect(screen.queryByText('Not enough storage')).toBeNull();
  });

  test.each([
    ['Itinerary.pdf', false],
    ['Harbour timelapse.mov', true],
    ['Lisbon trip', true],
  ])('pressing %s sets its selection to %p', async (name, isSelected) => {
    const { engine } = await renderApp(STATES['request-selection']);

    await performSteps(press('checkbox', new RegExp(`^${name},`)));

    expect(engine.setRowSelected).toHaveBeenCalledWith(TRANSFER_ID, name, isSelected);
  });

  test('the total counts only selected files', async () => {
    await renderApp(STATES['request-selection']);

    expect(screen.getByText('216 files offered')).toBeOnTheScreen();
    expect(screen.getByText('214 files selected · 1.1 GB')).toBeOnTheScreen();
  });

  test('offers to skip existing files, and starts with that off', async () => {
    const { engine } = await renderApp(STATES['request-selection']);

    await performSteps(press('switch', 'Skip 38 you already have'));

    expect(engine.setSkipExisting).toHaveBeenCalledWith(TRANSFER_ID, true);
  });

  test('Accept is disabled when nothing is selected', async () => {
    await renderApp(createRequestState({ fileCount: 0, offeredFileCount: 216, totalBytes: 0 }));

    expect(queryAcceptButton()).toBeDisabled();
  });

  test('a failed Accept is reported, and the request stays open', async () => {
    const { engine } = await renderApp(STATES.request);
    engine.acceptRequest.mockImplementation(rejectWith('download_directory_unavailable'));

    await performSteps(press('button', 'Accept'));

    expect(screen.getByText('The download folder isn’t available')).toBeOnTheScreen();
    expect(queryAcceptButton()).toBeEnabled();
  });

  test('renders only the first rows of 10,000', async () => {
    await renderApp(STATES['request-many-files']);

    expect(screen.getAllByRole('checkbox').length).toBeLessThan(40);
  });
});

describe('PIN display', () => {
  test('Accept reveals the PIN with a 5:00 countdown', async () => {
    await renderApp(STATES.request);

    await performSteps(press('button', 'Accept'));

    expect(screen.getByLabelText(PIN_LABEL)).toHaveTextContent('482 907');
    expect(screen.getByRole('timer')).toHaveTextContent('Expires in 5:00');
  });

  test('Cancel ends the transfer without another message', async () => {
    const { engine } = await renderApp(STATES['pin-display']);

    await performSteps(press('button', 'Cancel'));

    expect(engine.cancelTransfer).toHaveBeenCalledWith(TRANSFER_ID);
    expect(engine.getState().incomingTransfer).toBeNull();
  });

  test.each([
    ['pin-display-wrong-attempt', 'Wrong PIN entered. 4 attempts left.'],
    ['pin-display-locked', 'Next try in 0:27'],
  ])('%s keeps the PIN and says "%s"', async (stateName, message) => {
    await renderApp(STATES[stateName]);

    expect(screen.getByText(message)).toBeOnTheScreen();
    expect(screen.getByLabelText(PIN_LABEL)).toBeOnTheScreen();
  });

  test('takes the PIN of an outgoing transfer while it shows its own', async () => {
    const { engine } = await renderApp(STATES['pin-display']);
    await updateState(engine, {
      outgoingTransfer: createOutgoingTransfer({ status: 'awaitingPin' }),
    });

    await performSteps(typeText('PIN', '135790'));

    expect(engine.submitPin.mock.calls).toEqual([['135790']]);
    expect(screen.getByLabelText(PIN_LABEL)).toBeOnTheScreen();
  });

  test('never shows the PIN of one transfer for another', async () => {
    const { engine } = await renderApp(STATES['pin-display']);
    const overrides = { id: 'other', status: 'awaitingPin', pinExpiresAt: getRelativeTime(60) };

    await updateState(engine, { incomingTransfer: createIncomingTransfer(overrides) });

    expect(screen.queryByLabelText(PIN_LABEL)).toBeNull();
    expect(screen.getByText('The PIN can’t be shown again')).toBeOnTheScreen();
  });
});

test.each([
  ['request-missed', 'You missed a request'],
  ['request-cancelled', 'Request cancelled'],
  ['pin-display-expired', 'PIN expired'],
])('%s says "%s" until Done is pressed', async (stateName, title) => {
  const { engine } = await renderApp(STATES[stateName]);
  expect(screen.getByRole('heading', { name: title })).toBeOnTheScreen();

  await performSteps(press('button', 'Done'));

  expect(engine.dismissTransfer.mock.calls).toEqual([[TRANSFER_ID]]);
});
