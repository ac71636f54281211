import { runQuietly } from './run-quietly';
import type { Target } from './target';

const SCRIPT = 'server/scripts/build-cities.ts';

export const cities: Target = {
  name: 'cities',
  label: 'the city list',
  inputs: [
    SCRIPT,
    'server/src/features/cities/town-key.ts',
    'domain/src/catalog/states.ts',
    'package-lock.json',
  ],
  output: 'server/src/features/cities/cities.generated.json',
  build() {
    runQuietly(process.execPath, ['--import=tsx', SCRIPT]);
  },
};
