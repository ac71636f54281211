import { fileURLToPath } from 'node:url';
import { callerPath } from '../operator/caller-path';

/** The environment as `readSettings` should see it. The web build sits beside the bundle. */
export function environment(): NodeJS.ProcessEnv {
  const { DATA_DIR, WEB_DIR } = process.env;
  return {
    ...process.env,
    DATA_DIR: DATA_DIR ? callerPath(DATA_DIR) : undefined,
    WEB_DIR: WEB_DIR ? callerPath(WEB_DIR) : fileURLToPath(new URL('web', import.meta.url)),
  };
}
