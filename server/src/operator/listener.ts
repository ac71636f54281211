import { timingSafeEqual } from 'node:crypto';
import { once } from 'node:events';
import { createServer, type IncomingMessage, type ServerResponse } from 'node:http';
import type { AddressInfo } from 'node:net';
import { json } from 'node:stream/consumers';
import type { Context } from '../context';
import { randomToken } from '../tokens';
import { removeAddress, writeAddress } from './address-file';
import type { OperatorCommand } from './command';
import { errorLine } from './error-line';
import { commandRequest, LOOPBACK, type CommandEvent } from './protocol';

function hasKey(request: IncomingMessage, key: string) {
  const given = Buffer.from(request.headers.authorization ?? '');
  const expected = Buffer.from(`Bearer ${key}`);
  return given.length === expected.length && timingSafeEqual(given, expected);
}

/**
 * Runs operator commands inside the server, because only one process can open the embedded
 * database. It has a loopback port of its own, so that no proxy in front can ever reach it.
 */
export async function startOperatorListener(ctx: Context, commands: OperatorCommand[]) {
  const key = randomToken(256);
  const running = new Map<AbortController, Promise<void>>();

  async function answer(request: IncomingMessage, response: ServerResponse, signal: AbortSignal) {
    const send = (event: CommandEvent) => response.write(`${JSON.stringify(event)}\n`);
    const progress = (text: string) => send({ type: 'progress', text });
    response.writeHead(200, { 'content-type': 'application/jsonl', connection: 'close' });
    response.flushHeaders();
    try {
      const { name, input } = commandRequest.parse(await json(request));
      const command = commands.find((known) => known.name === name);
      if (!command) throw new Error(`The running server has no "${name}" command. Restart it.`);
      send({ type: 'output', ...(await command.run(input, { ctx, progress, signal })) });
    } catch (error) {
      send({ type: 'error', text: errorLine(error) });
    }
    response.end();
  }

  const server = createServer((request, response) => {
    if (!hasKey(request, key)) {
      response.writeHead(401, { connection: 'close' }).end();
      return;
    }
    const controller = new AbortController();
    response.once('close', () => controller.abort(new Error('The caller went away.')));
    running.set(
      controller,
      answer(request, response, controller.signal).finally(() => running.delete(controller)),
    );
  });
  await once(server.listen(0, LOOPBACK), 'listening');
  const address = { port: (server.address() as AddressInfo).port, key };
  await writeAddress(ctx.settings, address);

  return {
    /** Resolves once no command is using the database. */
    async stop() {
      server.close();
      for (const controller of running.keys()) controller.abort(new Error('The server stopped.'));
      await Promise.all(running.values());
      await removeAddress(ctx.settings, address);
    },
  };
}
