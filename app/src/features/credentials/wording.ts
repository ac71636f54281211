import { CREDENTIAL_KIND_LABELS } from '@hjs/domain/format/credential';
import { formatDate, formatDay } from '@hjs/domain/format/dates';
import { countOf } from '@hjs/domain/format/words';
import { daysBetween } from '@hjs/domain/rules/calendar';
import { nextReminderDate } from '@hjs/domain/rules/reminders';
import { CREDENTIAL_STATUSES } from '@hjs/domain/schemas/credential';

import type { WalletCredential } from '@/api/credentials';

/** Further ahead than this, a date without its year could be misread. */
const NEAR_DAYS = 300;

const joined = (parts: (string | false | null)[]) => parts.filter(Boolean).join(' · ');

/** "1 expired · 1 expiring · 2 valid" */
export const walletSummary = (credentials: WalletCredential[]) =>
  joined(
    CREDENTIAL_STATUSES.map((status) => {
      const count = credentials.filter((one) => one.status === status).length;
      return count > 0 && `${count} ${status}`;
    }),
  );

/** "••••5530 · American Heart Association" */
export const identityLine = ({ maskedNumber, issuer }: WalletCredential) =>
  joined([maskedNumber, issuer]);

/** "Certification · expires Jan 31, 2027" */
export const expiryLine = ({ kind, expiresOn, daysLeft }: WalletCredential) =>
  `${CREDENTIAL_KIND_LABELS[kind]} · ${daysLeft < 0 ? 'expired' : 'expires'} ${formatDate(expiresOn)}`;

/** "25 days left" */
export function timeLeft({ daysLeft }: WalletCredential) {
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
  joined([timeLeft(credential), isReminded && nextReminder(credential, today)]);
