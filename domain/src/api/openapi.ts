import { z } from 'zod';
import { endpoint } from './endpoint';

export const openApiDocument = endpoint({
  method: 'get',
  path: '/openapi.json',
  access: 'public',
  summary: 'Describe every route, as OpenAPI 3.1',
  answer: z.looseObject({ openapi: z.string() }),
});
