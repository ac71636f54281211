import { NOTIFICATION_LABELS } from '@hjs/domain/format/notification';
import type { NotificationKind } from '@hjs/domain/schemas/notification';
import type { Role } from '@hjs/domain/schemas/user';

import type { IconName } from '@/components/ui/Icon';
import type { RowContentProps } from '@/components/ui/Row';
import type { Tone } from '@/theme/tokens';

type KindRow = RowContentProps & { kind: NotificationKind };

/** What of each kind also goes by email, under the Email switch alone. */
export const EMAILED: Record<Role, Partial<Record<NotificationKind, string>>> = {
  candidate: {
    credential_expiry: 'reminders',
    message: 'unread replies',
    application: 'status changes',
    saved_search: 'new jobs of saved searches',
  },
  recruiter: { message: 'unread replies', application: 'new applicants and closing jobs' },
};

const row = (kind: NotificationKind, icon: IconName, tone: Tone, subtitle: string): KindRow => ({
  kind,
  icon,
  tone,
  subtitle,
  title: NOTIFICATION_LABELS[kind],
});

/** The kinds of notification that each role gets, most important first. */
export const KIND_ROWS: Record<Role, KindRow[]> = {
  candidate: [
    row(
      'credential_expiry',
      'alarm',
      'amber',
      '60, 30 and 7 days before, and on the day it expires',
    ),
    row('message', 'chatbubbles', 'blue', 'When a recruiter replies'),
    row(
      'application',
      'checkmark-done',
      'green',
      'When your status changes, and before interviews',
    ),
    row('saved_search', 'search', 'blue', 'When a saved search has new jobs'),
    row('brief', 'sparkles', 'blue', 'On mornings when your brief has something new'),
  ],
  recruiter: [
    row('message', 'chatbubbles', 'blue', 'When a candidate replies'),
    row('application', 'people', 'green', 'When someone applies, or a job is about to close'),
  ],
};
