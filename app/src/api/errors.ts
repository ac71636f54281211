import { errorAnswer } from '@hjs/domain/schemas/error';

import { UserError } from '@/utils/user-error';

interface ApiErrorFacts {
  /** `refused`: the server answered with an error. After a `timeout` a write may have arrived. */
  kind: 'offline' | 'timeout' | 'refused';
  status?: number;
  code?: string;
  details?: Record<string, unknown>;
  fields?: Record<string, string>;
}

/** A failed request. Its message is written for the user. */
export class ApiError extends Error {
  override readonly name = 'ApiError';
  readonly kind: ApiErrorFacts['kind'];
  readonly status: number | undefined;
  /** The server's code, such as `already_applied`; without one, the kind. */
  readonly code: string;
  /** Whatever else the server put in the error. */
  readonly details: Record<string, unknown>;
  /** A message for each refused field, by its dotted path. */
  readonly fields: Record<string, string>;

  constructor(message: string, facts: ApiErrorFacts) {
    super(message);
    this.kind = facts.kind;
    this.status = facts.status;
    this.code = facts.code ?? facts.kind;
    this.details = facts.details ?? {};
    this.fields = facts.fields ?? {};
  }
}

export const offlineError = () =>
  new ApiError("Can't reach the server. Check your connection and try again.", { kind: 'offline' });

export const timeoutError = () =>
  new ApiError('The server took too long to answer. Try again.', { kind: 'timeout' });

/** For a write that left the phone, or may have, and got no answer. */
export function unconfirmed({ kind }: ApiError) {
  const cause =
    kind === 'timeout' ? 'The server took too long to answer' : "Can't reach the server";
  return new ApiError(`${cause}, so this may or may not be saved. It is safe to try again.`, {
    kind,
    code: 'unconfirmed',
  });
}

export function refusal(status: number, body: unknown): ApiError {
  const answer = errorAnswer.safeParse(body);
  if (!answer.success) {
    return new ApiError('The server is having trouble. Try again in a moment.', {
      kind: 'refused',
      status,
    });
  }
  const { code, message, fields, ...details } = answer.data.error;
  return new ApiError(message, { kind: 'refused', status, code, fields, details });
}

export const hasCode = (error: unknown, code: string): error is ApiError =>
  error instanceof ApiError && error.code === code;

export const isGone = (error: unknown) => error instanceof ApiError && error.status === 404;

/** Only the server's own refusal proves that nothing was stored. */
export const mayHaveArrived = (error: unknown) =>
  error instanceof ApiError && (error.status === undefined || error.status >= 500);

export const errorMessage = (error: unknown): string =>
  error instanceof ApiError || error instanceof UserError
    ? error.message
    : 'Something went wrong. Try again.';
