import { STARTUP_STATES } from '@sidehop/dev/gallery/states/startup';
import { press } from '@sidehop/dev/gallery/steps';
import { performSteps, renderApp, updateState } from '@sidehop/test/ui/renderApp';
import { screen } from '@testing-library/react-native';

it('explains the wait while the identity is created, then shows the tabs', async () => {
  const { engine } = await renderApp(STARTUP_STATES['startup-creating-identity']);
  expect(screen.getByRole('heading', { name: 'Setting up this device' })).toBeOnTheScreen();

  await updateState(engine, { startup: { status: 'ready' } });

  expect(screen.getByRole('tab', { name: 'Send' })).toBeSelected();
});

it('names the cause of a start-up failure and tries again', async () => {
  const { engine } = await renderApp(STARTUP_STATES['startup-failed']);
  expect(screen.getByText(/^Secure storage is locked/)).toBeOnTheScreen();

  await performSteps(press('button', 'Try again'));

  expect(engine.retryStartup).toHaveBeenCalledTimes(1);
});
