import { useEngine, useRequestNotifications } from '../../state';

/** The returned function turns receive mode on, and rejects as `Engine.startReceiving` does. */
export function useStartReceiving() {
  const engine = useEngine();
  const requestNotifications = useRequestNotifications();
  return () => engine.startReceiving().then(requestNotifications);
}
