import { employerKey, employerOf } from '@hjs/domain/rules/brief-rules';
import { countByRule } from '@hjs/domain/rules/rule-counts';
import { id } from '@hjs/domain/schemas/fields';
import type { Context } from '../../context';
import type { Db } from '../../db/database';
import type { UserRow } from '../../db/tables/accounts';
import { requireJob } from '../jobs/policy';
import { withoutRules } from './candidates';
import { currentBrief } from './current-brief';
import { matchingJobs } from './matcher/find-matches';

const isRecruiterId = (employer: string) => id.safeParse(employer).success;

/** A facility goes by its own name, and a recruiter by their organization's. */
async function withNames(db: Db, employers: string[]) {
  const recruiters = await db('users')
    .whereIn('id', employers.filter(isRecruiterId))
    .where({ role: 'recruiter', deletedAt: null })
    .select('id', 'name', 'organization');
  const names = new Map(recruiters.map((one) => [one.id, one.organization ?? one.name]));
  return employers.map((employer) => ({
    employer,
    name: isRecruiterId(employer) ? (names.get(employer) ?? 'A former recruiter') : employer,
  }));
}

export async function countRuleEffects(ctx: Context, user: UserRow, jobId?: string) {
  const { index, seeker } = await currentBrief(ctx, user);
  const employers = [...(seeker.preferences.briefRules.hiddenEmployers ?? [])];
  if (jobId !== undefined) {
    const own = employerOf(await requireJob(ctx.db, user, jobId));
    if (!employers.some((one) => employerKey(one) === employerKey(own))) employers.push(own);
  }
  const jobs = matchingJobs(index, withoutRules(seeker)).map(({ job }) => job);
  return countByRule(seeker.preferences, jobs, await withNames(ctx.db, employers));
}
