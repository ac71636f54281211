import { LIMITS } from '@hjs/domain/limits';
import type { MessagesQuery } from '@hjs/domain/schemas/conversation';
import type { Db } from '../../db/database';
import { readPage } from '../../db/paging';
import { found } from '../../http/api-error';
import { IS_CLOSED, membershipsOf, requireMembership } from './policy';
import { presentConversation, presentMessage, type InboxRow } from './presenter';

const inboxOf = (db: Db, userId: string) =>
  membershipsOf(db, userId).select<InboxRow[]>(
    db.raw(`
      conversations.id, last_message_at, member.unread_count, member.partner_id,
      partner.organization, ${IS_CLOSED} as is_closed,
      coalesce((select display_name from profiles where user_id = partner.id), partner.name)
        as partner_name,
      (select read_seq from conversation_members
        where conversation_id = conversations.id and user_id = partner.id) as partner_read_seq,
      (select json_build_object('id', id, 'title', title, 'facility', facility)
        from jobs where id = conversations.job_id) as job,
      (select json_build_object('id', applications.id, 'jobId', jobs.id, 'jobTitle', jobs.title)
        from applications join jobs on jobs.id = applications.job_id
        where applications.user_id = conversations.candidate_id
          and jobs.recruiter_id = conversations.recruiter_id
          -- To its recruiter, a deleted application is a withdrawn one.
          and (hidden_from_status is null or member.user_id = jobs.recruiter_id)
        order by jobs.id is distinct from conversations.job_id, applications.created_at desc
        limit 1) as application,
      (select json_build_object('senderId', sender_id, 'text', text)
        from messages where conversation_id = conversations.id and seq = last_seq) as last`),
  );

export async function listConversations(
  db: Db,
  userId: string,
  { page, partnerId }: { page: number; partnerId?: string },
) {
  const blocked = db('blocks').where({ candidateId: userId }).select('recruiterId');
  const query = inboxOf(db, userId)
    .whereNotIn('member.partnerId', blocked)
    .orderByRaw('last_message_at desc, conversations.id');
  if (partnerId) void query.where('member.partnerId', partnerId);
  const list = await readPage<InboxRow>(query, page);
  return { ...list, items: list.items.map(presentConversation) };
}

export async function readConversation(db: Db, userId: string, id: string) {
  const [row] = await inboxOf(db, userId).where('conversations.id', id);
  return presentConversation(found(row, 'conversation'));
}

export async function countUnread(db: Db, userId: string) {
  const row = await membershipsOf(db, userId)
    .where('unreadCount', '>', 0)
    .whereRaw(`not ${IS_CLOSED}`)
    .first<{ count: number | null }>(db.raw('sum(unread_count) as count'));
  return { count: row.count ?? 0 };
}

export async function listMessages(db: Db, userId: string, id: string, query: MessagesQuery) {
  const { isClosed } = await requireMembership(db, userId, id);
  if (isClosed) return { items: [] };
  const { page, before, after } = query;
  const messages = db('messages')
    .where({ conversationId: id })
    .orderBy('seq', after === undefined ? 'desc' : 'asc');
  if (after !== undefined) void messages.where('seq', '>', after);
  if (before !== undefined) void messages.where('seq', '<', before);
  const list = await readPage(messages, page, LIMITS.messagesPageSize);
  return { ...list, items: list.items.map(presentMessage).sort((a, b) => a.seq - b.seq) };
}
