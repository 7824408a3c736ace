import { rejectWith } from '@sidehop/dev/gallery/engine/scriptedEngine';
import { RECEIVED_FILES, SAMPLE_LINK } from '@sidehop/dev/gallery/samples/receivedFiles';
import { RECEIVED_FILES_STATES as STATES } from '@sidehop/dev/gallery/states/receivedFiles';
import { longPress, press } from '@sidehop/dev/gallery/steps';
import { advanceTime, performSteps, renderApp } from '@sidehop/test/ui/renderApp';
import { createKeyboard } from '@sidehop/test/ui/systemEvents';
import { fireEvent, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';

const [NEWEST_PHOTO, OLDER_PHOTO] = RECEIVED_FILES;

function getListedNames() {
  const rows = screen.queryAllByRole('button', { name: /\.\w+, / });
  return rows.map((row) => row.props.accessibilityLabel.split(', ')[0]);
}

function getMenuTitles() {
  return screen.getAllByRole('menuitem').map((item) => item.props.accessibilityLabel);
}

function createSelectAllSteps(rowName) {
  return [longPress('button', rowName), press('menuitem', 'Select'), press('button', 'Select all')];
}

describe('the list', () => {
  test('keeps the newest file first, under a heading for each day', async () => {
    await renderApp(STATES['received-files']);

    expect(getListedNames()).toEqual(RECEIVED_FILES.map((file) => file.name));
    expect(screen.getAllByRole('heading', { name: /^(Today|Yesterday)$/ })).toHaveLength(2);
  });

  test('shows the size, sender and time of a file', async () => {
    await renderApp(STATES['received-files']);

    expect(screen.getByText('38 MB · Office PC · 17:02')).toBeOnTheScreen();
  });

  test.each([
    ['Images', ['IMG_2254.heic', 'IMG_2253.heic']],
    ['Videos', ['Harbour timelapse.mov']],
    ['Audio', ['Rehearsal take 3.m4a']],
    ['Documents', ['Itinerary (1).pdf']],
    ['Archives', ['Tax papers 2026.zip']],
    ['Other', ['Kitchen.skp']],
  ])('the %s chip lists only %j', async (chipName, expectedNames) => {
    await renderApp(STATES['received-files']);

    await performSteps(press('radio', chipName));

    expect(getListedNames()).toEqual(expectedNames);
  });

  test('search lists the matching files', async () => {
    await renderApp(STATES['received-files-search']);

    expect(getListedNames()).toEqual(['Tax papers 2026.zip', 'Kitchen.skp']);
  });

  test.each([
    ['received-files-search', 'Close search'],
    ['received-files-no-matches', 'Show all files'],
    ['received-files-empty-filter', 'Show all files'],
  ])('in %s, "%s" lists everything again', async (stateName, buttonName) => {
    await renderApp(STATES[stateName]);

    await performSteps(press('button', buttonName));

    expect(getListedNames()).toHaveLength(STATES[stateName].receivedFiles.length);
  });

  test('an empty list says "Nothing received yet" and leads to receive mode', async () => {
    await renderApp(STATES['received-files-empty']);
    expect(screen.getByText('Nothing received yet')).toBeOnTheScreen();

    await performSteps(press('button', 'Get ready to receive'));

    expect(screen.getByRole('switch', { name: 'Ready to receive' })).toBeChecked();
  });

  test('renders and checks on disk only the first rows of 10,000', async () => {
    const { engine } = await renderApp(STATES['received-files-many']);

    expect(getListedNames()[0]).toBe('IMG_12000.heic');
    expect(engine.findMissingFiles.mock.calls.flat(2).length).toBeLessThan(40);
  });
});

describe('a file', () => {
  test('opens on a press', async () => {
    const { services } = await renderApp(STATES['received-files']);

    await performSteps(press('button', /^IMG_2254/));

    expect(services.openFile).toHaveBeenCalledWith(NEWEST_PHOTO);
  });

  test('can be shared when no app opens it', async () => {
    const { services } = await renderApp(STATES['received-files-no-app']);

    await performSteps(press('button', 'Share'));

    expect(services.shareFiles).toHaveBeenCalledWith([RECEIVED_FILES[2]]);
  });

  test('has a menu on a long press, and does not open', async () => {
    const { services } = await renderApp(STATES['received-files-menu']);

    expect(getMenuTitles()).toEqual(['Share', 'Select', 'Remove from list', 'Delete']);
    expect(services.openFile).not.toHaveBeenCalled();
  });

  test('offers "Show in folder" where the platform has it', async () => {
    const revealFile = jest.fn(async () => {});
    await renderApp({ ...STATES['received-files-menu'], services: { revealFile } });

    await performSteps(press('menuitem', 'Show in folder'));

    expect(revealFile).toHaveBeenCalledWith(OLDER_PHOTO);
  });

  test('offers its menu to screen readers as actions', async () => {
    const { services } = await renderApp(STATES['received-files']);
    const row = screen.getByRole('button', { name: /^IMG_2254/ });
    const { name } = row.props.accessibilityActions.find(({ label }) => label === 'Share');

    fireEvent(row, 'accessibilityAction', { nativeEvent: { actionName: name } });
    await advanceTime(0);

    expect(services.shareFiles).toHaveBeenCalledWith([NEWEST_PHOTO]);
  });

  test('"Remove from list" removes its row and keeps it on disk', async () => {
    const { engine } = await renderApp(STATES['received-files-menu']);

    await performSteps(press('menuitem', 'Remove from list'));

    expect(getListedNames()).not.toContain(OLDER_PHOTO.name);
    expect(engine.removeReceivedFiles).toHaveBeenCalledWith([OLDER_PHOTO.id]);
    expect(engine.deleteReceivedFiles).not.toHaveBeenCalled();
  });

  test.each([
    ['Delete', [OLDER_PHOTO.id]],
    ['Cancel', []],
  ])('answering the Delete question with %s deletes %j', async (answer, expectedIds) => {
    const { engine } = await renderApp(STATES['received-files-delete']);

    await performSteps(press('button', answer));

    expect(engine.deleteReceivedFiles.mock.calls.flat(2)).toEqual(expectedIds);
  });

  test('stays listed with an error when it cannot be deleted', async () => {
    const commands = () => ({ deleteReceivedFiles: rejectWith('delete_failed') });
    await renderApp({ ...STATES['received-files-delete'], commands });

    await performSteps(press('button', 'Delete'));

    expect(screen.getByText('Couldn’t delete the file')).toBeOnTheScreen();
    expect(getListedNames()).toContain(OLDER_PHOTO.name);
  });

  test('that is missing says so, and offers "Remove from list" in place of opening', async () => {
    const { engine, services } = await renderApp(STATES['received-files-missing']);

    await performSteps(press('button', /Moved or deleted/), press('button', 'Remove from list'));

    expect(engine.removeReceivedFiles).toHaveBeenCalledWith(['Itinerary (1).pdf']);
    expect(services.openFile).not.toHaveBeenCalled();
  });
});

describe('a selection', () => {
  test('is shared together', async () => {
    const { services } = await renderApp(STATES['received-files-selection']);

    await performSteps(press('button', 'Share'));

    expect(services.shareFiles).toHaveBeenCalledWith([OLDER_PHOTO, NEWEST_PHOTO]);
  });

  test.each([
    ['removeReceivedFiles', ['Remove from list']],
    ['deleteReceivedFiles', ['Delete', 'Delete']],
  ])('goes to %s after pressing %j, and then ends', async (commandName, buttonNames) => {
    const { engine } = await renderApp(STATES['received-files-selection']);

    await performSteps(...buttonNames.map((name) => press('button', name)));

    expect(engine[commandName].mock.calls).toEqual([[[OLDER_PHOTO.id, NEWEST_PHOTO.id]]]);
    expect(screen.getByRole('tab', { name: 'Settings' })).toBeOnTheScreen();
  });

  test('Select all takes only the files that the filter lists', async () => {
    const { services } = await renderApp(STATES['received-files-filter']);

    await performSteps(...createSelectAllSteps(/^IMG_2253/), press('button', 'Share'));

    expect(services.shareFiles).toHaveBeenCalledWith([NEWEST_PHOTO, OLDER_PHOTO]);
  });

  test('Select all includes the rows that are not loaded', async () => {
    await renderApp(STATES['received-files-many']);

    await performSteps(...createSelectAllSteps(/^IMG_12000/));

    expect(screen.getByRole('heading', { name: '10,000 selected' })).toBeOnTheScreen();
  });

  test('that is too large to share states the limit', async () => {
    const { services } = await renderApp(STATES['received-files-many']);

    await performSteps(...createSelectAllSteps(/^IMG_12000/), press('button', 'Share'));

    expect(screen.getByText('You can share up to 500 files at a time')).toBeOnTheScreen();
    expect(services.shareFiles).not.toHaveBeenCalled();
  });

  test('ends on Escape, which leaves the search open', async () => {
    const { subscribeToKeys, pressKey } = createKeyboard();
    await renderApp({ ...STATES['received-files-search'], services: { subscribeToKeys } });
    await performSteps(...createSelectAllSteps(/^Kitchen/));

    await pressKey('Escape');

    expect(getListedNames()).toEqual(['Tax papers 2026.zip', 'Kitchen.skp']);
  });

  test('ends when a filter could hide a selected file', async () => {
    await renderApp(STATES['received-files-selection']);

    await performSteps(press('radio', 'Videos'));
    await performSteps(longPress('button', /^Harbour/), press('menuitem', 'Select'));

    expect(screen.getByRole('heading', { name: '1 selected' })).toBeOnTheScreen();
  });
});

describe('a received text', () => {
  test('Copy writes it to the clipboard', async () => {
    const { services } = await renderApp(STATES['received-text']);

    await performSteps(press('button', 'Copy'));

    expect(services.writeClipboard).toHaveBeenCalledWith(SAMPLE_LINK);
  });

  test('Open hands a web link to the system', async () => {
    const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
    await renderApp(STATES['received-text']);

    await performSteps(press('button', 'Open'));

    expect(openUrl.mock.calls).toEqual([[SAMPLE_LINK]]);
  });

  test('markup stays plain text, without Open', async () => {
    const content = '<a href="https://example.com">Lisbon</a>';
    const commands = () => ({ readReceivedText: () => content });
    await renderApp({ ...STATES['received-text'], commands });

    expect(screen.getByText(content)).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Open' })).toBeNull();
  });
});
