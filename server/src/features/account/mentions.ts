import { conversationPath } from '@hjs/domain/links';
import type { Db } from '../../db/database';
import { deleteWorkMentioning, deleteWorkOf } from '../../scheduler/queue-store';

export const conversationsOf = (db: Db, userId: string) =>
  db('conversations').where({ candidateId: userId }).orWhere({ recruiterId: userId });

/** Removes the user's queued work, and others' notifications and queued mail that name them. */
export async function forgetMentions(trx: Db, userId: string) {
  const conversationIds = await conversationsOf(trx, userId).pluck('id');
  await deleteWorkOf(trx, userId);
  await deleteWorkMentioning(trx, conversationIds);
  await trx('notifications')
    .whereRaw(
      `user_id in (
         select partner_id from conversation_members where user_id = :userId
         union select candidate_id from invites where recruiter_id = :userId)`,
      { userId },
    )
    .whereRaw('(url = any(?) or strpos(key, ?) > 0)', [
      conversationIds.map(conversationPath),
      userId,
    ])
    .delete();
}
