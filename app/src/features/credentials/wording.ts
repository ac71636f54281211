import { CREDENTIAL_KIND_LABELS } from '@hjs/domain/format/credential';
import { formatDate, formatDay } from '@hjs/domain/format/dates';
import { countOf } from '@hjs/domain/format/words';
import { daysBetween } from '@hjs/domain/rules/calendar';
import { nextReminderDate } from '@hjs/domain/rules/reminders';
import { CREDENTIAL_STATUSES } from '@hjs/domain/schemas/credential';

import type { WalletCredential } from './hooks/useCredentials';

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

/** "Certification · ••••5530 · American Heart Association" */
export const identityLine = ({ kind, maskedNumber, issuer }: WalletCredential) =>
  joined([CREDENTIAL_KIND_LABELS[kind], maskedNumber, issuer]);

/** "Expires Jan 31, 2027 · 25 days left" */
export function expiryLine({ expiresOn, daysLeft }: WalletCredential) {
  if (daysLeft === 0) return 'Expires today';
  if (daysLeft < 0) return `Expired ${formatDate(expiresOn)}`;
  return `Expires ${formatDate(expiresOn)} · ${countOf(daysLeft, 'day')} left`;
}

/** "Next reminder Jan 24"; null after the last one. */
export function reminderLine(credential: WalletCredential, today: string) {
  const date = nextReminderDate(credential, today);
  if (date === null) return null;
  if (date === today) return 'Reminder today';
  return `Next reminder ${(daysBetween(today, date) > NEAR_DAYS ? formatDate : formatDay)(date)}`;
}
