import { addDays, DAY_MS, localMoment } from '@hjs/domain/rules/calendar';
import type { Context } from '../context';
import type { UserRow } from '../db/tables/accounts';
import { setApplicantStatus } from '../features/applications/applicants';
import { apply } from '../features/applications/apply';
import { logInterview } from '../features/applications/interviews';
import { addExternal } from '../features/applications/tracker';
import { credentialsOf } from '../features/credentials/policy';
import { addExperience } from '../features/profile/experiences';
import { todayOf } from '../today';

async function loadExperience({ db }: Context, userId: string, today: string) {
  const monthStart = (daysAgo: number) => `${addDays(today, -daysAgo).slice(0, 8)}01`;
  await addExperience(db, userId, {
    employer: 'Sample Bay Hospital',
    title: 'Staff Nurse II',
    unit: 'Medical ICU',
    startDate: monthStart(1400),
  });
  await addExperience(db, userId, {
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
  await loadExperience(ctx, userId, today);

  // The oldest matches, which leaves the best ones for the visitor's own first application.
  const jobs = await db('jobs')
    .where({ profession: 'rn', specialty: 'icu', licenseStateRequired: 'CA', status: 'open' })
    .orderBy(['postedAt', 'id'])
    .limit(2);
  const current = await credentialsOf(db, userId).where('expiresOn', '>=', today);
  const choices = { includeExperience: true, sharedCredentialIds: current.map(({ id }) => id) };

  for (const [index, { id: jobId, recruiterId }] of jobs.entries()) {
    const { id } = await apply(daysAgo(index === 0 ? 6 : 2), candidate, { jobId, ...choices });
    if (index > 0) continue;
    await setApplicantStatus(daysAgo(3), recruiterId, id, { status: 'interviewing' });
    await logInterview(ctx, userId, id, {
      startsAt: localMoment(addDays(today, 3), 14, timeZone).toISOString(),
      type: 'onsite',
      where: 'Main lobby, ask for the ICU manager',
      notes: 'Ask about ratios and the weekend rotation.',
    });
  }

  await addExternal(daysAgo(9), candidate, {
    externalTitle: 'Rapid Response RN',
    externalEmployer: 'Sample County Hospital',
    externalSource: 'A former colleague',
    appliedAt: addDays(today, -9),
  });
}
