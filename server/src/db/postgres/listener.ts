import { setTimeout as sleep } from 'node:timers/promises';
import pg from 'pg';
import type { Logger } from 'winston';
import type { Database } from '../database';

const RECONNECT_DELAY_MS = 500;

interface Subscription {
  channel: string;
  onPayload: (text: string) => void;
  onResume: () => void;
}

/** Holds one connection for LISTEN, outside the pool, and replaces it whenever it is lost. */
export function createListener(
  config: pg.ClientConfig,
  log: Logger,
): Pick<Database, 'listen' | 'close'> {
  const subscriptions: Subscription[] = [];
  let connection: Promise<pg.Client | undefined> | undefined;
  let closed = false;

  const listenOn = (client: pg.Client, channel: string) =>
    client.query(`LISTEN ${pg.escapeIdentifier(channel)}`);

  async function connect(): Promise<pg.Client> {
    const client = new pg.Client(config);
    // Ending the client turns every failure into the one 'end' event handled below.
    client.on('error', () => void client.end());
    client.on('notification', ({ channel, payload = '' }) => {
      for (const each of subscriptions) if (each.channel === channel) each.onPayload(payload);
    });
    try {
      await client.connect();
      for (const { channel } of subscriptions) await listenOn(client, channel);
    } catch (error) {
      await client.end();
      throw error;
    }
    return client.once('end', () => {
      if (closed) return;
      log.warn('Lost the connection for database notifications; reconnecting');
      connection = reconnect();
    });
  }

  async function reconnect(): Promise<pg.Client | undefined> {
    while (!closed) {
      const client = await connect().catch(() => sleep(RECONNECT_DELAY_MS, undefined));
      if (client) {
        log.info('Database notifications are back');
        for (const { onResume } of subscriptions) onResume();
        return client;
      }
    }
    return undefined;
  }

  return {
    async listen(channel, onPayload, onResume) {
      connection ??= connect().catch((error: unknown) => {
        connection = undefined;
        throw error;
      });
      const client = await connection;
      subscriptions.push({ channel, onPayload, onResume });
      if (client) await listenOn(client, channel);
    },
    async close() {
      closed = true;
      const client = await connection?.catch(() => undefined);
      await client?.end();
    },
  };
}
