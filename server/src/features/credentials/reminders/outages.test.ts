import { DAY_MS } from '@hjs/domain/rules/calendar';
import { expect, it, onTestFinished, vi } from 'vitest';
import { freePort } from '../../../testing/free-port';
import { credentialHolder } from '../../../testing/reminders';
import { smtpUrl, startSmtpServer } from '../../../testing/smtp';
import { startTestServer } from '../../../testing/test-server';

const NOON_IN_LA = '2027-01-11T20:00:00Z';

it('emails once the mail server is back, with the count of that day and no second push', async () => {
  const port = await freePort();
  const env = { SMTP_URL: smtpUrl(port) };
  const server = await startTestServer({ now: NOON_IN_LA, env });
  onTestFinished(() => server.stop());
  const dana = await credentialHolder(server);
  await dana.add('ACLS', 30);
  await server.runDueWork();
  expect(dana.titles()).toEqual(['ACLS expires in 30 days']);
  await server.restart(() => server.clock.advance(DAY_MS));
  await server.runDueWork();

  const smtp = await startSmtpServer(port);
  onTestFinished(smtp.stop);
  await server.runDueWork();
  await server.runDueWork();

  expect(smtp.received.map(({ source }) => source)).toEqual([
    expect.stringContaining('Subject: ACLS expires in 29 days'),
  ]);
  expect(dana.titles()).toHaveLength(1);
});

it('retries a failed push on that device alone, without a second email', async () => {
  const send = vi.fn().mockRejectedValueOnce(new Error('The sender is down'));
  const server = await startTestServer({ now: NOON_IN_LA, overrides: { push: { send } } });
  onTestFinished(() => server.stop());
  const dana = await credentialHolder(server);
  await (await dana.client()).post('/device-tokens', { token: 'tablet', platform: 'android' });
  await dana.add('ACLS', 30);
  for (let minute = 0; minute < 3; minute++) await server.runDueWork();

  const [failed, other, ...retried] = send.mock.calls.map(([token]) => token);
  expect([failed, other].sort()).toEqual([dana.token, 'tablet']);
  expect(retried).toEqual([failed]);
  expect(dana.mails()).toHaveLength(1);
});

it('keeps the text of a push out of the log in production', async () => {
  const server = await startTestServer({
    now: NOON_IN_LA,
    env: {
      NODE_ENV: 'production',
      PUBLIC_URL: 'https://jobs.example.org',
      TRUST_PROXY: '0',
      SMTP_URL: smtpUrl(await freePort()),
    },
  });
  onTestFinished(() => server.stop());
  const dana = await credentialHolder(server);
  await dana.add('ACLS', 30);
  await server.runDueWork();
  expect(server.pushes()).toMatchObject([
    { payload: { kind: 'credential_expiry', title: '', body: '' } },
  ]);
  const { body } = await (await dana.client()).get(`/notifications?token=${dana.token}`);
  expect(body.items).toMatchObject([{ title: 'ACLS expires in 30 days' }]);
});
