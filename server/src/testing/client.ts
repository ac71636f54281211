import assert from 'node:assert/strict';
import type { Endpoint } from '@hjs/domain/api/endpoint';
import { errorAnswer } from '@hjs/domain/schemas/error';
import supertest from 'supertest';
import { routes } from '../features/all';

/** Fails on an answer that breaks its endpoint's schema or holds a field that it does not list. */
function checkAnswer(method: string, address: string, { status, body }: supertest.Response) {
  const path = new URL(address, 'http://localhost').pathname;
  const endpoint = routes
    .map((route) => route.endpoint)
    .find(
      (one) =>
        one.method === method && new RegExp(`^${one.path.replace(/:\w+/g, '[^/]+')}$`).test(path),
    );
  const schema = status >= 400 && endpoint ? errorAnswer : endpoint?.answer;
  if (schema) assert.deepEqual(body, schema.parse(body));
}

/** A supertest client, signed in when it has a token: `await client.post(path, body).expect(201)`. */
export function createClient(baseUrl: () => string, token?: string) {
  const request = (method: Endpoint['method']) => (path: string, body?: object) => {
    const test = supertest(baseUrl())[method](path);
    if (token !== undefined) void test.auth(token, { type: 'bearer' });
    if (body !== undefined) void test.send(body);
    return test.expect((response) => {
      checkAnswer(method, path, response);
    });
  };
  return {
    get: request('get'),
    post: request('post'),
    put: request('put'),
    patch: request('patch'),
    delete: request('delete'),
  };
}

export type Client = ReturnType<typeof createClient>;
