import { rejectWith } from '@sidehop/dev/gallery/engine/scriptedEngine';
import { createPermissions } from '@sidehop/dev/gallery/platformServices';
import { STUDIO_MACBOOK } from '@sidehop/dev/gallery/samples/devices';
import { createSelectionEntry } from '@sidehop/dev/gallery/samples/selection';
import { createFileSelectState, FILE_SELECT_STATES } from '@sidehop/dev/gallery/states/fileSelect';
import { press } from '@sidehop/dev/gallery/steps';
import { performSteps, renderApp } from '@sidehop/test/ui/renderApp';
import { act, screen } from '@testing-library/react-native';

const sources = [{ uri: 'content://picked/1', kind: 'file', name: 'IMG_0001.heic' }];

it.each([
  ['Files', 'pickFiles', sources],
  ['Folder', 'pickDirectories', sources],
  ['Photos', 'pickPhotos', { sources, failedCount: 0 }],
])('adds what the %s picker returns', async (tileTitle, pickerName, result) => {
  const services = { [pickerName]: async () => result };
  const { engine } = await renderApp({ ...FILE_SELECT_STATES['file-select-empty'], services });

  await performSteps(press('button', new RegExp(`^${tileTitle},`)));

  expect(engine.addSources).toHaveBeenCalledWith(sources);
});

it('lists the items with their sizes and the total', async () => {
  await renderApp(FILE_SELECT_STATES['file-select']);

  for (const expected of ['3 items', '2.3 GB', 'Lisbon trip', '214 files · 1.1 GB', '842 KB']) {
    expect(screen.getByText(expected)).toBeOnTheScreen();
  }
});

it('removes an item', async () => {
  const { engine } = await renderApp(FILE_SELECT_STATES['file-select']);

  await performSteps(press('button', 'Remove Itinerary.pdf'));

  expect(engine.removeSelectionEntry).toHaveBeenCalledWith('Itinerary.pdf');
});

it.each([
  ['file-select-empty', /^Choose what to send/],
  ['file-select-measuring', 'Measuring…'],
  ['file-select-over-limit', 'Too many files for one transfer'],
  ['file-select-preparing-photos', '1,240 of 2,000'],
])('disables Send and shows why in %s', async (stateName, reason) => {
  await renderApp(FILE_SELECT_STATES[stateName]);

  expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled();
  expect(screen.getByText(reason)).toBeOnTheScreen();
});

it('can send an empty directory alone', async () => {
  await renderApp(
    createFileSelectState([createSelectionEntry('logs', 0, { kind: 'directory', fileCount: 0 })]),
  );

  expect(screen.getByRole('button', { name: 'Send 1 folder' })).toBeEnabled();
});

it('says what will be left out', async () => {
  await renderApp(FILE_SELECT_STATES['file-select-left-out']);

  expect(screen.getByText(/^4 links or special files are left out/)).toBeOnTheScreen();
  expect(screen.getByText('Couldn’t be read, so it won’t be sent')).toBeOnTheScreen();
});

it('sends to a trusted device without confirming trust', async () => {
  const { engine } = await renderApp(FILE_SELECT_STATES['file-select']);

  await performSteps(press('button', 'Send 216 files'));

  expect(engine.sendFiles).toHaveBeenCalledWith(expect.objectContaining(STUDIO_MACBOOK), false);
});

it('keeps the selection when sending cannot start', async () => {
  const commands = () => ({ sendFiles: rejectWith('busy') });
  await renderApp({ ...FILE_SELECT_STATES['file-select'], commands });

  await performSteps(press('button', 'Send 216 files'));

  expect(screen.getByRole('alert')).toHaveTextContent(/^Another transfer is running/);
  expect(screen.getByRole('button', { name: 'Send 216 files' })).toBeEnabled();
});

it('clears the selection on closing only after a confirmation', async () => {
  const { engine } = await renderApp(FILE_SELECT_STATES['file-select-discard']);
  expect(engine.clearSelection).not.toHaveBeenCalled();

  await performSteps(press('button', 'Discard'));

  expect(engine.clearSelection).toHaveBeenCalledTimes(1);
});

describe.each([
  ['Files', 'pickFiles'],
  ['Folder', 'pickDirectories'],
])('a %s pick that needs the photos permission', (tileTitle, pickerName) => {
  async function pickWithPermission(status) {
    const services = {
      [pickerName]: async () => sources,
      needsPhotoPermission: async () => true,
      permissions: { ...createPermissions('granted'), requestPermission: async () => status },
    };
    const { engine } = await renderApp({ ...FILE_SELECT_STATES['file-select-empty'], services });
    await performSteps(press('button', new RegExp(`^${tileTitle},`)));
    return engine;
  }

  it('is added once the permission is granted', async () => {
    const engine = await pickWithPermission('granted');

    expect(engine.addSources).toHaveBeenCalledWith(sources);
  });

  it('is left out after a denial, which is explained', async () => {
    const engine = await pickWithPermission('denied');

    expect(engine.addSources).not.toHaveBeenCalled();
    expect(screen.getByRole('button', { name: 'Open Settings' })).toBeOnTheScreen();
  });
});

describe('Photos', () => {
  it('explains a denied permission and opens no picker', async () => {
    const { services } = await renderApp(FILE_SELECT_STATES['file-select-photos-denied']);

    expect(screen.getByRole('button', { name: 'Open Settings' })).toBeOnTheScreen();
    expect(services.pickPhotos).not.toHaveBeenCalled();
  });

  it('explains that this device has no room for the copies', async () => {
    await renderApp(FILE_SELECT_STATES['file-select-photos-no-storage']);

    expect(screen.getByText(/free up space on this device/)).toBeOnTheScreen();
  });

  it('counts the photos whose originals were unavailable', async () => {
    const services = { pickPhotos: async () => ({ sources, failedCount: 2 }) };
    await renderApp({ ...FILE_SELECT_STATES['file-select-preparing-photos'], services });

    expect(screen.getByText(/^2 photos were left out/)).toBeOnTheScreen();
  });

  it('releases photos that become ready after File Select was closed', async () => {
    let resolvePicker;
    const services = { pickPhotos: () => new Promise((resolve) => (resolvePicker = resolve)) };
    const { engine } = await renderApp({
      ...FILE_SELECT_STATES['file-select-preparing-photos'],
      services,
    });
    await performSteps(press('button', 'Close'));

    await act(async () => resolvePicker({ sources, failedCount: 0 }));

    expect(engine.addSources).toHaveBeenCalledWith(sources);
    expect(engine.clearSelection).toHaveBeenCalledTimes(1);
  });
});
