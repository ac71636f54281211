// What an outside program relies on. It knows only the command line, HTTP and the two log files,
// so nothing here comes from the schemas, and a name that changes in them fails here.
import { readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { afterAll, expect, test } from 'vitest';
import { openSocket } from './testing/chat-socket';
import { createTestDatabase } from './testing/database';
import { runCli, startServerProcess } from './testing/server-process';

const { dataDir, databaseUrl = '', remove } = await createTestDatabase();
const env = { DATA_DIR: dataDir, DATABASE_URL: databaseUrl };
const server = await startServerProcess({ env });
afterAll(() => server.stop().then(remove));

const publicUrl = server.url.replace('127.0.0.1', 'localhost');
const TEXT = expect.any(String);
const UNKNOWN_ID = '7b0e3a52-6c1d-4f0a-9e55-0d2f4c8a1b36';

const logLines = (name: string) =>
  readFileSync(join(dataDir, name), { encoding: 'utf8', flag: 'a+' })
    .split('\n')
    .slice(0, -1)
    .map((line) => JSON.parse(line));

const caller = (token?: string) => async (request: string, status: number, body?: object) => {
  const [method, path] = request.split(' ');
  const isJson = body !== undefined && !(body instanceof FormData);
  const response = await fetch(server.url + path, {
    method,
    headers: {
      ...(token && { Authorization: `Bearer ${token}` }),
      ...(isJson && { 'Content-Type': 'application/json' }),
    },
    body: isJson ? JSON.stringify(body) : body,
  });
  const text = await response.text();
  expect(response.status, `${request}: ${text}`).toBe(status);
  if (!response.headers.get('Content-Type')?.includes('json')) return text;
  if (!response.ok)
    expect(JSON.parse(text)).toMatchObject({ error: { code: TEXT, message: TEXT } });
  return JSON.parse(text);
};
const anyone = caller();

async function signIn(email: string) {
  await anyone('POST /auth/code', 200, { email });
  const mail = logLines('mail.log').findLast(({ to }) => to === email);
  expect(mail).toEqual({ to: email, subject: TEXT, text: TEXT });
  const code = /\d{6}/.exec(mail.text)?.[0];
  const { token, user } = await anyone('POST /auth/verify', 200, { email, code });
  return Object.assign(caller(token), { token, user });
}

const PROFILE = {
  ...{ displayName: 'Dana Reyes', profession: 'rn', licenseStates: ['TX'], specialties: ['icu'] },
  ...{ shifts: ['night'], travelPref: 'open_to_travel', maxCommuteMiles: 30 },
};
const JOB = {
  ...{ title: 'ICU Nurse', facility: 'Harbor General', city: 'Austin', state: 'TX' },
  ...{ jobType: 'staff', profession: 'rn', specialty: 'icu', shift: 'night' },
  ...{ payMin: 48.5, payMax: 60, payUnit: 'hour', description: 'Three nights a week.' },
};
const LICENSE = { kind: 'license', name: 'RN', number: '007', issuer: 'Texas Board', state: 'TX' };

async function nurse(email: string) {
  const user = await signIn(email);
  await user('PUT /profile', 200, { ...PROFILE, homeLat: 30.27, homeLng: -97.74 });
  return user;
}

function formOf(content: string) {
  const form = new FormData();
  form.set('file', new Blob([content], { type: 'application/pdf' }), 'resume.pdf');
  return form;
}

await runCli(['add-recruiter', '--email', 'sam@example.com', '--name', 'Sam Okafor'], { env });
const recruiter = await signIn('sam@example.com');

test('the account and the profile', async () => {
  await anyone('GET /health', 200);
  await anyone('GET /me', 401);
  expect(recruiter.user).toMatchObject({ id: TEXT, role: 'recruiter', createdAt: TEXT });
  const dana = await signIn('account@example.com');
  expect(await dana('GET /me', 200)).toEqual({ user: dana.user, profile: null });
  expect(dana.user).toMatchObject({ role: 'candidate', email: 'account@example.com', phone: null });

  await dana('PATCH /me', 200, { phone: '555-010-0199' });
  const { user } = await dana('PATCH /me', 200, { timeZone: 'America/Chicago' });
  expect(user).toMatchObject({ phone: '555-010-0199', timeZone: 'America/Chicago' });
  expect((await dana('PATCH /me', 200, { phone: null })).user.phone).toBeNull();

  const profile = await dana('PUT /profile', 200, { ...PROFILE, multistateFrom: 'TX' });
  expect(profile).toMatchObject({ ...PROFILE, homeLat: null, homeLng: null, resumeFileId: null });
  expect(profile.compactStates).toContain('FL');
  expect(await dana('PUT /profile', 200, PROFILE)).toEqual(profile);
  expect(await dana('PUT /profile', 200, profile)).toEqual(profile);
  for (const [profession, specialty, travelPref] of [
    ['lpn', 'med_surg', 'local_only'],
    ['nurse_practitioner', 'emergency', 'travel_only'],
    ['respiratory_therapist', 'nicu', 'local_only'],
    ['rn', 'labor_delivery', 'local_only'],
  ]) {
    await dana('PUT /profile', 200, {
      ...PROFILE,
      profession,
      specialties: [specialty],
      travelPref,
    });
  }

  await dana('DELETE /me', 204);
  await dana('GET /me', 401);
  expect((await (await signIn('account@example.com'))('GET /me', 200)).profile).toBeNull();
});

test.each(['Portland', 'portland, or', '97201'])('the city "%s"', async (q) => {
  const { items } = await anyone(`GET /cities?q=${encodeURIComponent(q)}`, 200);
  const [lat, lng] = [expect.closeTo(45.5, 0), expect.closeTo(-122.7, 0)];
  expect(items[0]).toMatchObject({ name: 'Portland', state: 'OR', lat, lng });
});

test('a job, from posting through the Feed to its applicants', async () => {
  const job = await recruiter('POST /jobs', 201, JOB);
  expect(job).toMatchObject({ ...JOB, unit: null, licenseStateRequired: 'TX', status: 'open' });
  expect(job).toMatchObject({ lat: expect.closeTo(30.3, 0), lng: expect.closeTo(-97.7, 0) });
  const [dana, other] = [await nurse('apply@example.com'), await nurse('late@example.com')];

  const parts = { specialty: 40, shift: 25, distance: 25, recency: 10 };
  const brief = { date: TEXT, items: [{ job, score: 100, parts, isNew: true }] };
  expect(await dana('GET /feed', 200)).toMatchObject(brief);
  expect(await dana('POST /feed/refresh', 200)).toMatchObject(brief);
  const query = 'keyword=icu&lat=30.27&lng=-97.74&radius=25&type=staff&specialty=icu&shift=night';
  const { items } = await dana(`GET /jobs?${query}&page=1`, 200);
  expect(items).toEqual([{ ...job, description: undefined, openings: 1 }]);
  expect(await dana(`GET /jobs/${job.id}`, 200)).toMatchObject(job);
  const search = { name: 'ICU', frequency: 'weekly', query: { keyword: 'icu', shift: ['night'] } };
  expect(await dana('POST /saved-searches', 201, search)).toMatchObject(search);

  const { id: resumeFileId } = await dana('POST /files', 201, formOf('%PDF-1.4\nresume'));
  await dana('PUT /profile', 200, { ...PROFILE, resumeFileId, visibility: { experience: false } });
  const license = await dana('POST /credentials', 201, { ...LICENSE, expiresOn: '2199-01-31' });
  const sent = { jobId: job.id, sharedCredentialIds: [license.id], includeResume: true };
  const application = await dana('POST /applications', 201, { ...sent, includeExperience: true });
  expect(application).toMatchObject({ ...sent, status: 'applied', source: 'in_app' });
  expect((await dana('POST /applications', 409, sent)).error.code).toBe('already_applied');

  const change = `PATCH /applications/${application.id}`;
  await dana(change, 200, { notes: 'Ask about parking' });
  await recruiter(change, 200, { status: 'offer' });
  await other(change, 404, { status: 'withdrawn' });
  expect((await dana('GET /applications', 200)).items).toMatchObject([
    { id: application.id, notes: 'Ask about parking', status: 'offer' },
  ]);
  expect((await recruiter(`GET /jobs/${job.id}/applicants`, 200)).items).toMatchObject([
    { id: application.id, credentials: [LICENSE], resume: { id: resumeFileId }, experience: [] },
  ]);
  expect(await recruiter(`GET /files/${resumeFileId}`, 200)).toBe('%PDF-1.4\nresume');

  await recruiter(`PATCH /jobs/${job.id}`, 200, { status: 'closed' });
  expect((await other('POST /applications', 410, { jobId: job.id })).error.code).toBe('job_closed');
});

test('credentials, share links and files', async () => {
  const dana = await nurse('wallet@example.com');
  const license = await dana('POST /credentials', 201, { ...LICENSE, expiresOn: '2001-01-31' });
  expect(license).toMatchObject({ ...LICENSE, issuedOn: null, fileId: null, status: 'expired' });
  await dana(`PATCH /credentials/${license.id}`, 200, { expiresOn: '2199-01-31', state: null });
  expect(await dana('GET /credentials', 200)).toMatchObject({
    items: [{ ...LICENSE, state: null, status: 'valid' }],
  });

  const { id, url } = await dana('POST /share-links', 201, { credentialIds: [license.id] });
  expect(url).toMatch(new RegExp(`^${publicUrl}/s/[\\w-]{22}$`));
  const open = `GET ${new URL(url).pathname}`;
  expect(await anyone(open, 200)).toContain('Texas Board');
  await dana(`POST /share-links/${id}/revoke`, 200, {});
  expect(await anyone(open, 404)).toContain('This link is no longer active.');

  await dana('POST /files', 413, formOf('%PDF-1.4\n'.padEnd(10 * 1024 * 1024 + 1)));
  await dana('POST /files', 415, formOf('Plain text'));
  await dana(`GET /files/${UNKNOWN_ID}`, 404);
});

test('an invite, a message and its push', async () => {
  const dana = await nurse('chat@example.com');
  for (const platform of ['ios', 'android', 'web']) {
    await dana('POST /device-tokens', 201, { token: `dana-${platform}`, platform });
  }
  const { token, url } = await recruiter('POST /invites', 201, { email: 'work@example.com' });
  expect(url).toBe(`${publicUrl}/i/${token}`);
  await anyone(`GET /i/${token}`, 200);
  const accept = `POST /invites/${token}/accept`;
  expect((await dana(accept, 409)).error.code).toBe('confirm_required');
  const { conversationId } = await dana(accept, 200, { confirm: true });
  await dana(accept, 410, { confirm: true });

  const chat = await openSocket(server.url);
  chat.send({ type: 'auth', token: recruiter.token });
  expect(await chat.next('ready')).toEqual({ type: 'ready' });
  const message = { conversationId, clientId: 'first', text: 'Hello, Dana' };
  chat.send({ type: 'message.send', ...message });
  expect(await chat.next('ack')).toMatchObject({ clientId: 'first' });
  expect(await chat.next('message.new')).toMatchObject(message);
  chat.socket.close();
  const messages = await dana(`GET /conversations/${conversationId}/messages`, 200);
  expect(messages).toMatchObject({ items: [message] });

  const payload = { kind: 'message', key: TEXT, title: TEXT, body: 'Hello, Dana', url: TEXT };
  await expect
    .poll(() => logLines('push.log').sort((a, b) => a.token.localeCompare(b.token)))
    .toEqual(['dana-android', 'dana-ios', 'dana-web'].map((token) => ({ token, payload })));
});

test('an import, and the pages of its jobs', async () => {
  const file = join(dataDir, 'jobs.csv');
  const rows = Array.from({ length: 21 }, (_, n) => `${n},Pharmacist,Mercy,"Reno, NV",60,hourly`);
  const header = 'ID,Title,Company,Location,min_amount,interval';
  writeFileSync(file, [header, ...rows, '99,Pharmacist,Mercy,,,'].join('\n'));
  const args = ['import-jobs', file, '--recruiter', 'sam@example.com', '--close-missing', '--json'];
  expect(JSON.parse((await runCli(args, { env })).stdout)).toEqual({
    ...{ created: 21, updated: 0, unchanged: 0, reopened: 0, closed: 0 },
    skipped: [{ line: 23, reason: TEXT }],
    warnings: [],
  });

  const first = await recruiter('GET /jobs?keyword=pharmacist', 200);
  expect([first.items.length, first.nextPage]).toEqual([20, 2]);
  const last = await recruiter('GET /jobs?keyword=pharmacist&page=2', 200);
  expect(last).not.toHaveProperty('nextPage');
  expect(last.items).toMatchObject([
    { profession: 'pharmacist', jobType: 'staff', shift: null, payMin: 60, payUnit: 'hour' },
  ]);
});

test('a user may make 600 calls, and one network 300 sign-ins, as fast as they like', async () => {
  const user = await signIn('busy@example.com');
  for (let call = 0; call < 600; call++) await user('GET /me', 200);
  for (let person = 0; person < 300; person++) await signIn(`staff-${person}@example.com`);
});
