import { LIMITS } from '@hjs/domain/limits';
import { CLOSE_CODES, type ServerFrame } from '@hjs/domain/schemas/chat-frames';
import type { Context } from '../../context';
import { found } from '../../http/api-error';
import { describeError } from '../../log';
import { sessionsEnded } from '../auth/sessions';
import { conversationActivity, type Activity } from '../conversations/activity';
import { findMessage } from '../conversations/messages';
import { presentMessage } from '../conversations/presenter';
import { inboxChanged } from '../notifications/notify';
import { createLanes } from './lanes';
import { sendFrame, type Peer } from './peer';

async function frameFor({ db }: Context, activity: Activity): Promise<ServerFrame> {
  if (activity.kind === 'started') return { type: 'resync' };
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
  const peersByUser = new Map<string, Set<Peer>>();
  const deliveries = createLanes<string>();

  const peersOf = (userIds: Iterable<string>) =>
    [...userIds].flatMap((userId) => [...(peersByUser.get(userId) ?? [])]);

  function tell(peers: Peer[], frame: ServerFrame) {
    for (const { socket } of peers) sendFrame(socket, frame);
  }

  function signOut(peers: Peer[]) {
    for (const { socket } of peers) socket.close(CLOSE_CODES.unauthenticated, 'Signed out.');
  }

  /** A socket that may have missed something is closed: its client catches up on return. */
  async function orDrop(peers: Peer[], work: () => Promise<void>) {
    try {
      await work();
    } catch (error) {
      ctx.log.error('A chat delivery failed', describeError(error));
      for (const { socket } of peers) socket.close(CLOSE_CODES.serverFault);
    }
  }

  async function checkSessions(peers: Peer[]) {
    const ids = peers.map(({ sessionId }) => sessionId);
    const live = new Set(await ctx.db('sessions').whereRaw('id = any(?)', [ids]).pluck('id'));
    signOut(peers.filter(({ sessionId }) => !live.has(sessionId)));
  }

  function leave(peer: Peer) {
    const peers = peersByUser.get(peer.userId);
    if (peers?.delete(peer) && peers.size === 0) peersByUser.delete(peer.userId);
  }

  const subscriptions = [
    ctx.events.subscribe(conversationActivity, (activity) => {
      const peers = peersOf(activity.userIds);
      if (peers.length === 0) return;
      deliveries.run(activity.conversationId, () =>
        orDrop(peers, async () => tell(peers, await frameFor(ctx, activity))),
      );
    }),
    ctx.events.subscribe(inboxChanged, ({ userIds }) => {
      tell(peersOf(userIds), { type: 'notifications' });
    }),
    ctx.events.subscribe(sessionsEnded, async ({ userId, sessionId }) => {
      signOut(peersOf([userId]).filter((peer) => !sessionId || peer.sessionId === sessionId));
      if (sessionId) return;
      // All of a user's sessions end when the account is deleted, which its partners must see.
      const partnerIds = await ctx.db('conversationMembers').where({ userId }).pluck('partnerId');
      tell(peersOf(partnerIds), { type: 'resync' });
    }),
    ctx.events.onResume(async () => {
      const peers = peersOf(peersByUser.keys());
      await orDrop(peers, () => checkSessions(peers));
      tell(peers, { type: 'resync' });
      tell(peers, { type: 'notifications' });
    }),
  ];

  return {
    async join(peer: Peer) {
      const peers = peersByUser.get(peer.userId) ?? new Set();
      peersByUser.set(peer.userId, peers.add(peer));
      const [oldest] = peers;
      if (oldest && peers.size > LIMITS.chatSocketsPerUser) {
        leave(oldest);
        oldest.socket.close(CLOSE_CODES.tooManySockets, 'Too many connections.');
      }
      // A sign-out published since the token was checked has passed this socket by.
      await checkSessions([peer]);
    },
    leave,
    async stop() {
      for (const unsubscribe of subscriptions) unsubscribe();
      await deliveries.settled();
    },
  };
}

export type Hub = ReturnType<typeof createHub>;
