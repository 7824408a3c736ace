import { press } from '@sidehop/dev/gallery/steps';
import { performSteps, renderApp } from '@sidehop/test/ui/renderApp';
import { screen } from '@testing-library/react-native';

import { JsStackNavigator } from '../../platform/JsStackNavigator';

const error = new Error('The navigator crashes.');
let shouldThrow;
let consoleError;

function StackNavigator(props) {
  if (shouldThrow) throw error;
  return <JsStackNavigator {...props} />;
}

beforeEach(() => {
  shouldThrow = true;
  consoleError = jest.spyOn(console, 'error').mockImplementation();
});

afterEach(() => consoleError.mockRestore());

it('reports an exception that is thrown while rendering', async () => {
  const { crashReporter } = await renderApp({ services: { StackNavigator } });

  expect(crashReporter.reportError).toHaveBeenCalledWith(error);
});

it('brings the app back on Restart', async () => {
  await renderApp({ services: { StackNavigator } });
  shouldThrow = false;

  await performSteps(press('button', 'Restart'));

  expect(screen.getByRole('tab', { name: 'Send' })).toBeOnTheScreen();
});
