export interface CrashReporter {
  /** Records any thrown value as a non-fatal error. Never throws. */
  recordError(error: unknown): void;
}
