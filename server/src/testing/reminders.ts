import { addDays, localDate } from '@hjs/domain/rules/calendar';
import type { Credential } from '@hjs/domain/schemas/credential';
import type { ProfileInput } from '@hjs/domain/schemas/profile';
import type { TestServer } from './test-server';

/** A day-shift candidate with one phone, whose requests still work after the clock has jumped. */
export async function credentialHolder(
  server: TestServer,
  timeZone = 'America/Los_Angeles',
  profile: Partial<ProfileInput> = { shifts: ['day'] },
) {
  const user = await server.candidate(profile, timeZone);
  const token = `phone-of-${user.id}`;
  await user.post('/device-tokens', { token, platform: 'ios' }).expect(201);
  const client = () => server.sessionFor(user.email);
  const inDays = (days: number) => addDays(localDate(server.clock.now(), timeZone), days);
  return {
    id: user.id,
    timeZone,
    token,
    client,
    inDays,
    titles: () => server.pushes(token).map(({ payload }) => payload.title),
    mails: () => server.mails(user.email),
    async add(name: string, daysLeft: number) {
      const input = { kind: 'license', name, number: '95123456', expiresOn: inDays(daysLeft) };
      return (await (await client()).post('/credentials', input).expect(201)).body as Credential;
    },
    async patch(path: string, changes: object) {
      await (await client()).patch(path, changes).expect(200);
    },
  };
}
