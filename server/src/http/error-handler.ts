import { LIMITS } from '@hjs/domain/limits';
import type { ErrorRequestHandler } from 'express';
import { describeError, type Log } from '../log';
import { ApiError } from './api-error';
import { routePattern } from './request-log';

/** Express and its body parser refuse with a 4xx `status`, in words that may quote the input. */
function asRefusal(error: unknown) {
  if (error instanceof ApiError) return error;
  const { status } = Object(error) as { status?: unknown };
  if (typeof status !== 'number' || status < 400 || status >= 500) return null;
  if (status === 404) return new ApiError(404, 'not_found', 'There is nothing at this address.');
  if (status === 413) {
    const most = LIMITS.jsonBodyBytes / 1024;
    return new ApiError(413, 'body_too_large', `The request is larger than ${most} KB.`);
  }
  return new ApiError(status, 'invalid_request', 'The address or the JSON body is malformed.');
}

export const errorHandler =
  (log: Log): ErrorRequestHandler =>
  // Express knows an error handler by its four parameters.
  (error: unknown, req, res, _next) => {
    const refusal = asRefusal(error);
    if (!refusal)
      log.error('Request failed', { route: routePattern(req), ...describeError(error) });
    if (res.headersSent) {
      res.destroy();
      return;
    }
    const { status, code, message, details } =
      refusal ?? new ApiError(500, 'server_error', 'Something went wrong on our side. Try again.');
    res
      .status(status)
      .type('json')
      .json({ error: { code, message, ...details } });
  };
