import type { Migration } from '../db/migrate';
import { readArchive } from './archive';
import {
  FORMAT,
  formatOnly,
  MANIFEST,
  manifestSchema,
  parseJson,
  SUMMARY,
  summarySchema,
  type Manifest,
  type Summary,
} from './format';

function readManifest(path: string, content: Buffer, migrations: readonly Migration[]) {
  const stated = parseJson(content);
  const format = formatOnly.safeParse(stated).data?.format;
  if (format === undefined) throw new Error(`${path} is not a backup.`);
  const manifest = format === FORMAT ? manifestSchema.parse(stated) : undefined;
  if (!manifest?.migrations.every((name, at) => name === migrations[at]?.name)) {
    throw new Error(`${path} was made by a newer release. Restore it with that release.`);
  }
  return manifest;
}

/** Reads a whole archive and changes nothing. Throws unless this release can restore it. */
export async function inspectArchive(
  path: string,
  migrations: readonly Migration[],
  signal?: AbortSignal,
) {
  let manifest: Manifest | undefined;
  let summary: Summary | undefined;
  const bytes = { records: 0, files: 0 };
  for await (const { name, content } of readArchive(path)) {
    signal?.throwIfAborted();
    if (name === MANIFEST) manifest = readManifest(path, content, migrations);
    else if (!manifest) break;
    else if (name === SUMMARY) summary = summarySchema.parse(parseJson(content));
    else bytes[name.startsWith('files/') ? 'files' : 'records'] += content.length;
  }
  if (!manifest) throw new Error(`${path} is not a backup.`);
  if (!summary) throw new Error(`${path} is cut off.`);
  return { manifest, summary, bytes };
}
