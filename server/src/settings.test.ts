import { expect, test } from 'vitest';
import { readSettings } from './settings';

test('the defaults are local, and an empty variable is unset', () => {
  expect(readSettings({ DATABASE_URL: '', PORT: '4000' })).toMatchObject({
    host: '127.0.0.1',
    databaseUrl: undefined,
    publicUrl: 'http://localhost:4000',
    trustProxy: 0,
  });
});

test('production needs SMTP, an https address and a stated proxy count', () => {
  const production = { NODE_ENV: 'production', PUBLIC_URL: 'http://jobs.example.org' };
  expect(() => readSettings(production)).toThrow(/SMTP_URL.*PUBLIC_URL.*TRUST_PROXY/);
  const complete = {
    SMTP_URL: 'smtp://mail',
    PUBLIC_URL: 'https://jobs.example.org/',
    TRUST_PROXY: '0',
  };
  expect(readSettings({ ...production, ...complete }).publicUrl).toBe('https://jobs.example.org');
});

test.each([
  ['PORT', 'eighty'],
  ['TRUST_PROXY', 'true'],
  ['DATABASE_URL', 'mysql://root:secret@db'],
  ['S3_URL', 'https://key:secret@files.example.org/bucket'],
  ['S3_URL', 'https://files.example.org/without-keys'],
  ['PUBLIC_URL', 'https://example.org/jobs'],
])('a bad %s is named without its value', (name, value) => {
  expect(() => readSettings({ [name]: value })).toThrow(
    new RegExp(`^(?!.*${value}).*${name} must`),
  );
});
