import type { AnswerOf, Endpoint, OutputOf, ParamsOf } from '@hjs/domain/api/endpoint';
import type { Request, Response } from 'express';
import type { Context } from '../context';
import type { Session } from './session';

type RouteRequest<E extends Endpoint> = {
  ctx: Context;
  params: ParamsOf<E>;
  query: OutputOf<E, 'query'>;
  body: OutputOf<E, 'body'>;
  /** For uploads and downloads. */
  req: Request;
  res: Response;
} & (E['access'] extends 'public' ? object : Session);

type Outcome<E> = [AnswerOf<E>] extends [undefined] ? unknown : AnswerOf<E>;

export interface Route {
  endpoint: Endpoint;
  handle(request: object): unknown;
}

/** Pairs an endpoint with its handler, which gets a caller of the right role and checked input. */
export const route = <E extends Endpoint>(
  endpoint: E,
  handle: (request: RouteRequest<E>) => Outcome<E> | Promise<Outcome<E>>,
): Route => ({ endpoint, handle });
