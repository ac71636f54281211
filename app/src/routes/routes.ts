import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

// Params appear in the web address, so they are ids and other short strings.

/** The screens in a tab's own stack, which keep the tab bar. Open them with `useOpenTab`. */
export type TabRoutes = {
  Feed: undefined;
  Nearby: undefined;
  Discover: undefined;
  Saved: { show?: 'jobs' | 'searches' } | undefined;
  SavedSearch: { id: string };
  Inbox: undefined;
  Tracker: undefined;
  Application: { id: string };
  Credentials: undefined;
  ShareLinks: undefined;
  /** `posted` is the id of a job that was just posted, which no search or filter may hide. */
  Jobs: { posted?: string } | undefined;
  /** `id` is the job's. With `applicationId` it shows that applicant alone. */
  JobApplicants: { id: string; applicationId?: string };
  Applicants: undefined;
};

/** The screens that cover the tabs. `navigation.navigate` opens them from anywhere. */
export type RootRoutes = {
  Tabs: NavigatorScreenParams<Record<TabName, NavigatorScreenParams<TabRoutes>>> | undefined;
  JobDetail: { id: string };
  Credential: { id: string };
  Conversation: { id: string };
  Invite: { token: string };
  Profile: undefined;
  NotificationSettings: undefined;
  Preferences: undefined;
  BriefRules: undefined;
  /** Without an id, it adds a position. */
  Experience: { id?: string } | undefined;
  Phone: undefined;
  Blocked: undefined;
  /** One of the two. */
  Report: { jobId?: string; conversationId?: string } | undefined;
  /** Prefills the form. A catalog name also fills in its kind and issuer. */
  AddCredential: { name?: string; state?: string } | undefined;
  EditCredential: { id: string; only?: 'renewal' };
  RenewCredential: { id: string };
  /** With a credential's id, its courses by term. */
  Courses: { credentialId?: string } | undefined;
  /** Without an id, it logs a new course, for the credential if one is named. */
  Course: { id?: string; credentialId?: string } | undefined;
  NewExternal: undefined;
  EditExternal: { id: string };
  ApplicationNotes: { id: string };
  /** `id` is the application's. Without `interviewId`, it logs a new one. */
  Interview: { id: string; interviewId?: string };
  /** `copyOf` is the id of a job to start from. */
  PostJob: { copyOf?: string } | undefined;
  EditJob: { id: string };
  InviteCandidate: { jobId?: string } | undefined;
};

/** Each tab's screens with their paths. A stack starts with the first. */
export const TAB_PATHS = {
  FeedTab: { Feed: 'feed', Nearby: 'feed/nearby' },
  DiscoverTab: { Discover: 'discover', Saved: 'saved', SavedSearch: 'searches/:id' },
  InboxTab: { Inbox: 'inbox' },
  TrackerTab: { Tracker: 'tracker', Application: 'applications/:id' },
  CredentialsTab: { Credentials: 'credentials', ShareLinks: 'share-links' },
  JobsTab: { Jobs: 'recruiter/jobs', JobApplicants: 'recruiter/jobs/:id/applicants' },
  ApplicantsTab: { Applicants: 'recruiter/applicants' },
} satisfies Record<string, Partial<Record<keyof TabRoutes, string>>>;

export const ROOT_PATHS: Record<Exclude<keyof RootRoutes, 'Tabs'>, string> = {
  JobDetail: 'jobs/:id',
  Credential: 'credentials/:id',
  Conversation: 'conversations/:id',
  Invite: 'invite/:token',
  Profile: 'profile',
  NotificationSettings: 'profile/notifications',
  Preferences: 'preferences',
  BriefRules: 'preferences/rules',
  Experience: 'profile/experience',
  Phone: 'profile/phone',
  Blocked: 'profile/blocked',
  Report: 'report',
  AddCredential: 'credentials/new',
  EditCredential: 'credentials/:id/edit',
  RenewCredential: 'credentials/:id/renew',
  Courses: 'courses',
  Course: 'course',
  NewExternal: 'applications/new',
  EditExternal: 'applications/:id/edit',
  ApplicationNotes: 'applications/:id/notes',
  Interview: 'applications/:id/interview',
  PostJob: 'recruiter/jobs/new',
  EditJob: 'recruiter/jobs/:id/edit',
  InviteCandidate: 'recruiter/invite',
};

export type TabName = keyof typeof TAB_PATHS;

type Routes = RootRoutes & TabRoutes;
export type ScreenProps<Name extends keyof Routes> = Name extends keyof TabRoutes
  ? NativeStackScreenProps<TabRoutes, Name>
  : NativeStackScreenProps<RootRoutes, Name & keyof RootRoutes>;

declare global {
  // eslint-disable-next-line @typescript-eslint/no-namespace -- how `useNavigation` learns the routes
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type
    interface RootParamList extends RootRoutes {}
  }
}
