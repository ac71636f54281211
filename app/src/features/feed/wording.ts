import { formatWeekday } from '@hjs/domain/format/dates';
import { countOf } from '@hjs/domain/format/words';
import { countRules } from '@hjs/domain/rules/brief-rules';
import type { BriefRules } from '@hjs/domain/schemas/brief-rules';
import type { Feed } from '@hjs/domain/schemas/feed';

/** "Wed, Jan 6 · best 20 of 64 matches" */
export function summaryOf({ date, items, matchCount }: Feed) {
  const best = items.length < matchCount ? `best ${items.length} of ` : '';
  return `${formatWeekday(date)} · ${best}${countOf(matchCount, 'match', 'matches')}`;
}

export const noNewsSince = ({ lastNewOn }: Feed) =>
  lastNewOn === null ? 'Nothing new today' : `Nothing new since ${formatWeekday(lastNewOn)}`;

export const rulesLabel = (rules: BriefRules) =>
  countRules(rules) === 0 ? 'Rules' : countOf(countRules(rules), 'rule');

export const NEARBY_TITLE = 'Near you, details not stated';
export const NEARBY_NOTE = 'These postings give no specialty or shift, so they have no score.';
