import { addDays } from '@hjs/domain/rules/calendar';
import type { Context } from '../context';
import type { UserRow } from '../db/tables/accounts';
import { addCourse } from '../features/credentials/courses';
import { credentialsOf } from '../features/credentials/policy';
import { addCredential } from '../features/credentials/service';
import { todayOf } from '../today';

const CARD = { kind: 'certification', issuer: 'American Heart Association' } as const;
const LICENSE = {
  kind: 'license',
  issuer: 'Board of Registered Nursing',
  state: 'CA',
  ceHoursRequired: 30,
  renewalUrl: 'https://board.example.org/renew',
  notes: 'Sample note: keep the course certificates at hand.',
} as const;

const SAMPLES = [
  { ...CARD, name: 'PALS', number: 'SAMPLE-9012', daysLeft: -37 },
  { ...CARD, name: 'ACLS', number: 'SAMPLE-5530', daysLeft: 25 },
  { ...CARD, name: 'BLS', number: 'SAMPLE-2218', daysLeft: 206 },
  { ...LICENSE, name: 'RN license', number: 'SAMPLE-4471', daysLeft: 52 },
];

const LICENSE_COURSES = [
  { title: 'Sepsis care update', hours: 6, daysAgo: 55 },
  { title: 'Ventilator management', hours: 12, daysAgo: 217 },
];

export async function loadSampleCredentials(ctx: Context, candidate: UserRow) {
  const today = todayOf(ctx, candidate);
  const held = await credentialsOf(ctx.db, candidate.id).pluck('name');
  for (const { daysLeft, ...sample } of SAMPLES.filter(({ name }) => !held.includes(name))) {
    const expiresOn = addDays(today, daysLeft);
    const { id } = await addCredential(ctx, candidate, { ...sample, expiresOn });
    for (const { daysAgo, ...course } of sample.kind === 'license' ? LICENSE_COURSES : []) {
      const completedOn = addDays(today, -daysAgo);
      await addCourse(ctx, candidate, { ...course, completedOn, credentialIds: [id] });
    }
  }
}
