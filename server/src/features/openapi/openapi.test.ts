import { afterAll, expect, test } from 'vitest';
import { startTestServer } from '../../testing/test-server';
import { fieldsOf } from '../../testing/world/fields';
import { routes } from '../all';

const server = await startTestServer({ env: { PUBLIC_URL: 'https://jobs.example.org' } });
afterAll(() => server.stop());

const { body: document } = await server.anonymous.get('/openapi.json').expect(200);
const { paths, components } = document;
const schemaRef = (name: string) => ({ $ref: `#/components/schemas/${name}` });

test('describes every route once, with its parameters and who may call it', () => {
  expect(document).toMatchObject({
    openapi: '3.1.0',
    servers: [{ url: 'https://jobs.example.org' }],
  });
  const operationIds = fieldsOf(paths).filter(({ path }) => path.at(-1) === 'operationId');
  expect(new Set(operationIds.map(({ value }) => value)).size).toBe(routes.length);

  for (const { method, path, access, summary } of routes.map(({ endpoint }) => endpoint)) {
    const operation = paths[path.replace(/:(\w+)/g, '{$1}')][method];
    expect(operation.summary).toBe(summary);
    expect(operation.security).toEqual(access === 'public' ? [] : [{ session: [] }]);
    for (const name of path.match(/(?<=:)\w+/g) ?? []) {
      expect(operation.parameters).toContainEqual(expect.objectContaining({ name, in: 'path' }));
    }
  }
});

test('every reference leads somewhere', () => {
  const fields = fieldsOf(document);
  const places = new Set(fields.map(({ path }) => `#/${path.join('/')}`));
  const references = fields.filter(({ path }) => path.at(-1) === '$ref').map(({ value }) => value);
  expect(references.length).toBeGreaterThan(routes.length);
  expect(references.filter((reference) => !places.has(reference as string))).toEqual([]);
});

test('gives a body its rules, and an answer and an error their names', () => {
  const { requestBody, responses } = paths['/credentials'].post;
  expect(requestBody.content['application/json'].schema).toMatchObject({
    required: ['kind', 'name', 'expiresOn'],
    properties: {
      name: { type: 'string', minLength: 1, maxLength: 100 },
      expiresOn: { format: 'date' },
    },
  });
  expect(responses[201].content['application/json'].schema).toEqual(schemaRef('Credential'));
  expect(Object.keys(responses)).toEqual(expect.arrayContaining(['400', '401', '403', '429']));
  expect(components.responses[400].content['application/json'].schema).toEqual(
    schemaRef('ErrorAnswer'),
  );
  expect(components.schemas.GetJobsAnswer.properties.items.items).toEqual(schemaRef('FoundJob'));
});

test('describes query parameters as what they are read as', () => {
  const parameter = (path: string, wanted: string) =>
    paths[path].get.parameters.find(({ name }: { name: string }) => name === wanted);
  expect(parameter('/jobs', 'lat').schema).toEqual({ type: 'number', minimum: -90, maximum: 90 });
  expect(parameter('/jobs', 'shift').schema.items.enum).toContain('night');
  expect(parameter('/jobs', 'page')).toMatchObject({ required: false, schema: { default: 1 } });
  expect(parameter('/cities', 'q').required).toBe(true);
});

test('describes uploads and downloads', () => {
  expect(paths['/files'].post.requestBody.content['multipart/form-data'].schema.required).toEqual([
    'file',
  ]);
  expect(paths['/files/{id}'].get.responses[200].content).toHaveProperty(['application/pdf']);
});
