import { renameSync, rmSync } from 'node:fs';
import { createRequire } from 'node:module';
import { availableParallelism } from 'node:os';
import { resolve } from 'node:path';
import { runQuietly } from './run-quietly';
import { checkSizes, phoneSizes, webSizes } from './sizes';
import type { Target } from './target';

const inputs = ['app', 'domain/src', 'package-lock.json', 'scripts/build'];

/** Exports aside and then swaps, so a running server keeps its files until the build has worked. */
function expoExport(output: string, flags: string[], env: NodeJS.ProcessEnv = {}) {
  const expo = createRequire(resolve('app/package.json')).resolve('expo/bin/cli');
  const draft = resolve(`${output}.draft`);
  // Each worker loads Babel again, so more of them only slow a mostly cached build.
  const workers = String(Math.min(availableParallelism(), 2));
  runQuietly(
    process.execPath,
    [expo, 'export', '--output-dir', draft, '--max-workers', workers, ...flags],
    {
      cwd: 'app',
      env: {
        ...process.env,
        ...env,
        NODE_ENV: 'production',
        EXPO_OFFLINE: '1',
        EXPO_NO_TELEMETRY: '1',
      },
    },
  );
  rmSync(output, { recursive: true, force: true });
  renameSync(draft, output);
}

export const web: Target = {
  inputs,
  name: 'web',
  label: 'the app for the web',
  output: 'dist/web',
  build() {
    expoExport(web.output, ['--platform', 'web']);
    checkSizes(webSizes(web.output));
  },
};

// The Hermes compiler has no build for Linux on Arm.
const hasHermesCompiler = !(process.platform === 'linux' && process.arch.startsWith('arm'));

export const phones: Target = {
  inputs,
  name: 'phones',
  label: 'the iOS and Android bundles',
  output: 'dist/phones',
  build() {
    expoExport(
      phones.output,
      ['--platform=ios', '--platform=android', ...(hasHermesCompiler ? [] : ['--no-bytecode'])],
      // These bundles are only checked, never installed.
      { EXPO_PUBLIC_API_URL: 'https://jobs.example.com' },
    );
    checkSizes(phoneSizes(phones.output));
  },
};
