import type { EngineAdapters } from '../interfaces/engineAdapters';
import { createComponents } from './components';
import type { EngineContext } from './context';
import { INITIAL_ENGINE_STATE } from './initialState';
import { Startup } from './startup';
import { StateStore } from './stateStore';
import type { LocalEngine } from './types';
import { wrapCommands } from './wrapCommands';

function createContext(adapters: EngineAdapters): EngineContext {
  function reportError(error: unknown): void {
    try {
      adapters.crashReporter.reportError(error);
    } catch {
      // The report is dropped: a failing reporter must not affect a transfer.
    }
  }
  const store = new StateStore(INITIAL_ENGINE_STATE, adapters.clock, reportError);
  return { adapters, store, reportError };
}

/** Returns at once. Start-up runs in the background, and commands wait for it. */
export function createEngine(adapters: EngineAdapters): LocalEngine {
  const context = createContext(adapters);
  const { store } = context;
  const components = createComponents(context);
  const startup = new Startup(context, components.startUp);
  const commands = wrapCommands(
    context,
    { ...components.commands, retryStartup: () => startup.retryStartup() },
    (name) => (name === 'retryStartup' ? Promise.resolve() : startup.waitUntilReady()),
  );
  let pendingShutDown: Promise<void> | undefined;

  return {
    ...commands,
    subscribe: (listener) => store.subscribe(listener),
    getState: () => store.getState(),
    shutDown() {
      startup.markShutDown();
      pendingShutDown ??= components.shutDown().then(() => store.flush());
      return pendingShutDown;
    },
  };
}
