import type { ReportInput } from '@hjs/domain/api/moderation';
import { LIMITS } from '@hjs/domain/limits';
import { DAY_MS } from '@hjs/domain/rules/calendar';
import type { Context } from '../../context';
import type { Db } from '../../db/database';
import { withLock } from '../../db/locks';
import type { ReportRow } from '../../db/tables/moderation';
import { found, tooManyRequests } from '../../http/api-error';

/** A block does not stand in the way: people often block first and report afterwards. */
async function subjectOf(db: Db, candidateId: string, { jobId, conversationId }: ReportInput) {
  if (jobId) {
    const job = found(await db('jobs').where({ id: jobId }).first(), 'job');
    return { recruiterId: job.recruiterId, excerpts: [job.title] };
  }
  const own = db('conversations').where({ id: conversationId, candidateId });
  const { recruiterId } = found(await own.first(), 'conversation');
  const latest = await db('messages')
    .where({ conversationId, senderId: recruiterId })
    .orderBy('seq', 'desc')
    .limit(LIMITS.reportedMessages)
    .pluck('text');
  return { recruiterId, excerpts: latest.reverse() };
}

export const addReport = (ctx: Context, candidateId: string, input: ReportInput) =>
  withLock(ctx.db, `reports:${candidateId}`, async (trx) => {
    const createdAt = ctx.clock.now();
    const subject = await subjectOf(trx, candidateId, input);
    const today = await trx('reports')
      .where({ candidateId })
      .where('createdAt', '>', new Date(createdAt.getTime() - DAY_MS))
      .pluck('id');
    if (today.length >= LIMITS.reportsPerDay) {
      throw tooManyRequests(`You can send ${LIMITS.reportsPerDay} reports a day. Try tomorrow.`);
    }
    const [row] = await trx('reports').insert(
      { ...input, ...subject, candidateId, createdAt },
      'id',
    );
    return found(row, 'report');
  });

export type ListedReport = Omit<ReportRow, 'candidateId' | 'recruiterId'> & {
  /** Email addresses. */
  recruiter: string;
  candidate: string;
};

export const latestReports = (db: Db, limit: number) =>
  db('reports')
    .join('users as recruiter', 'recruiter.id', 'recruiterId')
    .join('users as candidate', 'candidate.id', 'candidateId')
    .where({ 'recruiter.deletedAt': null, 'candidate.deletedAt': null })
    .orderByRaw('reports.created_at desc, reports.id')
    .limit(limit)
    .select<ListedReport[]>(
      ...['reports.id', 'reports.createdAt', 'jobId', 'conversationId', 'reason', 'excerpts'],
      ...['recruiter.email as recruiter', 'candidate.email as candidate'],
    );
