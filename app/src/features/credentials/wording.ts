import { CREDENTIAL_KIND_LABELS } from '@hjs/domain/format/credential';
import { formatDate, formatDay } from '@hjs/domain/format/dates';
import { countOf, formatNumber, joinWithDots } from '@hjs/domain/format/words';
import { daysBetween, localDate } from '@hjs/domain/rules/calendar';
import { nextReminderDate } from '@hjs/domain/rules/reminders';
import type { Progress } from '@hjs/domain/rules/terms';
import {
  CREDENTIAL_STATUSES,
  type CredentialDemand,
  type CredentialViewers,
} from '@hjs/domain/schemas/credential';

import type { WalletCredential } from '@/api/credentials';

/** Further ahead than this, a date without its year could be misread. */
const NEAR_DAYS = 300;

/** "1 expired · 1 expiring · 2 valid" */
export const walletSummary = (credentials: WalletCredential[]) =>
  joinWithDots(
    CREDENTIAL_STATUSES.map((status) => {
      const count = credentials.filter((one) => one.status === status).length;
      return count > 0 && `${count} ${status}`;
    }),
  );

/** "••••5530 · American Heart Association" */
export const identityLine = ({ maskedNumber, issuer }: WalletCredential) =>
  joinWithDots([maskedNumber, issuer]);

/** "Certification · expires Jan 31, 2027" */
export const expiryLine = ({ kind, expiresOn, daysLeft }: WalletCredential) =>
  `${CREDENTIAL_KIND_LABELS[kind]} · ${daysLeft < 0 ? 'expired' : 'expires'} ${formatDate(expiresOn)}`;

/** "25 days left" */
function timeLeft({ daysLeft }: WalletCredential) {
  if (daysLeft === 0) return 'Expires today';
  return `${countOf(Math.abs(daysLeft), 'day')} ${daysLeft < 0 ? 'overdue' : 'left'}`;
}

function nextReminder(credential: WalletCredential, today: string) {
  const date = nextReminderDate(credential, today);
  if (date === null) return null;
  if (date === today) return 'reminder today';
  return `next reminder ${(daysBetween(today, date) > NEAR_DAYS ? formatDate : formatDay)(date)}`;
}

/** "25 days left · next reminder Jan 24" */
export const countdownLine = (credential: WalletCredential, today: string, isReminded: boolean) =>
  joinWithDots([timeLeft(credential), isReminded && nextReminder(credential, today)]);

/** "Expires in 52 days", "Expired 3 days ago" */
export function countdown({ daysLeft }: WalletCredential) {
  if (daysLeft === 0) return 'Expires today';
  const days = countOf(Math.abs(daysLeft), 'day');
  return daysLeft < 0 ? `Expired ${days} ago` : `Expires in ${days}`;
}

/** "Feb 27, 2027 · next reminder Jan 28" */
export const datesLine = (credential: WalletCredential, today: string, isReminded: boolean) =>
  joinWithDots([formatDate(credential.expiresOn), isReminded && nextReminder(credential, today)]);

/** "18 of 30 hours", or "18 hours" where she has entered no figure. */
export const hoursLine = ({ ceHoursLogged, ceHoursRequired }: Progress) =>
  ceHoursRequired === null
    ? countOf(ceHoursLogged, 'hour')
    : `${formatNumber(ceHoursLogged)} of ${countOf(ceHoursRequired, 'hour')}`;

const both = (parts: (string | false)[]) => parts.filter(Boolean).join(' and ');

/** "41 of your matches and 2 open applications need it". Null when nothing does. */
export function demandLine({ matches, applications }: CredentialDemand['items'][number]) {
  if (matches + applications === 0) return null;
  const jobs = both([
    matches > 0 && `${formatNumber(matches)} of your matches`,
    applications > 0 && countOf(applications, 'open application'),
  ]);
  return `${jobs} ${matches + applications === 1 ? 'needs' : 'need'} it`;
}

/** "1 link and 2 recruiters". Empty when nobody sees it. */
export const viewerCounts = ({ links, recruiters }: CredentialViewers) =>
  both([
    links.length > 0 && countOf(links.length, 'link'),
    recruiters.length > 0 && countOf(recruiters.length, 'recruiter'),
  ]);

export const recruiterName = ({ name, organization }: CredentialViewers['recruiters'][number]) =>
  `${name ?? 'A recruiter'}${organization ? ` (${organization})` : ''}`;

/** "Your link of Jan 6, 2027" */
export const linkName = ({ createdAt }: CredentialViewers['links'][number], timeZone: string) =>
  `Your link of ${formatDate(localDate(new Date(createdAt), timeZone))}`;
