import { job as jobSchema, type Job } from '@hjs/domain/schemas/job';
import { replaceEqualDeep, type QueryCache } from '@tanstack/react-query';

const JOB_FIELDS = jobSchema.keyof().options;

const isJob = (value: object): value is Job => 'recruiterId' in value && 'postedAt' in value;

/** Every job in an answer of any shape: a page, a brief, an application. */
function jobsIn(data: unknown): Job[] {
  if (typeof data !== 'object' || data === null) return [];
  const inner = Object.values(data).flatMap(jobsIn);
  return isJob(data) ? [data, ...inner] : inner;
}

/** What a list adds to a job, such as a count, is its own and stays. */
function withJobs(data: unknown, jobs: Map<string, Job>): unknown {
  if (typeof data !== 'object' || data === null) return data;
  if (Array.isArray(data)) return data.map((item) => withJobs(item, jobs));

  const copy = Object.entries(data).map(([name, value]) => [name, withJobs(value, jobs)]);
  const newer = isJob(data) && jobs.get(data.id);
  const shared = newer ? JOB_FIELDS.filter((name) => name in newer && name in data) : [];
  return Object.fromEntries([...copy, ...shared.map((name) => [name, newer && newer[name]])]);
}

/** Brings every cached copy of the jobs in `answer` up to date, so that no two screens disagree. */
export function shareJobs(cache: QueryCache, answer: unknown) {
  const jobs = new Map(jobsIn(answer).map((job) => [job.id, job]));
  if (jobs.size === 0) return;

  for (const query of cache.getAll()) {
    const { data } = query.state;
    if (!jobsIn(data).some(({ id }) => jobs.has(id))) continue;
    const updated = replaceEqualDeep(data, withJobs(data, jobs));
    // Not `setData`, which would count the whole answer as fresh.
    if (updated !== data) query.setState({ data: updated });
  }
}

/** A search result lacks the description, so any other copy is better. */
export function findCachedJob(cache: QueryCache, id: string) {
  const copies = jobsIn(cache.getAll().map(({ state }) => state.data)).filter(
    (job) => job.id === id,
  );
  return copies.find((job) => 'description' in job) ?? copies[0];
}
