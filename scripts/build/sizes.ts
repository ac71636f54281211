import { readdirSync, readFileSync, statSync } from 'node:fs';
import { join } from 'node:path';
import { gzipSync } from 'node:zlib';

/** In millions of bytes. */
const LIMITS = { bytecode: 6.2, export: 8, web: 0.9 };

interface Size {
  name: string;
  bytes: number;
  limit: number;
}

const sum = (numbers: number[]) => numbers.reduce((total, one) => total + one, 0);

export function webSizes(folder: string): Size[] {
  const scripts = join(folder, '_expo/static/js/web');
  const gzipped = readdirSync(scripts).map((name) => gzipSync(readFileSync(join(scripts, name))));
  const bytes = sum(gzipped.map(({ length }) => length));
  return [{ name: 'Web script, gzipped', bytes, limit: LIMITS.web }];
}

export function phoneSizes(folder: string): Size[] {
  const { fileMetadata } = JSON.parse(readFileSync(join(folder, 'metadata.json'), 'utf8')) as {
    fileMetadata: Record<string, { bundle: string; assets: { path: string }[] }>;
  };
  const sizeOf = (path: string) => statSync(join(folder, path)).size;
  return Object.entries(fileMetadata).flatMap(([platform, { bundle, assets }]) => [
    { name: `Bundle for ${platform}`, bytes: sizeOf(bundle), limit: LIMITS.bytecode },
    {
      name: `Export for ${platform}, with assets`,
      bytes: sizeOf(bundle) + sum(assets.map(({ path }) => sizeOf(path))),
      limit: LIMITS.export,
    },
  ]);
}

/** Prints each size, and fails if one is over its limit. */
export function checkSizes(sizes: Size[]) {
  for (const { name, bytes, limit } of sizes) {
    console.error(`${name}: ${(bytes / 1e6).toFixed(3)} MB of ${limit}`);
  }
  const over = sizes.filter(({ bytes, limit }) => bytes > limit * 1e6);
  if (over.length > 0) throw new Error(`Too large: ${over.map(({ name }) => name).join('; ')}.`);
}
