import { mkdirSync, renameSync, writeFileSync } from 'node:fs';
import { dirname } from 'node:path';
import { build } from 'esbuild';
import manifest from '../../package.json';
import { thirdPartyNotices } from './notices';
import type { Target } from './target';

/** Knex and pg name these, but load them only when asked for another driver. */
const UNUSED_DRIVERS = [
  'better-sqlite3',
  'mariadb',
  'mysql',
  'mysql2',
  'oracledb',
  'pg-native',
  'pg-query-stream',
  'sqlite3',
  'tedious',
];

/** The bundled CommonJS packages expect a `require`, which an ES module lacks. */
const BANNER = `#!/usr/bin/env node
import { createRequire as createBundleRequire } from 'node:module';
const require = createBundleRequire(import.meta.url);`;

export const server: Target = {
  name: 'server',
  label: 'the server',
  inputs: ['server/src', 'domain/src', 'package.json', 'package-lock.json', 'scripts/build'],
  output: 'dist/cli.js',
  async build() {
    const { outputFiles, metafile } = await build({
      entryPoints: ['server/src/cli/main.ts'],
      bundle: true,
      platform: 'node',
      target: 'node20',
      format: 'esm',
      // The package's own dependencies carry WebAssembly or native code, so npm installs them.
      external: [...Object.keys(manifest.dependencies), ...UNUSED_DRIVERS],
      banner: { js: BANNER },
      metafile: true,
      write: false,
      logLevel: 'silent',
    });
    // Renamed into place, since an operator command may rebuild while a server is starting.
    const draft = `${server.output}.${process.pid}`;
    mkdirSync(dirname(draft), { recursive: true });
    writeFileSync(draft, outputFiles.map((file) => file.text).join(''), { mode: 0o755 });
    renameSync(draft, server.output);
    writeFileSync('dist/THIRD-PARTY-NOTICES.txt', thirdPartyNotices(Object.keys(metafile.inputs)));
  },
};
