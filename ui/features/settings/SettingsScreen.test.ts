import { rejectWith } from '@sidehop/dev/gallery/engine/scriptedEngine';
import { PIXEL_9, STUDIO_MACBOOK } from '@sidehop/dev/gallery/samples/devices';
import { SAMPLE_STATE } from '@sidehop/dev/gallery/samples/state';
import { SETTINGS_STATES as STATES } from '@sidehop/dev/gallery/states/settings';
import { press, typeText } from '@sidehop/dev/gallery/steps';
import { performSteps, renderApp } from '@sidehop/test/ui/renderApp';
import { screen } from '@testing-library/react-native';

const SAVE = press('button', 'Save');

describe('the device name', () => {
  test.each([
    ['  Kitchen Pixel ', 'Kitchen Pixel'],
    ['K', 'K'],
    ['🙂'.repeat(32), '🙂'.repeat(32)],
  ])('%j is saved as %j', async (input, expectedName) => {
    await renderApp(STATES['settings-name']);

    await performSteps(typeText('Name', input), SAVE);

    expect(screen.getByRole('button', { name: `${expectedName}, Device name` })).toBeOnTheScreen();
  });

  test.each([
    ['   ', 'Enter a name.'],
    ['a'.repeat(33), 'Use 32 characters or fewer.'],
    ['Pixel\u202e9', 'Use letters, numbers and symbols that show on screen.'],
  ])('%j is refused with "%s"', async (input, expectedMessage) => {
    const { engine } = await renderApp(STATES['settings-name']);

    await performSteps(typeText('Name', input), SAVE);

    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
    expect(engine.setDeviceName).not.toHaveBeenCalled();
  });

  test('a failed save is shown, and keeps the typed name', async () => {
    await renderApp(STATES['settings-name-save-failed']);

    expect(screen.getByText(/^Sidehop couldn’t save its data/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Kitchen Pixel');
    expect(screen.getByRole('button', { name: 'Save' })).toBeEnabled();
  });

  test('closing asks before it discards the typed name', async () => {
    await renderApp(STATES['settings-name-discard']);

    await performSteps(press('button', 'Keep editing'));

    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Kitchen Pixel');
  });
});

describe('the download directory', () => {
  test.each([
    ['content://tree/card', [['content://tree/card']]],
    [null, []],
  ])('a picker result of %p leads to the calls %j', async (pickedUri, expectedCalls) => {
    const services = { pickDownloadDirectory: async () => pickedUri };
    const { engine } = await renderApp({ ...STATES['settings-download-directory'], services });

    await performSteps(press('button', 'Choose another folder'));

    expect(engine.setDownloadDir.mock.calls).toEqual(expectedCalls);
  });

  test('can be reset to the default', async () => {
    const { engine } = await renderApp(STATES['settings-download-directory']);

    await performSteps(press('button', 'Reset to default'));

    expect(engine.setDownloadDir).toHaveBeenCalledWith('');
  });
});

describe('the scan duration', () => {
  test.each([
    [12, 'Shorter', 10],
    [55, 'Longer', 60],
  ])('from %d s, %s stops at %d s', async (scanSeconds, buttonName, expectedSeconds) => {
    const state = { settings: { ...SAMPLE_STATE.settings, scanSeconds } };
    const { engine } = await renderApp({ ...STATES['settings-scan-duration'], state });

    await performSteps(press('button', buttonName));

    expect(engine.setScanSeconds).toHaveBeenCalledWith(expectedSeconds);
    expect(screen.getByRole('button', { name: buttonName })).toBeDisabled();
  });

  test('a failed save is shown, with the duration that still applies', async () => {
    const commands = () => ({ setScanSeconds: rejectWith('persistence_failed') });
    await renderApp({ ...STATES['settings-scan-duration'], commands });

    await performSteps(press('button', 'Longer'));

    expect(screen.getByText('Sidehop couldn’t save its data')).toBeOnTheScreen();
    expect(screen.getByText('25 s')).toBeOnTheScreen();
  });
});

describe('saved devices', () => {
  test('an empty list says so', async () => {
    await renderApp(STATES['settings-no-saved-devices']);

    expect(screen.getByText('No saved devices')).toBeOnTheScreen();
  });

  test.each([
    ['My laptop', 'My laptop'],
    [STUDIO_MACBOOK.name, null],
  ])('renaming one to %j sets the nickname %j', async (input, expectedNickname) => {
    const { engine } = await renderApp(STATES['saved-device-rename']);

    await performSteps(typeText('Name', input), SAVE);

    expect(engine.renameDevice).toHaveBeenCalledWith(STUDIO_MACBOOK.fingerprint, expectedNickname);
  });

  test('Untrust replaces the Trusted badge', async () => {
    await renderApp(STATES['saved-device']);

    await performSteps(press('button', 'Untrust'));

    expect(screen.getByText('Not trusted')).toBeOnTheScreen();
    expect(screen.queryByText('Trusted')).toBeNull();
  });

  test('Forget asks first', async () => {
    const { engine } = await renderApp(STATES['saved-device-forget']);

    await performSteps(press('button', 'Cancel'));

    expect(engine.forgetDevice).not.toHaveBeenCalled();
  });

  test('a forgotten device leaves the list', async () => {
    await renderApp(STATES['saved-device-forget']);

    await performSteps(press('button', 'Forget'));

    expect(screen.getByRole('button', { name: /^Office PC/ })).toBeOnTheScreen();
    expect(screen.queryByText(STUDIO_MACBOOK.name)).toBeNull();
  });
});

describe('the identity', () => {
  test('Copy writes the 64 hex characters of the fingerprint', async () => {
    const { services } = await renderApp(STATES.settings);

    await performSteps(press('button', 'Copy fingerprint'));

    expect(services.writeClipboard).toHaveBeenCalledWith(PIXEL_9.fingerprint);
  });

  test.each([
    ['Regenerate', 1],
    ['Cancel', 0],
  ])('answering %s regenerates it %d times', async (answer, expectedCount) => {
    const { engine } = await renderApp(STATES['settings-regenerate']);

    await performSteps(press('button', answer));

    expect(engine.regenerateIdentity).toHaveBeenCalledTimes(expectedCount);
  });

  test('a refusal during a transfer is explained', async () => {
    const commands = () => ({ regenerateIdentity: rejectWith('busy') });
    await renderApp({ ...STATES['settings-regenerate'], commands });

    await performSteps(press('button', 'Regenerate'));

    expect(screen.getByText('Another transfer is running')).toBeOnTheScreen();
  });
});

test('shows the version', async () => {
  await renderApp({ ...STATES.settings, services: { appVersion: '3.2.1' } });

  expect(screen.getByText('Sidehop 3.2.1')).toBeOnTheScreen();
});
