export interface CrashReporter {
  /** Records a non-fatal error. Never throws. */
  recordError(error: Error): void;
}
