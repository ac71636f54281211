import { once } from 'node:events';
import { operatorCommands } from '../operator/commands/all';
import { startOperatorListener } from '../operator/listener';
import { startServer, type ServerOptions } from '../server';
import type { Settings } from '../settings';
import { createOpener } from './opener';
import { stopSignal } from './stop-signal';

interface ServeOptions extends ServerOptions {
  /** Printed under the address. */
  notes: string[];
}

/** Runs the server and its operator listener until the process is told to stop. */
export async function serve(settings: Settings, { notes, ...options }: ServeOptions) {
  const signal = stopSignal();
  const stopped = once(signal, 'abort');
  const opener = createOpener({ mayCreate: true, tell: console.log }, signal);
  const server = await startServer(settings, { ...options, opener });
  try {
    const operator = await startOperatorListener(server.ctx, operatorCommands);
    const address = `${server.ctx.settings.publicUrl}/app/`;
    console.log([`Healthcare Job Search is running at ${address}`, ...notes].join('\n'));
    await stopped;
    await operator.stop();
  } finally {
    await server.stop();
  }
}
