import {
  IDEMPOTENCY_HEADER,
  isIdParam,
  takesIdempotencyKey,
  type Endpoint,
} from '@hjs/domain/api/endpoint';
import { openApiDocument } from '@hjs/domain/api/meta';
import { errorAnswer } from '@hjs/domain/schemas/error';
import { FILE_TYPES } from '@hjs/domain/schemas/file';
import manifest from '../../../../package.json' with { type: 'json' };
import { route, type Route } from '../../http/route';
import { perContext } from '../../per-context';
import { capitalized, createComponents, inlineSchema, type Components } from './schemas';

const ERRORS = {
  400: 'The input is not valid; `fields` has a message for each fault.',
  401: 'The session or the sign-in is not valid.',
  403: 'The account has another role.',
  404: "There is no such record, or it is another user's.",
  413: 'The request is too large.',
  415: 'The body or the file is of a type that is not accepted.',
  429: 'A rate limit is reached.',
  default: 'Another refusal, named by `code`.',
};

const asJson = (schema: object) => ({ 'application/json': { schema } });

const UPLOAD = {
  'multipart/form-data': {
    schema: {
      type: 'object',
      required: ['file'],
      properties: { file: { type: 'string', format: 'binary' } },
    },
    encoding: { file: { contentType: FILE_TYPES.join(', ') } },
  },
};

const KEY = {
  name: IDEMPOTENCY_HEADER,
  in: 'header',
  description:
    'A random UUID. A repeat with the same one gets the first answer and creates nothing.',
  schema: { type: 'string', format: 'uuid' },
};

function parametersOf({ path, query }: Endpoint) {
  const inPath = (path.match(/(?<=:)\w+/g) ?? []).map((name) => ({
    name,
    in: 'path',
    required: true,
    schema: { type: 'string', ...(isIdParam(name) && { format: 'uuid' }) },
  }));
  if (!query) return inPath;
  // Every parameter arrives as text, so it is what it is read as that describes it.
  const { properties = {} } = inlineSchema(query, 'output');
  const { required = [] } = inlineSchema(query, 'input');
  const inQuery = Object.entries(properties).map(([name, schema]) => ({
    name,
    in: 'query',
    schema,
    required: required.includes(name),
  }));
  return [...inPath, ...inQuery];
}

function requestBodyOf({ body, transfer }: Endpoint) {
  if (transfer === 'upload') return { required: true, content: UPLOAD };
  return body && { required: true, content: asJson(inlineSchema(body, 'input')) };
}

function successOf(endpoint: Endpoint, name: string, components: Components) {
  const { answer, status = 200, transfer } = endpoint;
  if (transfer === 'download') {
    const content = Object.fromEntries(FILE_TYPES.map((type) => [type, {}]));
    return { 200: { description: 'The file.', content } };
  }
  if (!answer) return { 204: { description: 'Done.' } };
  return { [status]: { description: 'Done.', content: asJson(components.refer(answer, name)) } };
}

function errorsOf({ path, access, query, body, transfer }: Endpoint) {
  const hasBody = body !== undefined || transfer === 'upload';
  const applies: Record<keyof typeof ERRORS, boolean> = {
    400: hasBody || query !== undefined,
    401: access !== 'public' || path.startsWith('/auth/'),
    403: access !== 'public' && access !== 'user',
    404: path.includes(':'),
    413: hasBody,
    415: hasBody,
    429: true,
    default: true,
  };
  return Object.fromEntries(
    Object.entries(applies)
      .filter(([, applied]) => applied)
      .map(([status]) => [status, { $ref: `#/components/responses/${status}` }]),
  );
}

function operationOf(endpoint: Endpoint, components: Components) {
  const { method, path, access, summary } = endpoint;
  const words = path.replaceAll(':', 'by-').match(/\w+/g) ?? [];
  const operationId = method + words.map(capitalized).join('');
  return {
    operationId,
    summary,
    tags: [path.split('/')[1]],
    ...(access !== 'public' && access !== 'user' && { description: `For a ${access} account.` }),
    security: access === 'public' ? [] : [{ session: [] }],
    parameters: [...parametersOf(endpoint), ...(takesIdempotencyKey(endpoint) ? [KEY] : [])],
    requestBody: requestBodyOf(endpoint),
    responses: {
      ...successOf(endpoint, `${capitalized(operationId)}Answer`, components),
      ...errorsOf(endpoint),
    },
  };
}

function describeApi(endpoints: Endpoint[], publicUrl: string) {
  const components = createComponents();
  const paths: Record<string, Record<string, object>> = {};
  for (const endpoint of endpoints) {
    const operations = (paths[endpoint.path.replace(/:(\w+)/g, '{$1}')] ??= {});
    operations[endpoint.method] = operationOf(endpoint, components);
  }
  const content = asJson(components.refer(errorAnswer, 'ErrorAnswer'));
  const errors = Object.entries(ERRORS).map(
    ([status, description]) => [status, { description, content }] as const,
  );
  return {
    openapi: '3.1.0',
    info: {
      title: 'Healthcare Job Search',
      version: manifest.version,
      description: 'Messages are sent over the WebSocket at /chat, which OpenAPI cannot describe.',
    },
    servers: [{ url: publicUrl }],
    paths,
    components: {
      securitySchemes: {
        session: { type: 'http', scheme: 'bearer', description: 'The token of a sign-in.' },
      },
      responses: Object.fromEntries(errors),
      schemas: components.schemas(),
    },
  };
}

/** The routes, and one more that describes them all. */
export function withOpenApi(routes: Route[]) {
  const endpoints = [...routes.map(({ endpoint }) => endpoint), openApiDocument];
  const documentOf = perContext(({ settings }) => describeApi(endpoints, settings.publicUrl));
  return [...routes, route(openApiDocument, ({ ctx }) => documentOf(ctx))];
}
