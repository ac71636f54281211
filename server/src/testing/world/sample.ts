import { pathOf, type Endpoint, type InputOf, type ParamsOf } from '@hjs/domain/api/endpoint';
import type { TestUser } from '../test-server';
import type { World } from './world';

export interface Call {
  /** Nobody is signed in without it. */
  as?: Pick<TestUser, 'token'>;
  params?: Record<string, string>;
  query?: object;
  body?: unknown;
  /** The bytes of an upload. */
  file?: Uint8Array<ArrayBuffer>;
}

interface CallOf<E extends Endpoint> extends Call {
  params?: ParamsOf<E>;
  query?: Extract<InputOf<E, 'query'>, object>;
  body?: InputOf<E, 'body'>;
}

/** A valid request to one route. It can be made over and over, within the rate limits. */
export interface Sample {
  endpoint: Endpoint;
  /** First makes whatever the request will use up, such as a record to delete. */
  prepare: (world: World) => Call | Promise<Call>;
  /** Removes what a successful request made, where such records are capped. */
  undo?: (world: World, createdId: string) => PromiseLike<unknown>;
  /** Whoever sends it is signed out. */
  signsOut?: true;
}

export const sample = <E extends Endpoint>(
  endpoint: E,
  prepare: (world: World) => CallOf<E> | Promise<CallOf<E>>,
  more: Pick<Sample, 'undo' | 'signsOut'> = {},
): Sample => ({ endpoint, prepare, ...more });

export const nameOf = ({ method, path }: Endpoint) => `${method.toUpperCase()} ${path}`;

/** The arguments for `fetch`. A body that is a string is sent as it is. */
export function requestOf(serverUrl: string, endpoint: Endpoint, call: Call) {
  const url = new URL(pathOf(endpoint.path, call.params), serverUrl);
  for (const [name, given] of Object.entries(call.query ?? {})) {
    for (const value of [given as unknown].flat()) url.searchParams.append(name, String(value));
  }
  const headers = new Headers(call.as && { Authorization: `Bearer ${call.as.token}` });
  const init: RequestInit = { method: endpoint.method.toUpperCase(), headers };
  if (call.file) {
    init.body = new FormData();
    init.body.set('file', new Blob([call.file]), 'scan.pdf');
  } else if (call.body !== undefined) {
    headers.set('Content-Type', 'application/json');
    init.body = typeof call.body === 'string' ? call.body : JSON.stringify(call.body);
  }
  return [url, init] as const;
}

export const answerOf = async (response: Response) => ({
  status: response.status,
  ok: response.ok,
  text: await response.text(),
});

export const send = async (serverUrl: string, endpoint: Endpoint, call: Call) =>
  answerOf(await fetch(...requestOf(serverUrl, endpoint, call)));

export type Answer = Awaited<ReturnType<typeof send>>;

export async function undo(world: World, { undo }: Sample, { ok, text }: Answer) {
  if (ok && undo) await undo(world, (JSON.parse(text) as { id: string }).id);
}

/** A route that needs nothing but its caller. */
export const plain = (endpoint: Endpoint): Sample => ({
  endpoint,
  prepare: ({ candidate, recruiter }) => ({
    as: { public: undefined, user: candidate, candidate, recruiter }[endpoint.access],
  }),
});

/** For `sample`: the candidate deletes the new record under this path. */
export const deleting = (path: string): Pick<Sample, 'undo'> => ({
  undo: ({ candidate }, id) => candidate.delete(`${path}/${id}`).expect(204),
});
