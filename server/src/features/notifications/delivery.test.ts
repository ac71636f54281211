import { randomUUID } from 'node:crypto';
import { afterAll, afterEach, describe, expect, test, vi } from 'vitest';
import { createMailer, MailRejected } from '../../adapters/mail';
import { credentialHolder } from '../../testing/reminders';
import { startSmtpServer } from '../../testing/smtp';
import { startTestServer, uniqueEmail } from '../../testing/test-server';
import { dueWork } from '../all';
import { queueMail } from './mail';
import { notify } from './notify';

const hung = new Set();
let releases = [];
const hang = () => new Promise((release) => releases.push(release));
const pushed = [];
const send = async (token, { title }) => {
  if (hung.has(token)) await hang();
  pushed.push({ token, title });
};

const smtp = await startSmtpServer();
const server = await startTestServer({
  now: '2027-01-11T20:00:00Z',
  background: true,
  env: { SMTP_URL: smtp.url, LOG_LEVEL: 'silent' },
  overrides: { push: { send } },
});
const { ctx } = server;

afterEach(() => {
  hung.clear();
  for (const step of Object.keys(smtp.replies)) smtp.replies[step] = undefined;
  for (const release of releases) release();
  releases = [];
  vi.restoreAllMocks();
});
afterAll(async () => {
  await server.stop();
  await smtp.stop();
});

const pushesTo = ({ token }) => pushed.filter((push) => push.token === token);
const mailsTo = ({ email }) => smtp.received.filter(({ to }) => to === email);
const workOf = ({ id }) =>
  ctx.db('pgboss.job').whereRaw(`data ->> 'userId' = ?`, [id]).select('name', 'state');
const notice = ({ id }, more = {}) => ({
  ...{
    userId: id,
    kind: 'message',
    key: randomUUID(),
    title: 'Hello',
    body: 'A body',
    url: '/feed',
  },
  ...more,
});
const holder = async () => {
  const one = await credentialHolder(server);
  return { ...one, email: (await one.client()).email };
};
const askForCode = (email) => server.anonymous.post('/auth/code', { email });

test('a device that hangs delays no other, however much is sent to it', async () => {
  const [stuck, other] = [await holder(), await holder()];
  hung.add(stuck.token);
  const titles = Array.from({ length: 10 }, (_, n) => `Message ${n}`);
  await notify(
    ctx,
    ctx.db,
    Array.from({ length: 70 }, () => notice(stuck)),
  );
  for (const title of titles) await notify(ctx, ctx.db, [notice(other, { title })]);

  await expect.poll(() => pushesTo(other).map(({ title }) => title)).toEqual(titles);
  expect(releases).toHaveLength(1);
  expect(await workOf(stuck)).toHaveLength(70);
});

test('reminders go out past those that hang, and only a temporary refusal is retried', async () => {
  const holders = [];
  for (let n = 0; n < 16; n++) holders.push(await holder());
  for (const one of holders) await one.add('ACLS', 30);
  const [unknown, busy] = holders;
  const [hanging, healthy] = [holders.slice(2, 12), holders.slice(12)];
  for (const { token } of hanging) hung.add(token);
  const codes = { [unknown.email]: 550, [busy.email]: 451 };
  smtp.replies.recipient = (to) => (hanging.some(({ email }) => email === to) ? hang() : codes[to]);

  await dueWork.find(({ name }) => name === 'credential reminders').run(ctx);
  await expect.poll(() => releases).toHaveLength(2 * hanging.length);
  for (const one of healthy) {
    await expect.poll(() => [mailsTo(one).length, pushesTo(one).length]).toEqual([1, 1]);
  }
  await expect.poll(() => workOf(unknown)).toEqual([]);
  await expect.poll(() => workOf(busy)).toEqual([{ name: 'reminder-mail', state: 'retry' }]);
  expect([unknown, busy, ...hanging].flatMap(mailsTo)).toEqual([]);
});

test('a slow mail server is sent many at once, and a sign-in code waits for none', async () => {
  const dana = await holder();
  smtp.replies.message = (to) => (to === dana.email ? hang() : undefined);
  const mails = Array.from({ length: 20 }, () => ({ userId: dana.id, subject: 'S', text: 'T' }));
  await queueMail(ctx, ctx.db, mails);
  await expect.poll(() => releases).toHaveLength(mails.length);

  const email = uniqueEmail();
  await askForCode(email).expect(200);
  expect(mailsTo({ email })).toHaveLength(1);
  expect(mailsTo({ email })[0].source).not.toMatch(/unsubscribe/i);
});

test.each(['signIn', 'recipient', 'message'])(
  'asking for a code gives up before the app does when the mail server is silent at the %s',
  async (step) => {
    const deadline = new AbortController();
    const timeout = vi.spyOn(AbortSignal, 'timeout').mockReturnValue(deadline.signal);
    smtp.replies[step] = () => (deadline.abort(), hang());
    const { body } = await askForCode(uniqueEmail()).expect(503);
    expect(body.error.code).toBe('mail_failed');
    expect(timeout.mock.calls).toEqual([[10_000]]);
  },
);

test('a wrong password is no final rejection, and no error quotes the address', async () => {
  const failureAt = (smtpUrl) =>
    createMailer({ ...ctx.settings, smtpUrl })
      .send({ to: 'dana@example.com', subject: 'S', text: 'T' })
      .catch((error) => error);
  const refused = await failureAt(smtp.url.replace('word', 'wrong'));
  expect(refused.message).toContain('535');
  expect(refused).not.toBeInstanceOf(MailRejected);

  smtp.replies.message = () => 554;
  const rejected = await failureAt(smtp.url);
  expect(rejected).toBeInstanceOf(MailRejected);
  expect(rejected.stack).not.toContain('dana');
});

describe('a notice with an email', () => {
  test('is emailed once with a link, also with its kind turned off', async () => {
    const dana = await holder();
    await dana.patch('/notification-settings', { kinds: { application: false } });
    const muted = notice(dana, { kind: 'application', email: { subject: 'Own', text: 'Words' } });
    const plain = notice(dana, { email: true });
    for (const notices of [
      [muted, plain, plain],
      [muted, plain],
    ]) {
      await notify(ctx, ctx.db, notices);
      await expect.poll(() => workOf(dana)).toEqual([]);
    }
    const sources = mailsTo(dana).map(({ source }) => source);
    expect(sources).toHaveLength(2);
    expect(sources).toContainEqual(expect.stringMatching(/Subject: Own[^]+Words/));
    expect(sources).toContainEqual(
      expect.stringMatching(/Subject: Hello[^]+A body[^]+\/app\/feed/),
    );
    expect(pushesTo(dana)).toHaveLength(1);
  });

  test('unsubscribes in one click, by a POST to its own link alone', async () => {
    const [dana, other] = [await holder(), await holder()];
    await notify(ctx, ctx.db, [notice(dana, { email: true })]);
    await expect.poll(() => mailsTo(dana)).toHaveLength(1);
    const [{ source }] = mailsTo(dana);
    expect(source).toContain('\r\nList-Unsubscribe-Post: List-Unsubscribe=One-Click\r\n');
    const path = new URL(/^List-Unsubscribe: <(\S+)>\r$/m.exec(source)[1]).pathname;
    const click = (at) => server.anonymous.post(at).type('form').send('List-Unsubscribe=One-Click');
    const hasEmailOn = async (one) =>
      (await (await one.client()).get('/notification-settings')).body.email;

    await server.anonymous.get(path).expect(200, /<form[^>]+method="post"/);
    for (const wrong of [`${path}x`, path.replace(dana.id, other.id), '/unsubscribe/%00/x']) {
      await click(wrong).expect(404);
    }
    expect([await hasEmailOn(dana), await hasEmailOn(other)]).toEqual([true, true]);

    for (let time = 0; time < 2; time++) await click(path).expect(200, /You are unsubscribed/);
    expect([await hasEmailOn(dana), await hasEmailOn(other)]).toEqual([false, true]);
    await notify(ctx, ctx.db, [notice(dana, { email: true })]);
    await expect.poll(() => workOf(dana)).toEqual([]);
    expect([mailsTo(dana).length, pushesTo(dana).length]).toEqual([1, 2]);
  });
});
