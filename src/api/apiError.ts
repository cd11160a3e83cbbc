import type {FieldValues, Path, UseFormSetError} from 'react-hook-form';

/** The `code` of a request that received no answer from the API. */
export const UNREACHABLE_CODE = 'unreachable';
/** The `code` of a request whose `signal` was aborted. */
export const ABORTED_CODE = 'aborted';

export const FALLBACK_ERROR_MESSAGE = 'Something went wrong. Please try again.';

interface ApiErrorDetails {
  code: string;
  message: string;
  status?: number;
  fieldErrors?: Record<string, string>;
}

/** The error of every failed request. `message` is written for the user. */
export class ApiError extends Error {
  readonly code: string;
  /** The HTTP status; null when no response arrived. */
  readonly status: number | null;
  /** Messages by field path, such as `lineup.0.setStart`. */
  readonly fieldErrors: Record<string, string>;

  constructor({code, message, status, fieldErrors}: ApiErrorDetails) {
    super(message);
    this.name = 'ApiError';
    this.code = code;
    this.status = status ?? null;
    this.fieldErrors = fieldErrors ?? {};
  }
}

export function hasErrorCode(error: unknown, code: string): boolean {
  return error instanceof ApiError && error.code === code;
}

export function hasErrorStatus(error: unknown, status: number): boolean {
  return error instanceof ApiError && error.status === status;
}

export function isUnreachableError(error: unknown): boolean {
  return hasErrorCode(error, UNREACHABLE_CODE);
}

/** These statuses concern the session or the timing, not the request itself. */
const RETRYABLE_CLIENT_STATUSES = [401, 408, 429];

/** Returns whether repeating the same request would fail in the same way. */
export function isRefusal(error: unknown): error is ApiError {
  return (
    error instanceof ApiError &&
    error.status !== null &&
    error.status >= 400 &&
    error.status < 500 &&
    !RETRYABLE_CLIENT_STATUSES.includes(error.status)
  );
}

/** Returns text that can be shown to the user, for any thrown value. */
export function getErrorMessage(error: unknown): string {
  return error instanceof ApiError ? error.message : FALLBACK_ERROR_MESSAGE;
}

/**
 * Sets each of the error's `fieldErrors` on the form field with the same path,
 * and its message on `errors.root.server`.
 */
export function applyFieldErrors<Values extends FieldValues>(
  error: unknown,
  setError: UseFormSetError<Values>,
): void {
  const fieldErrors = error instanceof ApiError ? error.fieldErrors : {};
  Object.entries(fieldErrors).forEach(([path, message], index) =>
    setError(
      path as Path<Values>,
      {type: 'server', message},
      {shouldFocus: index === 0},
    ),
  );
  setError('root.server', {type: 'server', message: getErrorMessage(error)});
}
