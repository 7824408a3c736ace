import type { CrashReporter } from '@sidehop/core';

export const consoleCrashReporter: CrashReporter = {
  reportError: (error) => console.error('Unexpected exception in the engine:', error),
};
