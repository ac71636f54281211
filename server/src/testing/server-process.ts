import { execFile, spawn } from 'node:child_process';
import { once } from 'node:events';
import { fileURLToPath } from 'node:url';
import { promisify } from 'node:util';
import { freePort } from './free-port';

export const REPOSITORY = fileURLToPath(new URL('../../..', import.meta.url));

export interface ProcessOptions {
  /** Settings. None is inherited, so a developer's own DATABASE_URL is never touched. */
  env?: Record<string, string>;
  cwd?: string;
  /** The program and its first arguments; by default the server bundle, rebuilt when stale. */
  program?: [string, ...string[]];
}

let building: Promise<unknown> | undefined;

async function bundle(): Promise<[string, string]> {
  building ??= promisify(execFile)(process.execPath, [
    `${REPOSITORY}scripts/bootstrap.js`,
    'server',
  ]);
  await building;
  return [process.execPath, `${REPOSITORY}dist/cli.js`];
}

/** Starts the command line, whose `output` grows until it has `ended`. */
export async function launch(args: string[], { env, cwd, program }: ProcessOptions) {
  const [command, ...leading] = program ?? (await bundle());
  const { PATH, HOME, TMPDIR } = process.env;
  const child = spawn(command, [...leading, ...args], {
    cwd,
    env: { PATH, HOME, TMPDIR, ...env },
    stdio: ['ignore', 'pipe', 'pipe'],
  });
  const output = { stdout: '', stderr: '' };
  child.stdout.setEncoding('utf8').on('data', (text: string) => (output.stdout += text));
  child.stderr.setEncoding('utf8').on('data', (text: string) => (output.stderr += text));
  const ended = once(child, 'close').then(() => ({ code: child.exitCode, ...output }));
  return { child, output, ended };
}

/** Runs the command line to its end, as an operator would. A failure is returned, not thrown. */
export async function runCli(args: string[], options: ProcessOptions = {}) {
  return (await launch(args, options)).ended;
}

/** Starts `start` or `demo` as a child process, on a free port unless `env.PORT` names one. */
export async function startServerProcess({
  command = 'start',
  ...options
}: ProcessOptions & { command?: 'start' | 'demo' }) {
  const port = options.env?.PORT ?? String(await freePort());
  const { child, output, ended } = await launch([command], {
    ...options,
    env: { ...options.env, PORT: port },
  });
  const killOnExit = () => child.kill('SIGKILL');
  process.once('exit', killOnExit);
  child.once('close', () => process.off('exit', killOnExit));

  await new Promise<void>((resolve, reject) => {
    child.stdout.on('data', function watch() {
      if (!output.stdout.includes('Healthcare Job Search is running')) return;
      child.stdout.off('data', watch);
      resolve();
    });
    ended.then(({ stderr }) => reject(new Error(`The server did not start: ${stderr}`)), reject);
  });

  return {
    url: `http://127.0.0.1:${port}`,
    pid: child.pid,
    /** What it has printed so far. */
    output,
    /** Resolves with the exit code and the output. SIGKILL makes it a crash. */
    stop(signal: NodeJS.Signals = 'SIGTERM') {
      child.kill(signal);
      return ended;
    },
  };
}

export type ServerProcess = Awaited<ReturnType<typeof startServerProcess>>;
