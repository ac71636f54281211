import { createHash } from 'node:crypto';
import {
  existsSync,
  mkdirSync,
  readdirSync,
  readFileSync,
  rmSync,
  statSync,
  writeFileSync,
} from 'node:fs';
import { join } from 'node:path';

/** Something built from files. Paths are relative to the working directory, the repository root. */
export interface Target {
  name: string;
  /** Completes "Building …". */
  label: string;
  /** Files and folders. Tests inside a folder do not count. */
  inputs: string[];
  output: string;
  build(): void | Promise<void>;
}

const STAMPS = 'dist/.stamps';
const NOT_AN_INPUT =
  /^app\/(android|ios|dist)$|\/(\.[^/]*|node_modules|testing)$|\.(test\.tsx?|tsbuildinfo)$/;

function filesAt(path: string): string[] {
  const stats = statSync(path, { throwIfNoEntry: false });
  if (!stats) return [];
  if (!stats.isDirectory()) return [path];
  return readdirSync(path)
    .map((name) => join(path, name))
    .filter((entry) => !NOT_AN_INPUT.test(entry))
    .sort()
    .flatMap(filesAt);
}

/** By content, since a checkout or a rebase changes the times of files that did not change. */
function fingerprint({ inputs }: Target) {
  const hash = createHash('sha256');
  for (const file of inputs.flatMap(filesAt)) {
    const content = readFileSync(file);
    hash.update(`\0${file}\0${content.length}\0`).update(content);
  }
  return hash.digest('hex');
}

export async function buildIfStale(target: Target) {
  const stamp = join(STAMPS, target.name);
  const current = fingerprint(target);
  const isBuilt = existsSync(target.output) && existsSync(stamp);
  if (isBuilt && readFileSync(stamp, 'utf8') === current) return;

  console.error(`Building ${target.label}…`);
  // A build that is interrupted must not pass for the one before it.
  rmSync(stamp, { force: true });
  await target.build();
  mkdirSync(STAMPS, { recursive: true });
  writeFileSync(stamp, current);
}
