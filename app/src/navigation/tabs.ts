import type { Role } from '@hjs/domain/schemas/user';

/** `icon` is the filled Ionicon; an idle tab shows its outline. */
export const TABS = {
  Feed: { icon: 'sparkles', path: 'feed' },
  Discover: { icon: 'search', path: 'discover' },
  Inbox: { icon: 'chatbubbles', path: 'inbox' },
  Tracker: { icon: 'checkmark-done', path: 'tracker' },
  Credentials: { icon: 'ribbon', path: 'credentials' },
  Jobs: { icon: 'briefcase', path: 'recruiter/jobs' },
  Applicants: { icon: 'people', path: 'recruiter/applicants' },
} as const;

export type TabName = keyof typeof TABS;

export const TAB_ORDER: Record<Role, readonly TabName[]> = {
  candidate: ['Feed', 'Discover', 'Inbox', 'Tracker', 'Credentials'],
  recruiter: ['Jobs', 'Applicants', 'Inbox'],
};
