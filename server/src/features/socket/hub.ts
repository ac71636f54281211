import { LIMITS } from '@hjs/domain/limits';
import { CLOSE_CODES, type ServerFrame } from '@hjs/domain/schemas/conversation';
import type { Context } from '../../context';
import { found } from '../../http/api-error';
import { limitPerKey } from '../../limit-per-key';
import { describeError } from '../../log';
import { sessionsEnded } from '../auth/sessions';
import { conversationActivity, type Activity } from '../conversations/activity';
import { findMessage } from '../conversations/messages';
import { presentMessage } from '../conversations/presenter';
import { recordsChanged } from '../notifications/changes';
import { inboxChanged } from '../notifications/notify';
import { sendFrame, type Client } from './client';

async function frameFor({ db }: Context, activity: Activity): Promise<ServerFrame> {
  if (activity.kind === 'changed') return { type: 'resync' };
  const { conversationId, seq } = activity;
  if (activity.kind === 'read') {
    return { type: 'message.read', conversationId, seq, userId: activity.readerId };
  }
  if (activity.message) return { type: 'message.new', ...activity.message };
  const [row] = await findMessage(db, { conversationId, seq });
  return { type: 'message.new', ...presentMessage(found(row, 'message')) };
}

/** Knows this process's signed-in sockets, and tells them what any process has published. */
export function createHub(ctx: Context) {
  const clientsByUser = new Map<string, Set<Client>>();
  const inOrder = limitPerKey(1);

  const clientsOf = (userIds: Iterable<string>) =>
    [...userIds].flatMap((userId) => [...(clientsByUser.get(userId) ?? [])]);

  function tell(clients: Client[], frame: ServerFrame) {
    for (const { socket } of clients) sendFrame(socket, frame);
  }

  /** A socket that may have missed something is closed: its client catches up on return. */
  async function orDrop(clients: Client[], work: () => Promise<void>) {
    try {
      await work();
    } catch (error) {
      ctx.log.error('A chat delivery failed', describeError(error));
      for (const { socket } of clients) socket.close(CLOSE_CODES.serverFault);
    }
  }

  async function checkSessions(clients: Client[]) {
    if (clients.length === 0) return;
    const ids = clients.map(({ sessionId }) => sessionId);
    const live = new Set(await ctx.db('sessions').whereRaw('id = any(?)', [ids]).pluck('id'));
    for (const { socket, sessionId } of clients) {
      if (!live.has(sessionId)) socket.close(CLOSE_CODES.unauthenticated, 'Signed out.');
    }
  }

  function leave(client: Client) {
    const clients = clientsByUser.get(client.userId);
    if (clients?.delete(client) && clients.size === 0) clientsByUser.delete(client.userId);
  }

  const subscriptions = [
    ctx.events.subscribe(conversationActivity, (activity) => {
      const clients = clientsOf(activity.userIds);
      if (clients.length === 0) return;
      void inOrder(activity.conversationId, () =>
        orDrop(clients, async () => tell(clients, await frameFor(ctx, activity))),
      );
    }),
    ctx.events.subscribe(recordsChanged, ({ userId }) => {
      tell(clientsOf([userId]), { type: 'resync' });
    }),

    ctx.events.subscribe(inboxChanged, ({ userIds }) => {
      tell(clientsOf(userIds), { type: 'notifications' });
    }),
    ctx.events.subscribe(sessionsEnded, async ({ userId, cause }) => {
      const clients = clientsOf([userId]);
      await orDrop(clients, () => checkSessions(clients));
      if (cause !== 'account_gone') return;
      const partnerIds = await ctx.db('conversationMembers').where({ userId }).pluck('partnerId');
      tell(clientsOf(partnerIds), { type: 'resync' });
    }),
    ctx.events.onResume(async () => {
      const clients = clientsOf(clientsByUser.keys());
      await orDrop(clients, () => checkSessions(clients));
      tell(clients, { type: 'resync' });
      tell(clients, { type: 'notifications' });
    }),
  ];

  return {
    async join(client: Client) {
      const clients = clientsByUser.get(client.userId) ?? new Set();
      clientsByUser.set(client.userId, clients.add(client));
      const [oldest] = clients;
      if (oldest && clients.size > LIMITS.chatSocketsPerUser) {
        leave(oldest);
        oldest.socket.close(CLOSE_CODES.tooManySockets, 'Too many connections.');
      }
      // A sign-out published since the token was checked has passed this socket by.
      await checkSessions([client]);
    },
    leave,
    async stop() {
      for (const unsubscribe of subscriptions) unsubscribe();
      await inOrder.onIdle();
    },
  };
}

export type Hub = ReturnType<typeof createHub>;
