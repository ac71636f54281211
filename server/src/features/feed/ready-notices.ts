import { formatPay, formatPlace } from '@hjs/domain/format/job';
import { countOf } from '@hjs/domain/format/words';
import { THIN_BRIEF_JOBS } from '@hjs/domain/rules/brief';
import { newestFirst, type Listing, type Seeker } from '@hjs/domain/rules/matches';
import { topPay, type Pay } from '@hjs/domain/rules/pay';
import type { Job } from '@hjs/domain/schemas/job';
import type { Db } from '../../db/database';
import type { UserNotice } from '../notifications/notify';
import { allMatches } from './match-lists';
import { nearbyJobs } from './matcher/find-matches';
import type { JobIndex } from './matcher/job-index';
import type { SeenJobs } from './seen-jobs';

export interface News {
  userId: string;
  kind: 'matches' | 'nearby';
  count: number;
  best: Listing;
  newest: Listing;
}

/** The new matches; without any, the new jobs that a thin brief offers nearby. */
export function newsFor(index: JobIndex, userId: string, seeker: Seeker, seen: SeenJobs) {
  function newsAmong(kind: News['kind'], jobs: Listing[]): News | undefined {
    const fresh = jobs.filter((job) => seen.isNew(job));
    const [best] = fresh;
    if (!best) return undefined;
    const newest = fresh.reduce((one, other) => (newestFirst(one, other) < 0 ? one : other));
    return { userId, kind, count: fresh.length, best, newest };
  }
  const matches = allMatches(index, seeker).map(({ job }) => job);
  const news = newsAmong('matches', matches);
  if (news || matches.length >= THIN_BRIEF_JOBS) return news;
  return newsAmong('nearby', nearbyJobs(index, seeker));
}

type NamedJob = Pay & Pick<Job, 'title' | 'facility' | 'city' | 'state'>;

/** "3 new matches. Best: ICU Nurse · Harbor General · Oakland, CA · $78–$96/hr" */
function newsSentence(kind: 'matches' | 'nearby', count: number, best: NamedJob) {
  const pay = topPay(best) === null ? [] : [formatPay(best)];
  const name = [best.title, formatPlace(best), ...pay].join(' · ');
  const [news, lead] =
    kind === 'matches'
      ? [countOf(count, 'new match', 'new matches'), 'Best']
      : [`${countOf(count, 'new job')} near you`, 'Newest'];
  return count === 1 ? `${news}: ${name}` : `${news}. ${lead}: ${name}`;
}

export async function readyNotices(db: Db, allNews: News[]): Promise<UserNotice[]> {
  const rows = await db('jobs')
    .whereRaw('id = any(?)', [allNews.map(({ best }) => best.id)])
    .select('id', 'title', 'facility', 'city', 'state', 'payMin', 'payMax', 'payUnit');
  const jobs = new Map(rows.map((job) => [job.id, job]));
  return allNews.flatMap(({ userId, kind, count, best, newest }) => {
    const job = jobs.get(best.id);
    if (!job) return [];
    return {
      userId,
      kind: 'brief',
      // A key is sent once, so jobs that stay unread are not announced again every morning.
      key: `brief:${userId}:${newest.id}`,
      title: 'Your brief is ready',
      body: newsSentence(kind, count, job),
      url: '/feed',
    };
  });
}
