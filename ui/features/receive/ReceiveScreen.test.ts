import { rejectWith } from '@sidehop/dev/gallery/engine/scriptedEngine';
import { createPermissions } from '@sidehop/dev/gallery/platformServices';
import { RECEIVE_STATES } from '@sidehop/dev/gallery/states/receive';
import { openTab, press } from '@sidehop/dev/gallery/steps';
import { performSteps, renderApp, updateState } from '@sidehop/test/ui/renderApp';
import { screen } from '@testing-library/react-native';

const TOGGLE_RECEIVING = press('switch', 'Ready to receive');
const getSwitch = () => screen.getByRole('switch', { name: 'Ready to receive' });

test('shows the name, IP address, fingerprint and free space of this device', async () => {
  await renderApp(RECEIVE_STATES['receive-on']);

  expect(screen.getByText('Pixel 9')).toBeOnTheScreen();
  expect(screen.getByText('192.168.1.31')).toBeOnTheScreen();
  expect(screen.getByLabelText(/^Fingerprint C7D2 0E94( \w{4}){14}$/)).toBeOnTheScreen();
  expect(
    screen.getByRole('button', { name: 'Saving to Download/Sidehop, 84.2 GB free' }),
  ).toBeOnTheScreen();
});

test('shows the port when it is not the default', async () => {
  await renderApp(RECEIVE_STATES['receive-other-port']);

  expect(screen.getByText('192.168.100.204:48621')).toBeOnTheScreen();
});

test('the switch turns receive mode on', async () => {
  const { engine } = await renderApp(RECEIVE_STATES['receive-off']);

  await performSteps(TOGGLE_RECEIVING);

  expect(engine.startReceiving).toHaveBeenCalledTimes(1);
  expect(getSwitch()).toBeChecked();
});

test('the switch turns receive mode off', async () => {
  const { engine } = await renderApp(RECEIVE_STATES['receive-on']);

  await performSteps(TOGGLE_RECEIVING);

  expect(engine.stopReceiving).toHaveBeenCalledTimes(1);
  expect(getSwitch()).not.toBeChecked();
});

test.each([
  ['Stop receiving', 1],
  ['Keep receiving', 0],
])('during a transfer, the switch asks first, and "%s" stops %d times', async (answer, count) => {
  const { engine } = await renderApp(RECEIVE_STATES['receive-stop-confirmation']);

  await performSteps(press('button', answer));

  expect(engine.stopReceiving).toHaveBeenCalledTimes(count);
});

test.each([
  ['undetermined', [['notifications']]],
  ['granted', []],
])('receiving starts without waiting when notifications are %s', async (status, expectedCalls) => {
  const permissions = createPermissions(status);
  await renderApp({ ...RECEIVE_STATES['receive-off'], services: { permissions } });
  permissions.requestPermission = jest.fn(() => new Promise(() => {}));

  await performSteps(TOGGLE_RECEIVING);

  expect(permissions.requestPermission.mock.calls).toEqual(expectedCalls);
  expect(screen.getByText('Visible on this network')).toBeOnTheScreen();
});

test.each([
  ['receive-network-lost', 'You left the network'],
  ['receive-no-network', 'Connect to Wi-Fi or a LAN'],
  ['receive-listen-failed', 'Receiving couldn’t start'],
  ['receive-directory-unavailable', 'The download folder isn’t available'],
])('%s shows "%s" with the switch off', async (stateName, title) => {
  await renderApp(RECEIVE_STATES[stateName]);

  expect(screen.getByText(title)).toBeOnTheScreen();
  expect(getSwitch()).not.toBeChecked();
});

test('a lost network is reported on another tab too', async () => {
  const { engine } = await renderApp(RECEIVE_STATES['receive-on']);
  await performSteps(openTab('Settings'));

  await updateState(engine, RECEIVE_STATES['receive-network-lost'].state);

  expect(screen.getByText(/receiving has stopped/)).toBeOnTheScreen();
});

test('Retry reads the network again', async () => {
  const { engine } = await renderApp(RECEIVE_STATES['receive-no-network']);
  engine.refreshNetwork.mockClear();

  await performSteps(press('button', 'Retry'));

  expect(engine.refreshNetwork).toHaveBeenCalledTimes(1);
});

describe('with an unavailable download directory', () => {
  const galleryState = {
    ...RECEIVE_STATES['receive-directory-unavailable'],
    services: { pickDownloadDirectory: async () => 'content://tree/card' },
  };

  test('the banner saves another directory', async () => {
    const { engine } = await renderApp(galleryState);

    await performSteps(press('button', 'Choose another folder'));

    expect(engine.setDownloadDir).toHaveBeenCalledWith('content://tree/card');
  });

  test('the banner says so when the other directory cannot be used either', async () => {
    const commands = () => ({ setDownloadDir: rejectWith('download_directory_unavailable') });
    await renderApp({ ...galleryState, commands });

    await performSteps(press('button', 'Choose another folder'));

    expect(screen.getByText('That folder can’t be used')).toBeOnTheScreen();
  });
});

test('a denied local network permission links to the system settings', async () => {
  const permissions = createPermissions('denied');
  jest.spyOn(permissions, 'openSystemSettings');
  await renderApp({ ...RECEIVE_STATES['receive-off'], services: { permissions } });

  await performSteps(press('button', 'Open Settings'));

  expect(permissions.openSystemSettings).toHaveBeenCalledTimes(1);
});
