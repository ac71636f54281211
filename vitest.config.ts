import { availableParallelism } from 'node:os';
import { defineConfig } from 'vitest/config';

const POSTGRES_TESTS = '**/*.postgres.test.ts';
const S3_TESTS = '**/*.s3.test.ts';
const FAULT_TESTS = '**/*.faults.test.ts';

/** The mode says which services are at hand, so a test is either run or not collected at all. */
function serverTests(mode: string) {
  if (mode === 's3') return { include: [`server/src/${S3_TESTS}`] };
  if (mode === 'faults') return { include: [`server/src/${FAULT_TESTS}`] };
  const include = ['server/{src,scripts}/**/*.test.ts'];
  if (mode === 'postgres') {
    return {
      include,
      exclude: [S3_TESTS, FAULT_TESTS],
      globalSetup: 'scripts/vitest/postgres-setup.ts',
    };
  }
  return { include, exclude: [POSTGRES_TESTS, S3_TESTS, FAULT_TESTS] };
}

const shared = {
  setupFiles: ['scripts/vitest/seed-properties.ts'],
  // These only catch a hang: no test may depend on the speed of the machine.
  testTimeout: 120_000,
  hookTimeout: 180_000,
  expect: { poll: { timeout: 60_000 } },
};

export default defineConfig(({ mode }) => ({
  test: {
    // Each worker holds a whole database in memory.
    maxWorkers: Math.min(availableParallelism(), 6),
    globalSetup: 'scripts/vitest/build-cities.ts',
    projects: [
      { test: { ...shared, name: 'domain', include: ['domain/src/**/*.test.ts'] } },
      { test: { ...shared, name: 'server', ...serverTests(mode) } },
    ],
  },
}));
