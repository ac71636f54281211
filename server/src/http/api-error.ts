import type { z } from 'zod';

/** A refusal whose message is fit to show to the person who caused it. */
export class ApiError extends Error {
  constructor(
    readonly status: number,
    readonly code: string,
    message: string,
    /** More properties for the answer's `error` object. */
    readonly details: Record<string, unknown> = {},
  ) {
    super(message);
  }
}

/** Also the answer for another user's record, so that ids reveal nothing. */
export const notFound = (thing: string) =>
  new ApiError(404, 'not_found', `We could not find that ${thing}.`);

export function found<Row>(row: Row | null | undefined, thing: string): Row {
  if (row === undefined || row === null) throw notFound(thing);
  return row;
}

export const invalidField = (field: string, message: string) =>
  new ApiError(400, 'invalid_request', `${field}: ${message}`, { fields: { [field]: message } });

export const unauthenticated = () => new ApiError(401, 'unauthenticated', 'Sign in to continue.');

export const forbidden = (message: string) => new ApiError(403, 'forbidden', message);

export const diskFull = () =>
  new ApiError(
    507,
    'disk_full',
    'The server is out of disk space, so nothing was saved. Try again later.',
  );

/** The user already keeps as many of something as they may. */
export const limitReached = (message: string) => new ApiError(409, 'limit_reached', message);

export const tooManyRequests = (message: string) => new ApiError(429, 'rate_limited', message);

const MOST_FAULTS_LISTED = 20;

export function parseInput<Schema extends z.ZodType>(schema: Schema, input: unknown) {
  const result = schema.safeParse(input);
  if (result.success) return result.data;
  const fields: Record<string, string> = {};
  for (const { path, message } of result.error.issues.slice(0, MOST_FAULTS_LISTED)) {
    fields[path.join('.') || 'request'] ??= message;
  }
  const faults = Object.entries(fields).map(([field, message]) => `${field}: ${message}`);
  throw new ApiError(400, 'invalid_request', faults.join(' '), { fields });
}
