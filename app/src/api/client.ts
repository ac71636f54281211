import {
  IDEMPOTENCY_HEADER,
  pathOf,
  takesIdempotencyKey,
  type AnswerOf,
  type Endpoint,
  type InputOf,
  type ParamsOf,
} from '@hjs/domain/api/endpoint';
import { onlineManager } from '@tanstack/react-query';
import { isAxiosError, isCancel, type AxiosRequestConfig } from 'axios';

import { randomId } from '@/device/random-id';
import { currentSession, endSession, expireSession } from '@/store/session';

import { checkConnection } from './connection';
import { ApiError, offlineError, refusal, timeoutError, unconfirmed } from './errors';
import { http } from './http';

/** Short, since the user may have waited out a whole timeout already. */
const SECOND_TRY_MS = 4000;

interface CallOptions {
  signal?: AbortSignal;
  /** Stands in for the current session's token, such as one that has just been signed out. */
  token?: string;
  /** For a create; `useCreate` supplies one that lasts through the user's tries. */
  idempotencyKey?: string;
  /** For an upload or a download: the share that is done, from 0 to 1. */
  onProgress?: (done: number) => void;
}

type Part<Name extends string, Value> = [Value] extends [undefined] ? unknown : Record<Name, Value>;

export type CallInput<E extends Endpoint> = CallOptions &
  (keyof ParamsOf<E> extends never ? unknown : { params: ParamsOf<E> }) &
  Part<'query', InputOf<E, 'query'>> &
  Part<'body', E extends { transfer: 'upload' } ? FormData : InputOf<E, 'body'>>;

type Answer<E> = E extends { transfer: 'download' } ? Blob : AnswerOf<E>;

interface AnyInput extends CallOptions {
  params?: Record<string, string>;
  query?: unknown;
  body?: unknown;
}

/** Calls an endpoint as the signed-in user. It resolves to the checked answer, or throws `ApiError`. */
export async function call<E extends Endpoint>(
  endpoint: E,
  ...[input]: CallOptions extends CallInput<E> ? [CallInput<E>?] : [CallInput<E>]
): Promise<Answer<E>> {
  const { params, query, body, signal, onProgress, ...given } = (input ?? {}) as AnyInput;
  const token = endpoint.access === 'public' ? undefined : (given.token ?? currentSession()?.token);

  const key = given.idempotencyKey ?? (takesIdempotencyKey(endpoint) ? randomId() : undefined);
  const isRepeatableWrite =
    key !== undefined || ['put', 'patch', 'delete'].includes(endpoint.method);

  const { status, data } = await (isRepeatableWrite ? sendWrite : send)({
    method: endpoint.method,
    url: pathOf(endpoint.path, params),
    params: query,
    data: body,
    signal,
    headers: {
      Authorization: token && `Bearer ${token}`,
      [IDEMPOTENCY_HEADER]: key,
      // React Native's networking adds the boundary, but only to this type.
      ...(endpoint.transfer === 'upload' && { 'Content-Type': 'multipart/form-data' }),
    },
    ...transferOptions(endpoint, onProgress),
  });

  // What was to be deleted is gone, perhaps by a try whose answer was lost.
  if (status === 404 && endpoint.method === 'delete' && !endpoint.answer)
    return undefined as Answer<E>;
  if (status >= 400) {
    const error = refusal(status, data);
    const isCleared = ['account_gone', 'signed_out'].includes(error.code);
    if (isCleared && token === currentSession()?.token) await endSession();
    else if (status === 401 && token) expireSession(token);
    throw error;
  }
  if (endpoint.transfer === 'download') return data as Answer<E>;
  return endpoint.answer?.parse(data) as Answer<E>;
}

/** A file may take as long as it needs. */
function transferOptions({ transfer }: Endpoint, onProgress: CallOptions['onProgress']) {
  const report = ({ progress = 0 }: { progress?: number }) => onProgress?.(progress);
  const options = {
    upload: { timeout: 0, onUploadProgress: report },
    download: { timeout: 0, onDownloadProgress: report, responseType: 'blob' },
  } satisfies Record<string, AxiosRequestConfig>;
  return transfer && options[transfer];
}

async function send(request: AxiosRequestConfig) {
  try {
    return await http.request<unknown>(request);
  } catch (error) {
    if (isCancel(error) || !isAxiosError(error)) throw error;
    checkConnection();
    throw error.code === 'ETIMEDOUT' ? timeoutError() : offlineError();
  }
}

/** A write with no answer may have been stored. Sending it again does no harm, and finds out. */
async function sendWrite(request: AxiosRequestConfig) {
  if (!onlineManager.isOnline()) return send(request);
  return send(request)
    .catch(() => send({ ...request, timeout: SECOND_TRY_MS }))
    .catch((error: unknown) => {
      throw error instanceof ApiError ? unconfirmed(error) : error;
    });
}
