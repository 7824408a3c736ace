import { waitFor } from '@testing-library/react-native';

import appConfig from '../../desktop/app.json';
import { app, registerDesktopApp } from './desktopApp';
import { hostProcess } from './native/nativeHost';

appConfig.sentryDsn = 'https://key@sentry.invalid/1';
const fetchSpy = jest.spyOn(globalThis, 'fetch').mockImplementation(async () => new Response());

registerDesktopApp();

it('reports a crash of the sidecar to Sentry, without its paths', async () => {
  hostProcess.sidecars[0].child.stdin.write('crash');
  await waitFor(() => expect(hostProcess.sidecars).toHaveLength(2));
  await app.engine.refreshNetwork();

  const [[url, { body }]] = fetchSpy.mock.calls;
  expect(url).toContain('https://sentry.invalid/api/1/envelope/');
  expect(body).toContain('RangeError');
  expect(body).not.toContain(process.cwd());
});
