import { createPermissions } from '@sidehop/dev/gallery/platformServices';
import { STARTUP_STATES } from '@sidehop/dev/gallery/states/startup';
import { press } from '@sidehop/dev/gallery/steps';
import { performSteps, renderApp } from '@sidehop/test/ui/renderApp';

it('does not use the network before Continue', async () => {
  const { engine } = await renderApp(STARTUP_STATES.welcome);

  expect(engine.startScan).not.toHaveBeenCalled();
});

it.each(['granted', 'denied'])(
  'asks for the local network and continues when it is %s',
  async (status) => {
    const requestPermission = jest.fn().mockResolvedValue(status);
    const permissions = { ...createPermissions('undetermined'), requestPermission };
    const { engine } = await renderApp({ ...STARTUP_STATES.welcome, services: { permissions } });

    await performSteps(press('button', 'Continue'));

    expect(requestPermission).toHaveBeenCalledWith('localNetwork');
    expect(engine.completeWelcome).toHaveBeenCalledTimes(1);
  },
);
