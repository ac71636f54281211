import type { Role } from '@hjs/domain/schemas/user';

import { confirm } from '@/components/feedback/confirm';

const SIGNING_OUT: Record<Role, string> = {
  candidate:
    'This device stops reminding you of expiry dates, and drops any messages not yet sent.',
  recruiter: 'This device stops notifying you, and drops any messages not yet sent.',
};

export const confirmSignOut = (role: Role) =>
  confirm({ title: 'Sign out?', message: SIGNING_OUT[role], confirmLabel: 'Sign out' });
