import { existsSync, readdirSync, readFileSync, statfsSync } from 'node:fs';
import { availableParallelism } from 'node:os';
import { defineConfig } from 'vitest/config';

/** The mode says which services are at hand, so a test is either run or not collected at all. */
function serverTests(mode: string) {
  const files = readdirSync('server/src', { recursive: true, encoding: 'utf8' })
    .filter((file) => file.endsWith('.test.ts'))
    .map((file) => `server/src/${file}`);
  return files.filter((file) => {
    const service = /\.(postgres|s3|faults)\.test\.ts$/.exec(file)?.[1];
    return service ? service === mode : mode !== 's3' && mode !== 'faults';
  });
}

const mocksModules = (file: string) => readFileSync(file, 'utf8').includes('vi.mock(');

/** Test databases are copied, flushed and deleted hundreds of times, which is cheaper in memory. */
function tmpdirInMemory() {
  if (!existsSync('/dev/shm')) return {};
  const { bavail, bsize } = statfsSync('/dev/shm');
  return bavail * bsize > 4 * 2 ** 30 ? { TMPDIR: '/dev/shm' } : {};
}

const project = (name: string, include: string[], isolate = false) => ({
  test: {
    name,
    include,
    // Files share their worker's modules, which take longer to load than most tests take to run.
    isolate,
    env: tmpdirInMemory(),
    setupFiles: ['scripts/vitest/each-file.ts'],
    // These only catch a hang: no test may depend on the speed of the machine.
    testTimeout: 120_000,
    hookTimeout: 180_000,
    expect: { poll: { timeout: 60_000 } },
  },
});

export default defineConfig(({ mode }) => {
  const files = serverTests(mode);
  return {
    test: {
      // Each worker holds a whole database in memory.
      maxWorkers: Math.min(availableParallelism(), 6),
      // The test issuer objects to being set up for tests.
      onConsoleLog: (text: string) => !text.includes('oidc-provider WARNING'),
      globalSetup: [
        'scripts/vitest/build-cities.ts',
        ...(mode === 'postgres' ? ['scripts/vitest/postgres-setup.ts'] : []),
      ],
      projects: [
        project('domain', ['domain/src/**/*.test.ts']),
        project(
          'server',
          files.filter((file) => !mocksModules(file)),
        ),
        project('server-isolated', files.filter(mocksModules), true),
      ],
    },
  };
});
