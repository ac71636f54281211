import type { Context } from '../context';
import { markRead, sendMessage, startConversation } from '../features/conversations/service';

const LINES = [
  ['recruiter', 'Hi Jordan, thanks for accepting. Ask me anything about the role.'],
  ['candidate', 'Thanks! What is the usual ratio on nights, and how do weekends work?'],
  ['recruiter', 'Two patients per nurse, and every third weekend. The unit schedules itself.'],
  ['recruiter', 'Could you share your license and ACLS? The ribbon button below makes a link.'],
] as const;

/** About a job that the sample nurse has applied to. The last two replies are unread. */
export async function loadSampleConversation(
  ctx: Context,
  recruiterId: string,
  candidateId: string,
) {
  const application = await ctx
    .db('applications')
    .where({ userId: candidateId })
    .whereNotNull('jobId')
    .orderBy('createdAt')
    .first('jobId');
  const conversationId = await ctx.db.transaction((trx) =>
    startConversation(ctx, trx, { candidateId, recruiterId }, application?.jobId ?? null),
  );
  const ids = { recruiter: recruiterId, candidate: candidateId };
  for (const [index, [role, text]] of LINES.entries()) {
    await markRead(ctx, ids[role], conversationId, index);
    await sendMessage(ctx, ids[role], { conversationId, clientId: `sample-${index}`, text });
  }
  // Nobody is waiting for a sample reply, so it earns no email.
  await ctx.db('conversationMembers').where({ conversationId }).update({ mailDueAt: null });
}
