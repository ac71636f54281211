import { existsSync, readFileSync } from 'node:fs';
import type { SignedIn } from '@hjs/domain/schemas/sign-in';
import { mailLogPath, type Mail } from '../adapters/mail';
import { createClient } from './client';

export function readJsonLines<Line>(path: string) {
  const lines = existsSync(path) ? readFileSync(path, 'utf8').split('\n') : [];
  return lines.filter(Boolean).map((line) => JSON.parse(line) as Line);
}

export const mailsIn = (dataDir: string, to?: string) =>
  readJsonLines<Mail>(mailLogPath(dataDir)).filter((mail) => !to || mail.to === to);

export const lastCodeIn = (dataDir: string, email: string) =>
  mailsIn(dataDir, email)
    .flatMap((mail) => /code is (\d+)/.exec(mail.text)?.[1] ?? [])
    .at(-1) ?? '';

/** Signs in as a user does, by the emailed code, to a server in this process or another. */
export async function signInByCode(url: string, dataDir: string, email: string) {
  const anonymous = createClient(() => url);
  await anonymous.post('/auth/code', { email }).expect(200);
  const code = lastCodeIn(dataDir, email);
  return (await anonymous.post('/auth/verify', { email, code }).expect(200)).body as SignedIn;
}
