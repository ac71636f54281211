import type { Db } from '../database';

export interface Pair {
  candidateId: string;
  recruiterId: string;
}

export interface ReportRow extends Pair {
  id: string;
  jobId: string | null;
  conversationId: string | null;
  excerpts: string[];
  reason: string;
  createdAt: Date;
}

declare module 'knex/types/tables' {
  interface Tables {
    blocks: Pair & { createdAt: Date };
    reports: ReportRow;
  }
}

/**
 * SQL for an array of the recruiters with whom nothing passes: those whom the candidate has
 * blocked, and the suspended. `candidate` is SQL too: a column with its table, or a placeholder.
 */
export const barredRecruiters = (candidate: string) => `array(
  select blocks.recruiter_id from blocks where blocks.candidate_id = ${candidate}
  union all
  select suspended.id from users as suspended where suspended.suspended_at is not null
)`;

/** The SQL condition on every job, message, invite and application that passes between two people. */
export const notBarred = (candidate: string, recruiter = 'jobs.recruiter_id') =>
  `${recruiter} <> all(${barredRecruiters(candidate)})`;

async function barredRecruiterIds(db: Db, candidateId: string) {
  const { rows } = await db.raw<{ rows: [{ ids: string[] }] }>(
    `select to_json(${barredRecruiters('?')}) as ids`,
    [candidateId],
  );
  return rows[0].ids;
}

export const isBarred = async (db: Db, { candidateId, recruiterId }: Pair) =>
  (await barredRecruiterIds(db, candidateId)).includes(recruiterId);
