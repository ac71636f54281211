import { LIMITS } from '@hjs/domain/limits';
import { clientFrame, clientId, CLOSE_CODES } from '@hjs/domain/schemas/conversation';
import type { MemoryStore } from 'express-rate-limit';
import type { WebSocket } from 'ws';
import { id } from '@hjs/domain/schemas/fields';
import { z } from 'zod';
import type { Context } from '../../context';
import { ApiError, parseInput, tooManyRequests } from '../../http/api-error';
import { resumeSession } from '../../http/session';
import type { LimitPerKey } from '../../limit-per-key';
import { describeError } from '../../log';
import { closeConversation } from '../conversations/presence';
import type { Ticket } from './admission';
import { createClient, sendFrame, type Client } from './client';
import { actOn } from './frames';
import type { Hub } from './hub';

interface Shared {
  ctx: Context;
  hub: Hub;
  inOrder: LimitPerKey<WebSocket>;
  frameCounts: MemoryStore;
}

/** After these, a later message could be stored ahead of the refused one, so the socket closes. */
const CLOSING_REFUSALS: Record<string, number> = {
  unauthenticated: CLOSE_CODES.unauthenticated,
  rate_limited: CLOSE_CODES.rateLimited,
};

/** What an error repeats of the frame that it refuses. */
const echoed = z.object({
  clientId: clientId.optional().catch(undefined),
  conversationId: id.optional().catch(undefined),
});

/** What is not JSON fails the frame's schema like any other wrong value. */
function parseJson(data: Buffer): unknown {
  try {
    return JSON.parse(data.toString());
  } catch {
    return undefined;
  }
}

/** Serves one socket: signs it in, then handles its frames one at a time, in order. */
export function serveSocket(
  { ctx, hub, inOrder, frameCounts }: Shared,
  socket: WebSocket,
  ticket: Ticket,
) {
  let client: Client | undefined;
  let waiting = 0;
  const deadline = setTimeout(
    () => void ticket.refusal().then(refuse),
    LIMITS.chatSignInSeconds * 1000,
  );

  function refuse(error: unknown, input?: unknown) {
    if (!(error instanceof ApiError)) {
      ctx.log.error('A chat frame failed', describeError(error));
      socket.close(CLOSE_CODES.serverFault);
      return;
    }
    const { code, message } = error;
    sendFrame(socket, { type: 'error', code, message, ...echoed.safeParse(input).data });
    if (code in CLOSING_REFUSALS) socket.close(CLOSING_REFUSALS[code]);
  }

  async function count(userId: string) {
    const { totalHits } = await frameCounts.increment(userId);
    if (totalHits > LIMITS.chatFramesPerMinute) {
      throw tooManyRequests('Too many messages. Wait a minute and try again.');
    }
  }

  async function signIn(input: unknown) {
    const frame = clientFrame.safeParse(input).data;
    const session = frame?.type === 'auth' && (await resumeSession(ctx, frame.token));
    if (!session) throw await ticket.refusal();
    ticket.signedIn();
    await count(session.user.id);
    client = createClient(socket, session.user.id, session.sessionId);
    await hub.join(client);
    sendFrame(socket, { type: 'ready' });
  }

  async function handle(input: unknown) {
    if (!client) return signIn(input);
    await count(client.userId);
    const answer = await actOn(ctx, client, parseInput(clientFrame, input));
    if (answer) sendFrame(socket, answer);
  }

  socket.on('message', (data: Buffer) => {
    clearTimeout(deadline);
    // Reading no further leaves a fast sender's backlog in its own buffers, not in our memory.
    if (++waiting > 1) socket.pause();
    void inOrder(socket, async () => {
      if (socket.readyState === socket.OPEN) {
        const input = parseJson(data);
        await handle(input).catch((error: unknown) => refuse(error, input));
      }
      if (--waiting === 0) socket.resume();
    });
  });

  // An oversized or broken frame: `ws` has already closed the socket with the matching code.
  socket.on('error', () => undefined);

  socket.on('close', () => {
    clearTimeout(deadline);
    void inOrder(socket, async () => {
      if (!client) return;
      hub.leave(client);
      if (client.hasOpenConversation)
        await closeConversation(ctx.db, client.socketId).catch(refuse);
    });
  });
}
