import { spawnSync, type SpawnSyncOptions } from 'node:child_process';

/** Runs a program to its end and returns its stdout. Its output is shown only if it fails. */
export function runQuietly(
  command: string,
  args: string[],
  options: Pick<SpawnSyncOptions, 'cwd' | 'env'> = {},
) {
  const { status, error, stdout, stderr } = spawnSync(command, args, {
    ...options,
    encoding: 'utf8',
    maxBuffer: 64 * 1024 * 1024,
  });
  if (error) throw error;
  if (status !== 0) throw new Error(`${stdout}${stderr}\nFailed: ${[command, ...args].join(' ')}`);
  return stdout;
}
