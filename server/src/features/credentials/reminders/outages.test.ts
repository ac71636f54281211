import { text } from 'node:stream/consumers';
import { DAY_MS } from '@hjs/domain/rules/calendar';
import { SMTPServer } from 'smtp-server';
import { expect, it, onTestFinished, vi } from 'vitest';
import { freePort } from '../../../testing/free-port';
import { credentialHolder } from '../../../testing/reminders';
import { startTestServer } from '../../../testing/test-server';

const NOON_IN_LA = '2027-01-11T20:00:00Z';

it('emails once the mail server is back, with the count of that day and no second push', async () => {
  const port = await freePort();
  const env = { SMTP_URL: `smtp://127.0.0.1:${port}` };
  const server = await startTestServer({ now: NOON_IN_LA, env });
  onTestFinished(() => server.stop());
  const dana = await credentialHolder(server);
  await dana.add('ACLS', 30);
  await server.runDueWork();
  expect(dana.titles()).toEqual(['ACLS expires in 30 days']);
  await server.restart(() => server.clock.advance(DAY_MS));
  await server.runDueWork();

  const received: string[] = [];
  const smtp = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    onData(stream, _, done) {
      void text(stream).then((mail) => done(void received.push(mail)));
    },
  });
  await new Promise<void>((listening) => smtp.listen(port, '127.0.0.1', listening));
  onTestFinished(() => new Promise<void>((closed) => smtp.close(closed)));
  await server.runDueWork();
  await server.runDueWork();

  expect(received).toEqual([expect.stringContaining('Subject: ACLS expires in 29 days')]);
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
