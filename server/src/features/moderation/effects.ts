import { applicationPath, conversationPath } from '@hjs/domain/links';
import { DAY_MS } from '@hjs/domain/rules/calendar';
import type { Context } from '../../context';
import type { Db } from '../../db/database';
import { deleteWorkMentioning } from '../../scheduler/queue-store';
import { conversationActivity } from '../conversations/activity';
import { refreshApps } from '../notifications/changes';

/** A recruiter and one candidate, or without `candidateId` all candidates. */
interface Between {
  recruiterId: string;
  candidateId?: string;
}

const REVOKE_SENT_LINKS = `
  update share_links set revoked_at = :now from conversations
  where conversations.id = any(:conversationIds) and user_id = candidate_id and revoked_at is null
    and exists (
      select from messages where conversation_id = conversations.id and strpos(text, token) > 0
    )`;

const WITHDRAW_NOTICES = `
  update notifications set withdrawn = true
  from json_to_recordset(?) as about ("userId" uuid, url text)
  where user_id = about."userId" and notifications.url = about.url`;

/**
 * Stops what `notBarred` cannot: notifications and mail that are already on their way, and share
 * links that the recruiter got in chat, which open without an account.
 */
export async function cutOff(ctx: Context, trx: Db, between: Between) {
  const { recruiterId, candidateId } = between;
  const conversations = await trx('conversations').where(between);
  const conversationIds = conversations.map(({ id }) => id);
  const applications = await trx('applications')
    .join('jobs', 'jobs.id', 'jobId')
    .where({ recruiterId, ...(candidateId && { userId: candidateId }) })
    .select<{ id: string; userId: string }[]>('applications.id', 'userId');
  const notices = [
    ...applications.map(({ id, userId }) => ({ userId, url: applicationPath(id) })),
    ...conversations.flatMap(({ id, candidateId }) =>
      [candidateId, recruiterId].map((userId) => ({ userId, url: conversationPath(id) })),
    ),
  ];
  await trx.raw(WITHDRAW_NOTICES, [JSON.stringify(notices)]);
  await trx.raw(REVOKE_SENT_LINKS, { now: ctx.clock.now(), conversationIds });
  await deleteWorkMentioning(trx, [...conversationIds, ...applications.map(({ id }) => id)]);
}

/** Has open apps read what they show again, and briefs rebuilt when they are next read. */
export async function announceChange(ctx: Context, trx: Db, between: Between) {
  const { recruiterId, candidateId } = between;
  // Version 0 fits no profile. A brief older than this is rebuilt in any time zone.
  await trx('briefs')
    .where(candidateId ? { userId: candidateId } : {})
    .where('builtAt', '>', new Date(ctx.clock.now().getTime() - 2 * DAY_MS))
    .update({ matchVersion: 0 });
  if (candidateId) await refreshApps(ctx, trx, [candidateId, recruiterId]);
  for (const conversation of await trx('conversations').where(between)) {
    await ctx.events.publish(trx, conversationActivity, {
      kind: 'changed',
      conversationId: conversation.id,
      userIds: [conversation.candidateId, recruiterId],
    });
  }
}
