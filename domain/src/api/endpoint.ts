import type { z } from 'zod';
import type { Role } from '../schemas/user';

/** One HTTP route, declared once: the server checks and documents it, and the app calls it. */
export interface Endpoint {
  method: 'get' | 'post' | 'put' | 'patch' | 'delete';
  /** Parameters named `:id` or `:somethingId` are UUIDs; any other is a URL-safe token. */
  path: string;
  /** `user` is anyone who is signed in. */
  access: 'public' | 'user' | Role;
  summary: string;
  query?: z.ZodType;
  body?: z.ZodType;
  /** Without one, and without `transfer: 'download'`, success is an empty 204. */
  answer?: z.ZodType;
  /** The status of success, where it is not 200. */
  status?: 201;
  /** The request is a multipart `file`, or the answer is a file's bytes. */
  transfer?: 'upload' | 'download';
  /** It takes access away, so it is served even when a nearly full disk stops other writes. */
  endsAccess?: true;
  /** The record stores its idempotency key, as `clientId`, in the transaction that creates it. */
  storesKey?: true;
  /** It creates nothing, but a repeat would be refused, so it takes an idempotency key too. */
  worksOnce?: true;
}

export const endpoint = <const E extends Endpoint>(declaration: E) => declaration;

export const IDEMPOTENCY_HEADER = 'Idempotency-Key';

/** The router keeps the keys of creates. Not of an upload, whose spare copy is attached to nothing and is cleaned up. */
export const takesIdempotencyKey = ({ status, transfer, storesKey, worksOnce }: Endpoint) =>
  (status === 201 || worksOnce === true) && !transfer && !storesKey;

type ParamNames<Path> = Path extends `${string}:${infer Name}/${infer Rest}`
  ? Name | ParamNames<Rest>
  : Path extends `${string}:${infer Name}`
    ? Name
    : never;

export type ParamsOf<E extends Endpoint> = Record<ParamNames<E['path']>, string>;

/** A part of the request as the caller writes it. */
export type InputOf<E, Part extends 'query' | 'body'> =
  E extends Record<Part, infer Schema extends z.ZodType> ? z.input<Schema> : undefined;

/** A part of the request after checking, or the answer. */
export type OutputOf<E, Part extends 'query' | 'body' | 'answer'> =
  E extends Record<Part, infer Schema extends z.ZodType> ? z.output<Schema> : undefined;

export type AnswerOf<E> = OutputOf<E, 'answer'>;

export const isIdParam = (name: string) => /^id$|Id$/.test(name);

export const pathOf = (path: string, params: Record<string, string> = {}) =>
  path.replace(/:(\w+)/g, (_, name: string) => encodeURIComponent(params[name] ?? ''));
