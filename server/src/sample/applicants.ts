import { addDays } from '@hjs/domain/rules/calendar';
import type { ProfileInput } from '@hjs/domain/schemas/profile';
import type { Context } from '../context';
import { apply } from '../features/applications/apply';
import { findOrCreateUser } from '../features/auth/users';
import { addCredential } from '../features/credentials/service';
import { addExperience } from '../features/profile/experiences';
import { saveProfile } from '../features/profile/service';
import { todayOf } from '../today';
import { SAMPLE_CANDIDATE, SAMPLE_PROFILE } from './accounts';

type Sample = { name: string; years: number; cards: string[] } & Partial<ProfileInput>;

const SAMPLES: Sample[] = [
  { name: 'Avery', years: 9, cards: ['BLS', 'ACLS', 'CCRN'] },
  { name: 'Casey', years: 3, cards: ['BLS', 'ACLS'], licenseStates: ['TX'], multistateFrom: 'TX' },
  { name: 'Morgan', years: 1, cards: ['BLS'], specialties: ['telemetry'] },
  { name: 'Quinn', years: 5, cards: [], licenseStates: ['NY'], specialties: ['emergency'] },
];

/** A few more applicants to one job, who differ enough for the recruiter to shortlist. */
export async function loadSampleApplicants(ctx: Context, jobId: string) {
  for (const { name, years, cards, ...profile } of SAMPLES) {
    const email = `${name.toLowerCase()}.sample@example.com`;
    // What a load that was cut short left behind.
    await ctx.db('users').where({ email }).delete();
    const user = await findOrCreateUser(ctx, ctx.db, {
      ...SAMPLE_CANDIDATE,
      email,
      role: 'candidate',
    });
    const today = todayOf(ctx, user);
    await saveProfile(ctx, user.id, {
      ...SAMPLE_PROFILE,
      ...profile,
      displayName: `${name} Sample`,
    });
    const startDate = addDays(today, -years * 370);
    await addExperience(ctx, user, {
      employer: 'Sample Hospital',
      title: 'Staff Nurse',
      startDate,
    });
    const sharedCredentialIds = [];
    for (const card of cards) {
      const input = { kind: 'certification', name: card, expiresOn: addDays(today, 400) } as const;
      sharedCredentialIds.push((await addCredential(ctx, user, input)).id);
    }
    await apply(ctx, user, { jobId, includeExperience: true, sharedCredentialIds });
  }
}
