import { once } from 'node:events';
import { LIMITS } from '@hjs/domain/limits';
import { CHAT_PATH, CLOSE_CODES } from '@hjs/domain/schemas/conversation';
import { WebSocketServer, type WebSocket } from 'ws';
import { perMinuteCounter } from '../../http/rate-limits';
import { limitPerKey } from '../../limit-per-key';
import type { Feature } from '../feature';
import { createAdmission } from './admission';
import { serveSocket } from './connection';
import { createHub } from './hub';

const HEARTBEAT_MS = 30_000;
const GOODBYE_MS = 1000;

/** Drops each socket that has shown no life since the beat before. */
function startHeartbeat(sockets: WebSocketServer) {
  const silent = new WeakSet<WebSocket>();
  sockets.on('connection', (socket) => {
    for (const sign of ['pong', 'message']) socket.on(sign, () => silent.delete(socket));
  });
  return setInterval(() => {
    for (const socket of sockets.clients) {
      if (silent.has(socket)) socket.terminate();
      else socket.ping();
      silent.add(socket);
    }
  }, HEARTBEAT_MS).unref();
}

async function closeAll(sockets: WebSocketServer) {
  const closed = once(sockets, 'close');
  sockets.close();
  for (const socket of sockets.clients) socket.close(CLOSE_CODES.restarting);
  const deadline = setTimeout(() => {
    for (const socket of sockets.clients) socket.terminate();
  }, GOODBYE_MS);
  await closed;
  clearTimeout(deadline);
}

export const socket: Feature = {
  attach(ctx, server) {
    const maxPayload = LIMITS.chatFrameBytes;
    const sockets = new WebSocketServer({ noServer: true, path: CHAT_PATH, maxPayload });
    const hub = createHub(ctx);
    const inOrder = limitPerKey<WebSocket>(1);
    const frameCounts = perMinuteCounter();
    const admission = createAdmission(ctx);
    const heartbeat = startHeartbeat(sockets);

    sockets.on('connection', (client, request) =>
      serveSocket({ ctx, hub, inOrder, frameCounts }, client, admission.admit(client, request)),
    );
    server.on('upgrade', (request, stream, head) => {
      sockets.handleUpgrade(request, stream, head, (client) =>
        sockets.emit('connection', client, request),
      );
    });

    return async () => {
      clearInterval(heartbeat);
      await closeAll(sockets);
      await inOrder.onIdle();
      await hub.stop();
      frameCounts.shutdown();
      admission.stop();
    };
  },
};
