import { accounts } from './001-accounts';
import { files } from './002-files';
import { profiles } from './003-profiles';
import { jobs } from './004-jobs';
import { credentials } from './005-credentials';
import { notifications } from './006-notifications';
import { reminders } from './007-reminders';
import { applications } from './008-applications';
import { briefs } from './009-briefs';
import { search } from './010-search';
import { shareLinks } from './011-share-links';
import { chat } from './012-chat';
import { experiences } from './013-experiences';
import { identities } from './014-identities';
import { purges } from './015-purges';
import { lostAnswers } from './016-lost-answers';
import { jobFacts } from './017-job-facts';
import { pausedShares } from './018-paused-shares';
import { moderation } from './019-moderation';
import { jobReadings } from './020-job-readings';
import { briefRules } from './021-brief-rules';
import { applying } from './022-applying';
import { education } from './023-education';
import { inviteLists } from './024-invite-lists';
import { searchIndex } from './025-search-index';

/** In order. A released migration is never edited; a change is a new one. */
export const migrations = [
  accounts,
  files,
  profiles,
  jobs,
  credentials,
  notifications,
  reminders,
  applications,
  briefs,
  search,
  shareLinks,
  chat,
  experiences,
  identities,
  purges,
  lostAnswers,
  jobFacts,
  pausedShares,
  moderation,
  jobReadings,
  briefRules,
  applying,
  education,
  inviteLists,
  searchIndex,
];
