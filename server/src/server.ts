import { once } from 'node:events';
import { createServer, type Server } from 'node:http';
import type { AddressInfo } from 'node:net';
import { closeContext, openContext, type Context, type ContextOptions } from './context';
import { attachments, dueWork, pages, routes, workers } from './features/all';
import { issuerOrigins } from './features/auth/issuers';
import { createApp } from './http/app';
import { databaseMaintenance, startDueWork, type DueWork } from './scheduler/due-work';
import type { Settings } from './settings';

const SHUTDOWN_GRACE_MS = 10_000;

export interface RunningServer {
  ctx: Context;
  /** Where it listens, which behind a proxy is not the public URL. */
  url: string;
  stop(): Promise<void>;
}

export interface ServerOptions extends ContextOptions {
  /** Whether this process runs the queue and the due work. */
  background?: boolean;
  /** Runs on the migrated database before the first request is taken. */
  prepare?: (ctx: Context) => Promise<void>;
  /** Runs beside the features' own. */
  moreDueWork?: DueWork[];
}

async function listen(server: Server, { port, host }: Settings) {
  try {
    await once(server.listen(port, host), 'listening');
  } catch (error) {
    if ((error as NodeJS.ErrnoException).code !== 'EADDRINUSE') throw error;
    throw new Error(`Port ${port} is in use. Stop the other program or set PORT.`, {
      cause: error,
    });
  }
  const { address, family, port: bound } = server.address() as AddressInfo;
  return `http://${family === 'IPv6' ? `[${address}]` : address}:${bound}`;
}

/** Lets requests under way finish, for a while. */
async function close(server: Server) {
  const idle = setInterval(() => {
    server.closeIdleConnections();
  }, 50);
  const deadline = setTimeout(() => {
    server.closeAllConnections();
  }, SHUTDOWN_GRACE_MS);
  await new Promise((done) => server.close(done));
  clearInterval(idle);
  clearTimeout(deadline);
}

export async function startServer(
  given: Settings,
  { background = true, prepare, moreDueWork = [], ...options }: ServerOptions = {},
): Promise<RunningServer> {
  const settings = { ...given };
  const ctx = await openContext(settings, workers, options);
  const cleanUps = [() => closeContext(ctx)];
  const stop = async () => {
    for (const cleanUp of cleanUps.splice(0).reverse()) await cleanUp();
  };
  try {
    await prepare?.(ctx);
    const server = createServer(createApp(ctx, { routes, pages, origins: issuerOrigins }));
    cleanUps.push(() => close(server), ...attachments.map((attach) => attach(ctx, server)));
    const url = await listen(server, settings);
    // With PORT=0 the default public URL learns its port only now.
    settings.publicUrl = settings.publicUrl.replace(/:0$/, `:${new URL(url).port}`);
    if (background) {
      await ctx.queue.start(ctx);
      const scheduler = startDueWork(ctx, [...dueWork, ...moreDueWork, databaseMaintenance]);
      cleanUps.push(() => scheduler.stop());
    }
    return { ctx, url, stop };
  } catch (error) {
    await stop();
    throw error;
  }
}
