import { conversationPath } from '@hjs/domain/links';
import type { Context } from '../../context';
import type { Db } from '../../db/database';
import type { MemberRow } from '../../db/tables/chat';
import { notBarred } from '../../db/tables/moderation';
import type { DueWork } from '../../scheduler/due-work';
import { queueMail } from '../notifications/mail';
import { notify } from '../notifications/notify';
import { messageNotices, namesOf, type AddressedMessage } from './notices';

const BATCH_SIZE = 100;

/** Clears each due time and acts on it in one transaction, so that one process does it, once. */
async function forEachDue(
  ctx: Context,
  column: 'pushDueAt' | 'mailDueAt',
  act: (ctx: Context, trx: Db, members: MemberRow[]) => Promise<void>,
) {
  const takeBatch = async (trx: Db) => {
    const due = trx('conversationMembers')
      .where(column, '<=', ctx.clock.now())
      .limit(BATCH_SIZE)
      .forUpdate()
      .skipLocked();
    const members = await due;
    if (members.length === 0) return 0;
    const batch = () =>
      trx('conversationMembers').whereIn(['conversationId', 'userId'], members.map(keyOf));
    await batch().update({ [column]: null });
    const reachable = await batch()
      .join('conversations', 'conversations.id', 'conversationId')
      .whereRaw(notBarred('conversations.candidate_id', 'conversations.recruiter_id'))
      .select<MemberRow[]>('conversationMembers.*');
    if (reachable.length > 0) await act(ctx, trx, reachable);
    return members.length;
  };
  while ((await ctx.db.transaction(takeBatch)) === BATCH_SIZE);
}

const keyOf = ({ conversationId, userId }: MemberRow) => [conversationId, userId];

async function pushLatest(ctx: Context, trx: Db, members: MemberRow[]) {
  const latest = await trx('conversationMembers as member')
    .whereIn(['member.conversationId', 'userId'], members.map(keyOf))
    .joinRaw(
      `cross join lateral (
         select * from messages
         where conversation_id = member.conversation_id and sender_id = member.partner_id
         order by seq desc limit 1) message`,
    )
    .select<AddressedMessage[]>('message.*', 'userId as recipientId');
  await notify(ctx, trx, await messageNotices(trx, latest));
}

async function mail(ctx: Context, trx: Db, members: MemberRow[]) {
  const names = await namesOf(
    trx,
    members.map(({ partnerId }) => partnerId),
  );
  const mails = members.flatMap(({ userId, partnerId, conversationId }) => {
    const name = names.get(partnerId);
    if (name === undefined) return [];
    const link = `${ctx.settings.publicUrl}/app${conversationPath(conversationId)}`;
    const text = `${name} sent you a message. Read it in the app's Inbox, or here:\n\n${link}`;
    return [{ userId, subject: `New message from ${name}`, text }];
  });
  await queueMail(ctx, trx, mails);
}

export const unreadReminders: DueWork = {
  name: 'unread messages',
  async run(ctx) {
    await forEachDue(ctx, 'pushDueAt', pushLatest);
    await forEachDue(ctx, 'mailDueAt', mail);
    await ctx.db('openConversations').where('expiresAt', '<=', ctx.clock.now()).delete();
  },
};
