export interface CrashReporter {
  /** Reports an unexpected exception. The engine ignores anything that this throws. */
  reportError(error: unknown): void;
}
