import { ZodError } from 'zod';

/** A failure as the one line that an operator reads. */
export function errorLine(error: unknown): string {
  if (error instanceof ZodError) {
    return error.issues.map(({ path, message }) => `${path.join('.')}: ${message}`).join('; ');
  }
  // A refused connection to a name with several addresses has no message of its own.
  if (error instanceof AggregateError && !error.message) return errorLine(error.errors[0]);
  return error instanceof Error ? error.message : String(error);
}
