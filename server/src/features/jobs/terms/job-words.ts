import type { Db } from '../../../db/database';
import { prepared } from '../../../db/prepared';

/**
 * SQL for the ids of the jobs, open or not, whose text has each of these words. The subquery hides
 * the words from the planner, which would read every text for a common one.
 */
export const jobsWithWords = (words: string) =>
  `select job_id from job_words where string_to_array(words, ' ') @> (select ${words}::text[])`;

const save = prepared<{ batch: string }>(
  'save job words',
  `insert into job_words (job_id, words)
   select id, words from json_to_recordset(:batch::json) as given (id uuid, words text)
   on conflict (job_id) do update set words = excluded.words
   where job_words.words <> excluded.words`,
);

/** Stores the `words` of `searchTextOf`, in the transaction that writes the jobs. */
export async function saveWords(db: Db, jobs: { id: string; words: string }[]) {
  await save(db, { batch: JSON.stringify(jobs.map(({ id, words }) => ({ id, words }))) });
}

// The offset keeps the limit, too, from making a scan of the table look quick.
const FIRST_FOUND = `
  select job_id from (${jobsWithWords(':words')} offset 0) as found limit :most`;

const count = prepared<{ words: string[]; most: number }, { count: number }>(
  'count jobs with a word',
  `select count(*) from (${FIRST_FOUND}) as first`,
);

export const countJobsWithWord = async (db: Db, word: string, most: number) =>
  (await count(db, { words: [word], most }))[0]?.count ?? 0;

const findIds = prepared<{ words: string[]; most: number }, { ids: string }>(
  'jobs with words',
  `select coalesce(string_agg(job_id::text, ' '), '') as ids from (${FIRST_FOUND}) as first
   having count(*) < :most`,
);

/** Undefined where they are `most` or more. */
export const findJobsWithWords = async (db: Db, words: string[], most: number) =>
  (await findIds(db, { words, most }))[0]?.ids.split(' ');

// The inner query fetches each text once, and `strpos` is twice as fast as `like`.
const findPhrases = prepared<{ ids: string[]; phrases: string[] }, { jobId: string }>(
  'jobs with phrases',
  `select job_id from (
     select job_id, words || '' as text from job_words where job_id = any(:ids::uuid[]) offset 0
   ) as fetched
   where 0 < all (select strpos(text, phrase) from unnest(:phrases::text[]) as phrase)`,
);

/** Those of these jobs whose text has each phrase, word after word. */
export async function keepJobsWithPhrases(db: Db, ids: string[], phrases: string[][]) {
  const spaced = phrases.map((words) => ` ${words.join(' ')} `);
  return (await findPhrases(db, { ids, phrases: spaced })).map(({ jobId }) => jobId);
}
