import { openApiDocument } from '@hjs/domain/api/openapi';
import { route, type Route } from '../../http/route';
import { perContext } from '../../per-context';
import { describeApi } from './document';

/** The routes, and one more that describes them all. */
export function withOpenApi(routes: Route[]) {
  const endpoints = [...routes.map(({ endpoint }) => endpoint), openApiDocument];
  const documentOf = perContext(({ settings }) => describeApi(endpoints, settings.publicUrl));
  return [...routes, route(openApiDocument, ({ ctx }) => documentOf(ctx))];
}
