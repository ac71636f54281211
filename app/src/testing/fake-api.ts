import type { Endpoint } from '@hjs/domain/api/endpoint';
import { AxiosError } from 'axios';

import { http } from '@/api/http';

class Refusal {
  constructor(
    readonly status: number,
    readonly error: object,
  ) {}
}

/** An error answer, for a handler to return. */
export const refuse = (status: number, code: string, message: string, more = {}) =>
  new Refusal(status, { code, message, ...more });

const handlers = new Map<Endpoint, unknown>();
let calls = [];

/**
 * Stands in for the server beneath the real client. Requests are checked against their endpoint's
 * schemas, as on the server, and the client checks the answers.
 */
export const fakeApi = {
  /** `offline` and `timeout` fail every request in that way. */
  network: 'up' as 'up' | 'offline' | 'timeout',

  /** `answer` is a value, or a function of `{params, query, body, token}`. */
  on(endpoint: Endpoint, answer: unknown) {
    handlers.set(endpoint, answer);
  },

  callsTo: (endpoint: Endpoint) => calls.filter((call) => call.endpoint === endpoint),

  reset() {
    fakeApi.network = 'up';
    handlers.clear();
    calls = [];
    http.defaults.adapter = adapter;
  },
};

function match(method: string, url: string) {
  for (const endpoint of handlers.keys()) {
    const found = new RegExp(`^${endpoint.path.replace(/:(\w+)/g, '(?<$1>[^/]+)')}$`).exec(url);
    if (found && endpoint.method === method) return { endpoint, params: { ...found.groups } };
  }
}

async function answer(config) {
  const route = match(config.method, config.url);
  if (!route) return refuse(404, 'not_found', `No fake for ${config.method} ${config.url}.`);
  const { endpoint, params } = route;
  const call = {
    endpoint,
    params,
    query: endpoint.query?.parse(config.params),
    body: endpoint.body ? endpoint.body.parse(JSON.parse(config.data)) : config.data,
    token: config.headers.Authorization?.replace('Bearer ', ''),
  };
  calls.push(call);
  const handler = handlers.get(endpoint);
  return typeof handler === 'function' ? handler(call) : handler;
}

async function adapter(config) {
  if (fakeApi.network === 'offline') throw new AxiosError('Network Error', 'ERR_NETWORK');
  if (fakeApi.network === 'timeout') throw new AxiosError('Timeout', 'ETIMEDOUT');
  const data = await answer(config);
  return data instanceof Refusal
    ? { status: data.status, data: { error: data.error }, headers: {}, config }
    : { status: 200, data, headers: {}, config };
}
