import { createHash } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { expect, it } from 'vitest';
import { READER_VERSION } from './version';

/** A module's text and that of all the modules whose code it runs. */
function sourcesOf(url, sources = new Map()) {
  if (sources.has(url.href)) return sources;
  const source = readFileSync(url, 'utf8');
  sources.set(url.href, source);
  for (const [, path] of source.matchAll(/^(?:import|export) (?!type)[^;]*from '(\.[^']*)'/gm)) {
    sourcesOf(new URL(`${path}.ts`, url), sources);
  }
  return sources;
}

it('changes with the rules and the aliases', () => {
  const sources = [...sourcesOf(new URL('read-posting.ts', import.meta.url)).values()];
  const digest = createHash('sha256').update(sources.join().replace(/\s+/g, ' ')).digest('hex');
  expect(READER_VERSION, 'Put the expected value in version.ts').toBe(digest.slice(0, 12));
});
