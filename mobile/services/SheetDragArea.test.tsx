import 'react-native-gesture-handler/jestSetup';

import { render, screen, waitFor } from '@testing-library/react-native';
import { GestureDetector, GestureHandlerRootView, State } from 'react-native-gesture-handler';
import { fireGestureHandler } from 'react-native-gesture-handler/jest-utils';

import { SheetDragArea } from './SheetDragArea';

function dragSheet(translationY, finalState = State.END) {
  const dragOffset = { set: jest.fn() };
  const onDragEnd = jest.fn();
  render(<SheetDragArea dragOffset={dragOffset} onDragEnd={onDragEnd} />, {
    wrapper: GestureHandlerRootView,
  });
  const { gesture } = screen.UNSAFE_getByType(GestureDetector).props;
  fireGestureHandler(gesture, [
    { state: State.BEGAN },
    { state: State.ACTIVE },
    { state: State.ACTIVE, translationY },
    { state: finalState, translationY, velocityY: 900 },
  ]);
  return { dragOffset, onDragEnd };
}

it.each([
  [120, 120],
  [-40, 0],
])('turns a translation of %i into an offset of %i', (translationY, expected) => {
  const { dragOffset } = dragSheet(translationY);

  expect(dragOffset.set).toHaveBeenLastCalledWith(expected);
});

it('reports the distance and the velocity on release', async () => {
  const { onDragEnd } = dragSheet(120);

  await waitFor(() => expect(onDragEnd).toHaveBeenCalledWith(120, 900));
});

it('reports no movement when the system interrupts the gesture', async () => {
  const { onDragEnd } = dragSheet(120, State.CANCELLED);

  await waitFor(() => expect(onDragEnd).toHaveBeenCalledWith(0, 0));
});
