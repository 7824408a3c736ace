import { FILE_SELECT_STATES } from '@sidehop/dev/gallery/states/fileSelect';
import { advanceTime, renderApp } from '@sidehop/test/ui/renderApp';
import { createKeyboard, pressAndroidBackButton } from '@sidehop/test/ui/systemEvents';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo, Platform } from 'react-native';

const { subscribeToKeys, pressKey } = createKeyboard();

function renderSheets(stateName, services?) {
  return renderApp({
    ...FILE_SELECT_STATES[stateName],
    services: { subscribeToKeys, ...services },
  });
}

it('hides the screen and the sheets behind it from screen readers', async () => {
  await renderSheets('trust-new');

  expect(screen.getAllByRole('button').map((button) => button.props.accessibilityLabel)).toEqual([
    'Trust',
    'Cancel',
  ]);
  expect(screen.queryByRole('tab')).toBeNull();
});

it('announces its label', async () => {
  await renderSheets('trust-new');

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith('Trust Office PC?');
});

it('closes only the topmost sheet on Escape', async () => {
  await renderSheets('trust-new');

  await pressKey('Escape');

  expect(screen.getByLabelText('Send to Office PC')).toBeOnTheScreen();
});

it('closes on Android’s back button and on VoiceOver’s escape gesture', async () => {
  await renderSheets('trust-new');

  if (Platform.OS === 'android') await pressAndroidBackButton();
  else fireEvent(screen.getByLabelText('Trust Office PC?'), 'accessibilityEscape');

  expect(screen.getByLabelText('Send to Office PC')).toBeOnTheScreen();
});

it.each([
  { distance: 40, velocity: 100, isOpen: true },
  { distance: 200, velocity: 0, isOpen: false },
  { distance: 40, velocity: 1500, isOpen: false },
])(
  'is open: $isOpen, after a drag of $distance points at velocity $velocity',
  async ({ distance, velocity, isOpen }) => {
    const SheetDragArea = jest.fn(({ children }) => children);
    await renderSheets('file-select-empty', { SheetDragArea });

    await act(async () => SheetDragArea.mock.lastCall[0].onDragEnd(distance, velocity));

    expect(screen.queryByLabelText('Send to Studio MacBook') !== null).toBe(isOpen);
  },
);

it('leaves the tree after its exit animation', async () => {
  await renderSheets('file-select-empty');
  await pressKey('Escape');

  await advanceTime(300);

  expect(
    screen.queryByLabelText('Send to Studio MacBook', { includeHiddenElements: true }),
  ).toBeNull();
});

it('runs its main action on Enter', async () => {
  const { engine } = await renderSheets('file-select');

  await pressKey('Enter');

  expect(engine.sendFiles).toHaveBeenCalledTimes(1);
});

it('ignores Enter while a confirmation is open', async () => {
  const { engine } = await renderSheets('file-select-discard');

  await pressKey('Enter');

  expect(engine.clearSelection).not.toHaveBeenCalled();
  expect(engine.sendFiles).not.toHaveBeenCalled();
});
