import { SidehopError } from '../protocol/errors';
import { parseValue } from '../protocol/validation';
import { ENGINE_COMMAND_NAMES, type EngineCommandName } from './commandNames';
import { ARGUMENT_SCHEMAS } from './commandSchemas';
import type { EngineContext } from './context';
import type { EngineCommands } from './types';

type UntypedCommand = (...args: unknown[]) => Promise<unknown>;

/** A list calls these after each state event. Flushing would cause the next event, in a loop. */
const READ_ONLY_COMMAND_NAMES: EngineCommandName[] = [
  'getSelectionEntries',
  'getTransferRows',
  'queryReceivedFiles',
  'findMissingFiles',
  'readReceivedText',
];

/** Gives every command the guarantees that `EngineCommands` documents. */
export function wrapCommands(
  { store, reportError }: EngineContext,
  commands: EngineCommands,
  waitUntilAvailable: (name: EngineCommandName) => Promise<void>,
): EngineCommands {
  async function runCommand(name: EngineCommandName, args: unknown[]): Promise<unknown> {
    try {
      const parsedArguments = parseValue<unknown[]>(
        ARGUMENT_SCHEMAS[name],
        args,
        'invalid_argument',
      );
      await waitUntilAvailable(name);
      return await (commands[name] as UntypedCommand)(...parsedArguments);
    } catch (cause) {
      if (cause instanceof SidehopError) throw cause;
      reportError(cause);
      throw new SidehopError('internal_error', `${name} threw an unexpected exception`, { cause });
    } finally {
      if (!READ_ONLY_COMMAND_NAMES.includes(name)) store.flush();
    }
  }

  const entries = ENGINE_COMMAND_NAMES.map((name) => [
    name,
    (...args: unknown[]) => runCommand(name, args),
  ]);
  return Object.fromEntries(entries) as EngineCommands;
}
