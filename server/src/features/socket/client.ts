import { randomUUID } from 'node:crypto';
import { LIMITS } from '@hjs/domain/limits';
import type { ServerFrame } from '@hjs/domain/schemas/conversation';
import type { WebSocket } from 'ws';

/** A socket that has signed in. */
export interface Client {
  socket: WebSocket;
  socketId: string;
  userId: string;
  sessionId: string;
  hasOpenConversation: boolean;
}

export const createClient = (socket: WebSocket, userId: string, sessionId: string): Client => ({
  socket,
  socketId: randomUUID(),
  userId,
  sessionId,
  hasOpenConversation: false,
});

/** A reader that falls far behind is dropped. It catches up over HTTP when it comes back. */
export function sendFrame(socket: WebSocket, frame: ServerFrame) {
  if (socket.readyState !== socket.OPEN) return;
  if (socket.bufferedAmount > LIMITS.chatUnsentBytes) socket.terminate();
  else socket.send(JSON.stringify(frame));
}
