import { usePlatformServices } from '../../platform/context';
import { useEngine } from '../../state';

/** The returned function turns receive mode on, and rejects as `Engine.startReceiving` does. */
export function useStartReceiving() {
  const engine = useEngine();
  const { permissions } = usePlatformServices();

  async function requestNotifications() {
    if ((await permissions?.getStatus('notifications')) === 'undetermined') {
      await permissions?.requestPermission('notifications');
    }
  }

  return async function startReceiving() {
    await engine.startReceiving();
    // Receiving works without notifications, so neither the answer nor a failure matters.
    requestNotifications().catch(() => undefined);
  };
}
