import type {ZodError} from 'zod';

export type FieldErrors = Partial<Record<string, string>>;

/** Returns the first message of each field in `error`, by dotted path. */
export function getFieldErrors(error: ZodError | undefined): FieldErrors {
  const errors: FieldErrors = {};
  for (const issue of error?.issues ?? []) {
    errors[issue.path.join('.')] ??= issue.message;
  }
  return errors;
}
