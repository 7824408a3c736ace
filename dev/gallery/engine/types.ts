import type { EngineCommands } from '@sidehop/core';

/** Some of the engine's commands, each of which may return its result without a promise. */
export type CommandScript = {
  [Name in keyof EngineCommands]?: (
    ...args: Parameters<EngineCommands[Name]>
  ) => ReturnType<EngineCommands[Name]> | Awaited<ReturnType<EngineCommands[Name]>>;
};
