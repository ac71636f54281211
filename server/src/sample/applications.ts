import { addDays, DAY_MS, localMoment } from '@hjs/domain/rules/calendar';
import type { Context } from '../context';
import type { UserRow } from '../db/tables/accounts';
import { apply } from '../features/applications/apply';
import { logInterview } from '../features/applications/interviews';
import { changeStatus } from '../features/applications/status';
import { addExternal } from '../features/applications/tracker';
import { credentialsOf } from '../features/credentials/policy';
import { addExperience } from '../features/profile/experiences';
import { todayOf } from '../today';
import { loadSampleApplicants } from './applicants';

async function loadExperience(ctx: Context, user: UserRow, today: string) {
  const monthStart = (daysAgo: number) => `${addDays(today, -daysAgo).slice(0, 8)}01`;
  await addExperience(ctx, user, {
    employer: 'Sample Bay Hospital',
    title: 'Staff Nurse II',
    unit: 'Medical ICU',
    startDate: monthStart(1400),
  });
  await addExperience(ctx, user, {
    employer: 'Sample Valley Medical Center',
    title: 'Staff Nurse',
    unit: 'Step-down',
    startDate: monthStart(2300),
    endDate: monthStart(1400),
  });
}

/** Experience, two applications to sample jobs, an external one and an upcoming interview. */
export async function loadSampleApplications(ctx: Context, candidate: UserRow) {
  const { db, clock } = ctx;
  const { id: userId, timeZone } = candidate;
  const today = todayOf(ctx, candidate);
  const daysAgo = (days: number): Context => ({
    ...ctx,
    clock: { now: () => new Date(clock.now().getTime() - days * DAY_MS) },
  });

  // What a load that was cut short left behind.
  await db('applications').where({ userId }).delete();
  await db('experiences').where({ userId }).delete();
  await loadExperience(ctx, candidate, today);

  // The oldest matches, which leaves the best ones for the visitor's own first application.
  const jobs = await db('jobs')
    .where({ profession: 'rn', specialty: 'icu', licenseStateRequired: 'CA', status: 'open' })
    .orderBy(['postedAt', 'id'])
    .limit(2);
  const current = await credentialsOf(db, userId).where('expiresOn', '>=', today);
  const choices = { includeExperience: true, sharedCredentialIds: current.map(({ id }) => id) };

  for (const [index, { id: jobId }] of jobs.entries()) {
    const row = await apply(daysAgo(index === 0 ? 6 : 2), candidate, { jobId, ...choices });
    if (index > 0) continue;
    await changeStatus(daysAgo(3), db, row, { status: 'interviewing', by: 'recruiter' });
    await loadSampleApplicants(daysAgo(7), jobId);
    await logInterview(ctx, userId, row.id, {
      startsAt: localMoment(addDays(today, 3), 14, timeZone).toISOString(),
      type: 'onsite',
      where: 'Main lobby, ask for the ICU manager',
      notes: 'Ask about ratios and the weekend rotation.',
    });
  }

  // The demo prints its mail, and should start with none.
  await db('applications').update({ awaitsEmail: false });

  await addExternal(daysAgo(9), candidate, {
    externalTitle: 'Rapid Response RN',
    externalEmployer: 'Sample County Hospital',
    externalSource: 'A former colleague',
    externalPay: '$82/hr plus nights',
    appliedAt: addDays(today, -9),
  });
}
