/** The URL scheme that opens the installed app. */
export const APP_SCHEME = 'healthcarejobs';

/** Also the `url` of a message's notification. */
export const conversationPath = (id: string) => `/conversations/${id}`;

/** Also the `url` of a status change's or a chat invitation's notification. */
export const applicationPath = (id: string) => `/applications/${id}`;

/** Also the `url` of a new applicant's notification. */
export const applicantsPath = (jobId: string) => `/recruiter/jobs/${jobId}/applicants`;

/** Also the `url` of a digest's notification. */
export const savedSearchPath = (id: string) => `/searches/${id}`;

/** Also the `url` of the notice that jobs are about to close. */
export const RECRUITER_JOBS_PATH = '/recruiter/jobs';

/** Where an OpenID Connect issuer sends the browser back to, in the app. It is not a screen. */
export const SIGN_IN_RETURN_PATH = '/sign-in-return';

/** The server's privacy page. */
export const PRIVACY_PATH = '/privacy';

/** "example.org", to show where a web link leads. Undefined for any other kind of address. */
export const hostOf = (href: string) =>
  /^https?:\/\/(?:[^/?#]*@)?(?:www\.)?([^/?#]+)/i.exec(href)?.[1];
