const MEBIBYTE = 1024 * 1024;

/** Every limit that the product states, each set above real use. docs/limits.md lists them. */
export const LIMITS = {
  // Requests
  jsonBodyBytes: 256 * 1024,
  pageSize: 20,
  lastPage: 500,
  userCallsPerMinute: 600,
  anonymousCallsPerMinute: 3000,
  badTokensPerMinute: 600,
  signInCallsPerQuarterHour: 1000,
  idempotencyKeyHours: 24,

  // Sign-in
  codeMinutes: 10,
  triesPerCode: 5,
  wrongGuessesForLongCodes: 10,
  wrongGuessDays: 7,
  shortCodesPerDay: 10,
  codeEmailsPerDay: 20,
  sessionIdleDays: 30,
  sessionsPerUser: 100,
  typedCodeLength: 40,
  identityTokenMinutes: 10,
  identityTokenLength: 32_000,
  nonceLength: 200,

  // Text, in characters
  emailLength: 254,
  phoneLength: 30,
  timeZoneLength: 64,
  nameLength: 100,
  titleLength: 200,
  descriptionLength: 20_000,
  urlLength: 2000,

  // Profiles and jobs
  commuteMiles: 500,
  pay: 5_000_000,
  contractWeeks: 260,
  hoursPerWeek: 168,
  experienceMonths: 600,
  certificationsPerJob: 50,

  // The Feed
  briefJobs: 20,
  nearbyJobs: 5,
  savedJobs: 500,
  hiddenJobs: 5000,
  hiddenEmployers: 200,
  seenClosedJobDays: 30,

  // Search
  keywordLength: 200,
  searchRadiusMiles: 10_000,
  citySuggestions: 10,
  savedSearches: 10,
  digestJobsKept: 500,
  searchCount: 1000,
  postedWithinDays: 365,

  // Applications
  experiences: 50,
  applications: 2000,
  statusChangesKept: 100,
  interviewsPerApplication: 50,
  upcomingDays: 14,
  interviewDaysAhead: 366,
  upcomingInterviews: 100,
  interviewPlaceLength: 1000,
  coverNoteLength: 1000,
  notesLength: 4000,

  // Credentials
  credentialsPerUser: 100,
  credentialNumberLength: 100,
  shareLinksPerUser: 200,
  earlierTerms: 100,
  coursesPerUser: 1000,
  ceHours: 1000,
  calendarPastDays: 90,
  calendarInterviews: 1000,

  // Notifications
  devicesPerUser: 20,
  deviceTokenLength: 600,
  notificationTextLength: 500,
  inboxDays: 30,
  inboxBacklog: 500,
  inboxPageSize: 50,
  localReminders: 60,

  // Invites and chat
  inviteDays: 14,
  expiredInviteDaysKept: 90,
  invitesPerDay: 500,
  applicantChats: 1000,
  messageLength: 4000,
  clientIdLength: 100,
  messagesPageSize: 100,
  unsentMessages: 100,
  unreadMailMinutes: 10,
  conversationOpenSeconds: 40,
  chatSignInSeconds: 10,
  anonymousSockets: 500,
  chatSocketsPerUser: 20,
  chatFramesPerMinute: 1200,
  chatFrameBytes: 64 * 1024,
  chatUnsentBytes: MEBIBYTE,
  reportsPerDay: 20,
  reportedMessages: 10,

  // Job import
  importBytes: 2048 * MEBIBYTE,
  importRows: 1_100_000,
  importRowBytes: MEBIBYTE,
  importClosesUnasked: 20,

  // Files
  fileBytes: 10 * MEBIBYTE,
  fileNameLength: 60,
  imagePixels: 70_000_000,
  imageSidePixels: 4096,
  uploadsAtOnce: 30,
  filesPerUser: 500,
  storedBytesPerUser: 1024 * MEBIBYTE,
  freeDiskBytes: 256 * MEBIBYTE,
} as const;
