import { resolve } from 'node:path';

const SCRIPTS = ['demo', 'start', 'operator'];

/** Makes a path absolute as its writer meant it: `npm run` moves to the repository root first. */
export function callerPath(path: string) {
  const { INIT_CWD = '', npm_lifecycle_event = '', npm_package_name } = process.env;
  // Other npm scripts pass these variables down too, and there the working directory is right.
  const wasMoved =
    npm_package_name === 'healthcare-job-search' && SCRIPTS.includes(npm_lifecycle_event);
  return wasMoved ? resolve(INIT_CWD, path) : resolve(path);
}
