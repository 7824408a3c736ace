import { createPendingPromise } from '@sidehop/dev/gallery/engine/scriptedEngine';
import { createPermissions } from '@sidehop/dev/gallery/platformServices';
import {
  createDiscoveredDevice,
  createKnownDevice,
  STUDIO_MACBOOK,
} from '@sidehop/dev/gallery/samples/devices';
import { SCANNING_STATE, SEND_STATES } from '@sidehop/dev/gallery/states/send';
import { openTab, press } from '@sidehop/dev/gallery/steps';
import { advanceTime, performSteps, renderApp, updateState } from '@sidehop/test/ui/renderApp';
import { returnToApp } from '@sidehop/test/ui/systemEvents';
import { fireEvent, screen } from '@testing-library/react-native';
import { View } from 'react-native';

const getButton = (name) => screen.getByRole('button', { name });
const getHeading = (name) => screen.getByRole('heading', { name });

describe('scanning', () => {
  // On Android the engine, and its finished scan, can outlive the interface.
  it.each(['idle', 'finished'])('starts one scan at launch from status %s', async (status) => {
    const { engine } = await renderApp({ state: { scan: { status } } });

    expect(engine.startScan).toHaveBeenCalledTimes(1);
  });

  it('counts down the scan time', async () => {
    await renderApp(SEND_STATES['send-scanning']);

    await advanceTime(1000);

    expect(screen.getByText('Looking for devices · 16 s left')).toBeOnTheScreen();
  });

  it('stops the scan when another tab opens', async () => {
    const { engine } = await renderApp({ state: SCANNING_STATE, steps: [openTab('Settings')] });

    expect(engine.stopScan).toHaveBeenCalledTimes(1);
  });

  it('scans again when the user returns to the tab', async () => {
    const { engine } = await renderApp({ state: SCANNING_STATE, steps: [openTab('Settings')] });
    await updateState(engine, { scan: { status: 'finished' } });

    await performSteps(openTab('Send'));

    expect(engine.startScan).toHaveBeenCalledTimes(1);
  });

  it('does not report an interrupted scan as "No devices found"', async () => {
    const { engine } = await renderApp({
      ...SEND_STATES['send-first-scan'],
      commands: () => ({ startScan: createPendingPromise }),
      steps: [openTab('Settings')],
    });
    await updateState(engine, { scan: { status: 'finished' } });

    await performSteps(openTab('Send'));

    expect(screen.queryByText('No devices found')).toBeNull();
  });

  it.each([
    ['1 device found', [createDiscoveredDevice(STUDIO_MACBOOK)]],
    ['No devices found', []],
  ])('ends with "%s" and offers Rescan', async (result, discoveredDevices) => {
    const { engine } = await renderApp({ state: SCANNING_STATE });
    await updateState(engine, { scan: { status: 'finished' }, discoveredDevices });
    expect(screen.getByText(result)).toBeOnTheScreen();

    await performSteps(press('button', 'Rescan'));

    expect(engine.startScan).toHaveBeenCalledTimes(1);
  });
});

describe('nearby devices', () => {
  it('lists each with its platform, address and trust', async () => {
    await renderApp(SEND_STATES['send-scanning']);

    expect(getButton('Studio MacBook, macOS · 192.168.1.24 · Trusted')).toHaveTextContent(
      /Trusted/,
    );
    expect(getButton('Office PC, Windows · 192.168.1.57')).not.toHaveTextContent(/Trusted|HTTP/);
  });

  it('tags one that only the probe found', async () => {
    await renderApp(SEND_STATES['send-http-tag']);

    expect(getButton(/^Office PC/)).toHaveTextContent(/HTTP/);
  });

  it('shows a renamed one under its nickname', async () => {
    const knownDevices = [createKnownDevice(STUDIO_MACBOOK, { nickname: 'Attic' })];
    await renderApp({ state: { ...SCANNING_STATE, knownDevices } });

    expect(getButton(/^Attic, macOS/)).toBeOnTheScreen();
  });

  it('plays a haptic when one is found', async () => {
    const { engine, services } = await renderApp(SEND_STATES['send-first-scan']);

    await updateState(engine, { discoveredDevices: [createDiscoveredDevice(STUDIO_MACBOOK)] });

    expect(services.playHaptic.mock.calls).toEqual([['deviceFound']]);
  });

  it('opens File Select with the files that are dropped on one', async () => {
    const sources = [{ uri: '/notes.txt', kind: 'file', name: 'notes.txt' }];
    const { engine } = await renderApp({ state: SCANNING_STATE, services: { DropTarget: View } });

    fireEvent(getButton(/^Office PC/), 'drop', sources);
    await advanceTime(0);

    expect(engine.addSources).toHaveBeenCalledWith(sources);
    expect(screen.getByLabelText('Send to Office PC')).toBeOnTheScreen();
  });
});

describe('recent devices', () => {
  it('opens File Select at the address where one is found again', async () => {
    const reconnectDevice = () => createDiscoveredDevice({ ...STUDIO_MACBOOK, ip: '192.168.1.99' });
    await renderApp({ ...SEND_STATES['send-reconnecting'], commands: () => ({ reconnectDevice }) });

    expect(screen.getByLabelText('Send to Studio MacBook')).toHaveTextContent(/192\.168\.1\.99/);
  });

  it('cancels a reconnection', async () => {
    const { engine } = await renderApp(SEND_STATES['send-reconnecting']);

    await performSteps(press('button', 'Cancel'));

    expect(engine.cancelReconnection).toHaveBeenCalledTimes(1);
    expect(getHeading('Send')).toBeOnTheScreen();
  });

  it('offers Retry for one that is unreachable', async () => {
    const { engine } = await renderApp(SEND_STATES['send-unreachable']);
    expect(getHeading('Can’t reach Studio MacBook')).toBeOnTheScreen();

    await performSteps(press('button', 'Retry'));

    expect(engine.reconnectDevice).toHaveBeenCalledTimes(2);
  });
});

describe('without a usable network', () => {
  it('asks for Wi-Fi, and checks again on Retry', async () => {
    const { engine } = await renderApp(SEND_STATES['send-no-network']);
    expect(getHeading('Connect to Wi-Fi or a LAN')).toBeOnTheScreen();

    await performSteps(press('button', 'Retry'));

    expect(engine.refreshNetwork).toHaveBeenCalledTimes(1);
  });

  it('scans as soon as a network appears', async () => {
    const { engine } = await renderApp(SEND_STATES['send-no-network']);
    expect(engine.startScan).not.toHaveBeenCalled();

    await updateState(engine, { localIps: ['192.168.1.31'] });

    expect(engine.startScan).toHaveBeenCalledTimes(1);
  });

  it('links a denied permission to the system settings', async () => {
    const openSystemSettings = jest.fn().mockResolvedValue(undefined);
    await renderApp({
      services: { permissions: { ...createPermissions('denied'), openSystemSettings } },
    });

    await performSteps(press('button', 'Open Settings'));

    expect(openSystemSettings).toHaveBeenCalledTimes(1);
  });

  it('scans again when the user returns with the permission granted', async () => {
    const permissions = createPermissions('denied');
    const { engine } = await renderApp({ state: SCANNING_STATE, services: { permissions } });
    await updateState(engine, { scan: { status: 'finished' }, discoveredDevices: [] });
    Object.assign(permissions, createPermissions('granted'));

    await returnToApp();

    expect(screen.queryByText('Allow local network access')).toBeNull();
    expect(engine.startScan).toHaveBeenCalledTimes(1);
  });
});
