import { reminderKey, type Expiry, type ReminderGroup } from '../rules/reminders';
import { hoursMissing, type Progress } from '../rules/terms';
import type { Credential } from '../schemas/credential';
import type { Notice } from '../schemas/notification';
import { credentialTitle, expiryPhrase } from './credential';
import { formatDate } from './dates';
import { countOf } from './words';

/** All that a reminder may say. The number is left out, since a locked phone shows the text. */
export type Named = Pick<Credential, 'id' | 'name' | 'state' | 'expiresOn'> & Progress;

/** An email also carries the holder's own link. */
export type Mailed = Named & Pick<Credential, 'renewalUrl'>;

const MOST_NAMED = 4;

const headline = (credential: Named, today: string) =>
  `${credentialTitle(credential)} ${expiryPhrase(credential.expiresOn, today)}`;

const soonestFirst = <One extends Named>(credentials: readonly One[]) =>
  [...credentials].sort(
    (a, b) => a.expiresOn.localeCompare(b.expiresOn) || a.name.localeCompare(b.name),
  );

function deadline({ expiresOn }: Named, today: string) {
  if (expiresOn > today) return `Renew it by ${formatDate(expiresOn)}.`;
  return `Renew it ${expiresOn === today ? 'today' : 'now'}, then save the new date.`;
}

function education(credential: Named) {
  const missing = hoursMissing(credential);
  if (missing === null) return '';
  if (missing === 0) return 'Your continuing education is done. ';
  return `You still need ${countOf(missing, 'hour')} of continuing education. `;
}

const advice = (credential: Named, today: string) =>
  education(credential) + deadline(credential, today);

function groupLine(credential: Named, today: string) {
  const missing = hoursMissing(credential);
  const hours = missing ? `, ${countOf(missing, 'CE hour')} to go` : '';
  return `${headline(credential, today)}${hours}.`;
}

/** The words and the link for one or more credentials, counting days from `today`. */
export function reminderText(credentials: readonly Named[], today: string) {
  const [first, ...others] = credentials;
  if (first && others.length === 0) {
    const url = `/credentials/${first.id}`;
    return { title: headline(first, today), body: advice(first, today), url };
  }
  const lines = soonestFirst(credentials).map((one) => groupLine(one, today));
  const more = lines.length > MOST_NAMED ? [`And ${lines.length - MOST_NAMED} more.`] : [];
  return {
    title: `${credentials.length} credentials need renewing`,
    body: [...lines.slice(0, MOST_NAMED), ...more].join(' '),
    url: '/credentials',
  };
}

export function reminderNotice(
  userId: string,
  { date, reminders }: ReminderGroup<Expiry & Named>,
): Notice {
  const credentials = reminders.map(({ credential }) => credential);
  return {
    kind: 'credential_expiry',
    key: reminderKey(userId, date),
    ...reminderText(credentials, date),
    reminderIds: reminders.map(({ id }) => id),
  };
}

/** An email has room to name every credential. `appUrl` is the address of the web app. */
export function reminderMail(credentials: readonly Mailed[], today: string, appUrl: string) {
  const { title, url } = reminderText(credentials, today);
  const paragraphs = soonestFirst(credentials).map((one) => {
    const link = one.renewalUrl === null ? '' : `\nYour renewal page: ${one.renewalUrl}`;
    return `${headline(one, today)}. ${advice(one, today)}${link}`;
  });
  const text = [...paragraphs, `Open your credentials: ${appUrl}${url}`].join('\n\n');
  return { subject: title, text };
}

/** "9:00 AM" */
export const formatHour = (hour: number) => `${hour % 12 || 12}:00 ${hour < 12 ? 'AM' : 'PM'}`;
