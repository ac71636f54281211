import {
  IDEMPOTENCY_HEADER,
  pathOf,
  type AnswerOf,
  type Endpoint,
  type InputOf,
  type ParamsOf,
} from '@hjs/domain/api/endpoint';
import { isAxiosError, isCancel, type AxiosRequestConfig } from 'axios';

import { currentSession, endSession, expireSession } from '@/store/session';

import { checkConnection } from './connection';
import { offlineError, refusal, timeoutError } from './errors';
import { http } from './http';

interface CallOptions {
  signal?: AbortSignal;
  /** Stands in for the current session's token, such as one that has just been signed out. */
  token?: string;
  /** For a create; `useCreate` supplies it. */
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

  const { status, data } = await send({
    method: endpoint.method,
    url: pathOf(endpoint.path, params),
    params: query,
    data: body,
    signal,
    headers: {
      Authorization: token && `Bearer ${token}`,
      [IDEMPOTENCY_HEADER]: given.idempotencyKey,
      // React Native's networking adds the boundary, but only to this type.
      ...(endpoint.transfer === 'upload' && { 'Content-Type': 'multipart/form-data' }),
    },
    ...transferOptions(endpoint, onProgress),
  });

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
