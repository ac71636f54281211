import { eraseLines } from '../../adapters/json-lines';
import { mailLogPath } from '../../adapters/mail';
import { pushLogPath } from '../../adapters/push';
import type { Context } from '../../context';
import type { Db } from '../../db/database';
import type { UserRow } from '../../db/tables/accounts';
import { hashToken } from '../../tokens';
import { inviteMail, LANDING_PATH } from '../invites/wording';
import { conversationsOf } from './mentions';

const BLANK_MAIL = { to: '', subject: '', text: '' };
const BLANK_PUSH = { token: '', payload: { kind: '', key: '', title: '', body: '', url: '' } };

const INVITE_LINK = new RegExp(`${LANDING_PATH}/([\\w-]+)`, 'g');
const LINKED_ID = /(?<=\/)[0-9a-f]{8}-[0-9a-f-]{27}/g;

const hasField = (line: string, name: string, value: string) =>
  line.includes(`"${name}":${JSON.stringify(value)}`);

/** A line is about a user when it holds their id, or links to their conversation or application. */
async function aboutTest(db: Db, userId: string) {
  const records = new Set([
    ...(await conversationsOf(db, userId).pluck('id')),
    ...(await db('applications').where({ userId }).pluck('id')),
  ]);
  return (line: string) =>
    line.includes(userId) || (line.match(LINKED_ID) ?? []).some((id) => records.has(id));
}

/** An invite is known by its link or, once the invite itself has been cleaned up, by its subject. */
async function invitedByTest(db: Db, user: UserRow) {
  if (user.role !== 'recruiter') return () => false;
  const { id, name, organization } = user;
  const namesakes = db('users').where({ name, organization }).select('id');
  const invites = await db('invites')
    .whereIn('recruiterId', namesakes)
    .select('tokenHash', 'recruiterId');
  const senders = new Map(invites.map((invite) => [invite.tokenHash, invite.recruiterId]));
  const { subject } = inviteMail(user, undefined, '');
  return (line: string) => {
    const token = [...line.matchAll(INVITE_LINK)].at(-1)?.[1];
    const sender = token === undefined ? undefined : senders.get(hashToken(token));
    return sender === undefined ? hasField(line, 'subject', subject) : sender === id;
  };
}

/** Erases what the local mail and push logs hold of a user: what they got, and what names them. */
export async function eraseLogLines({ db, settings }: Context, user: UserRow, mailLogEnd: number) {
  const isAbout = await aboutTest(db, user.id);
  const isTheirInvite = await invitedByTest(db, user);
  await eraseLines(pushLogPath(settings.dataDir), BLANK_PUSH, isAbout);
  await eraseLines(
    mailLogPath(settings.dataDir),
    BLANK_MAIL,
    (line, offset) =>
      (offset < mailLogEnd && hasField(line, 'to', user.email)) ||
      isAbout(line) ||
      isTheirInvite(line),
  );
}
