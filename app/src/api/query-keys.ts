import type { ApplyInput } from '@hjs/domain/schemas/application';
import type { SearchQuery } from '@hjs/domain/schemas/search';

/** The key of every query. A group's `all` starts each of its keys, so it matches them all. */
export const queryKeys = {
  meta: ['meta'],
  me: ['me'],
  timeZone: (zone: string) => ['time-zone', zone],
  blocks: ['blocks'],
  experiences: ['experiences'],
  notificationSettings: ['notification-settings'],
  cities: (text: string) => ['cities', text],
  file: (id: string) => ['files', id],

  feed: {
    all: ['feed'],
    brief: ['feed', 'brief'],
    suggestions: ['feed', 'suggestions'],
    matches: (choice: object) => ['feed', 'matches', choice],
    nearby: ['feed', 'nearby'],
    ruleCounts: (jobId = '') => ['feed', 'rule-counts', jobId],
    hidden: ['feed', 'hidden'],
    isHidden: (id: string) => ['feed', 'is-hidden', id],
  },
  job: (id: string) => ['job', id],
  otherOpenings: (id: string) => ['other-openings', id],
  jobSearch: { all: ['job-search'], of: (query: SearchQuery) => ['job-search', query] },
  savedJobs: { all: ['saved-jobs'], ids: ['saved-jobs', 'ids'], list: ['saved-jobs', 'list'] },
  savedSearches: {
    all: ['saved-searches'],
    list: ['saved-searches', 'list'],
    one: (id: string) => ['saved-searches', id],
  },
  recruiterJobs: { all: ['recruiter-jobs'], of: (filter: object) => ['recruiter-jobs', filter] },
  closingJobs: ['closing-jobs'],

  applyPreferences: ['apply-preferences'],
  applyPreview: (input: ApplyInput) => ['apply-preview', input],
  applications: {
    all: ['applications'],
    list: ['applications', 'list'],
    one: (id: string) => ['applications', 'detail', id],
    upcomingInterviews: (days: number) => ['applications', 'upcoming', days],
    lookAlikes: (jobId: string) => ['applications', 'look-alikes', jobId],
  },
  applicants: { all: ['applicants'], of: (filter: object) => ['applicants', filter] },

  credentials: ['credentials'],
  credential: (id: string) => ['credential', id],
  credentialDemand: ['credential-demand'],
  credentialViewers: {
    all: ['credential-viewers'],
    of: (id: string) => ['credential-viewers', id],
  },
  courses: ['courses'],
  calendarLink: ['calendar-link'],
  shareLinks: ['share-links'],

  /** Everything about conversations but their messages, which are `threads`. */
  conversations: {
    all: ['conversations'],
    inbox: ['conversations', 'inbox'],
    unread: ['conversations', 'unread'],
    one: (id: string) => ['conversations', 'one', id],
    withPartner: (id: string) => ['conversations', 'with', id],
  },
  threads: { all: ['threads'], one: (id: string) => ['threads', id] },
  invites: {
    all: ['invites'],
    sent: ['invites', 'sent'],
    received: ['invites', 'received'],
    ofJob: (id: string) => ['invites', 'job', id],
    ofApplication: (id: string) => ['invites', 'application', id],
  },
};
