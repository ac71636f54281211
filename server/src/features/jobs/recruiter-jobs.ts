import type { List } from '@hjs/domain/schemas/fields';
import type { RecruiterJob, RecruiterJobParams } from '@hjs/domain/schemas/recruiter-job';
import { completeQuery } from '@hjs/domain/schemas/search';
import type { Db } from '../../db/database';
import { readPage } from '../../db/paging';
import { liveApplications } from '../../db/tables/applications';
import { presentJob } from './presenter';
import { allOf, queryTermsOf } from './terms/query-terms';
import { placeTerm, titleTerm, wordsOf } from './terms/terms';

/** How many applicants each job's list shows. A job without any is absent. */
export async function applicantCounts(db: Db, jobIds: string[]) {
  const rows = await liveApplications(db)
    .whereIn('jobId', jobIds)
    .groupBy('jobId')
    .select<{ jobId: string; count: number }[]>('jobId', db.raw('count(*)::int as count'));
  return new Map(rows.map(({ jobId, count }) => [jobId, count]));
}

/** Anything shorter is likely an abbreviation: "OR" is not the start of "orthopedic". */
const SHORTEST_BEGINNING = 3;

/** What Discover finds, and also titles and places whose words begin with the typed ones. */
function keywordTerms(keyword: string) {
  const beginnings = wordsOf(keyword).map((word) => {
    const rest = word.length < SHORTEST_BEGINNING ? '' : ':*';
    return `(${titleTerm(word)}${rest} | ${placeTerm(word)}${rest})`;
  });
  return [queryTermsOf(completeQuery({ keyword })), allOf(beginnings)].filter(Boolean).join(' | ');
}

export async function listRecruiterJobs(
  db: Db,
  recruiterId: string,
  { status, keyword, page }: RecruiterJobParams,
): Promise<List<RecruiterJob>> {
  const terms = keywordTerms(keyword);
  const jobs = db('jobs').where({ recruiterId, status }).orderBy('postedAt', 'desc').orderBy('id');
  if (terms !== '') jobs.whereRaw('search_terms @@ ?::tsquery', [terms]);

  const { items, ...next } = await readPage(jobs, page);
  const counts = await applicantCounts(
    db,
    items.map(({ id }) => id),
  );
  return {
    items: items.map((row) => ({ ...presentJob(row), applicantCount: counts.get(row.id) ?? 0 })),
    ...next,
  };
}
