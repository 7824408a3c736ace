import { userEvent, waitFor } from '@testing-library/react-native';

/** For tests with real timers. A button takes no presses just after it appears. */
export async function pressWhenUnlocked(control) {
  await waitFor(() => expect(control).not.toHaveStyle({ pointerEvents: 'none' }), {
    timeout: 30_000,
  });
  await userEvent.press(control);
}
