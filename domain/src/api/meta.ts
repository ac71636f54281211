import { z } from 'zod';
import { issuer } from '../schemas/sign-in';
import { endpoint } from './endpoint';

export const metaApi = {
  health: endpoint({
    method: 'get',
    path: '/health',
    access: 'public',
    summary: 'Answer 200 while the server and its database are ready',
    answer: z.object({ status: z.literal('ok') }),
  }),
  get: endpoint({
    method: 'get',
    path: '/meta',
    access: 'public',
    summary: 'Describe this installation to the app',
    answer: z.object({
      sampleData: z.boolean(),
      platformSignIn: z.array(issuer),
    }),
  }),
};

export const openApiDocument = endpoint({
  method: 'get',
  path: '/openapi.json',
  access: 'public',
  summary: 'Describe every route, as OpenAPI 3.1',
  answer: z.looseObject({ openapi: z.string() }),
});
