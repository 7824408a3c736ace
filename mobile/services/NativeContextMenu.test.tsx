import { fireEvent, render, screen, userEvent } from '@testing-library/react-native';
import { Pressable } from 'react-native';

import { NativeContextMenu } from './NativeContextMenu';

function renderMenu() {
  const handlers = { onOpen: jest.fn(), onShare: jest.fn(), onDelete: jest.fn() };
  const actions = [
    { id: 'share', title: 'Share', isDestructive: false, onSelect: handlers.onShare },
    { id: 'delete', title: 'Delete', isDestructive: true, onSelect: handlers.onDelete },
  ];
  render(
    <NativeContextMenu title="photo.jpg" actions={actions}>
      {(openMenu) => <Pressable role="button" onPress={handlers.onOpen} onLongPress={openMenu} />}
    </NativeContextMenu>,
  );
  return handlers;
}

it('hands the actions to the native menu', () => {
  renderMenu();

  expect(screen.root.props.actions).toEqual([
    { title: 'Share', destructive: false, systemIcon: 'square.and.arrow.up' },
    { title: 'Delete', destructive: true, systemIcon: 'trash' },
  ]);
});

it('runs only the chosen action', () => {
  const { onShare, onDelete } = renderMenu();

  fireEvent(screen.root, 'press', { nativeEvent: { index: 1, name: 'Delete' } });

  expect(onDelete).toHaveBeenCalledTimes(1);
  expect(onShare).not.toHaveBeenCalled();
});

it('does not treat the long press as a tap', async () => {
  jest.useFakeTimers();
  const { onOpen } = renderMenu();

  await userEvent.longPress(screen.getByRole('button'));

  expect(onOpen).not.toHaveBeenCalled();
});
