import { explainParts } from '@hjs/domain/format/match';
import { daysBetween, localDate } from '@hjs/domain/rules/calendar';
import type { MatchParts } from '@hjs/domain/rules/match';
import type { Job } from '@hjs/domain/schemas/job';

import { useProfile } from '@/api/profile';
import { useTimeZone } from '@/device/time-zone';

/** The four parts of a job's score, in words. */
export function useExplanation(job: Job, parts: MatchParts) {
  const profile = useProfile();
  const timeZone = useTimeZone();
  const postedOn = localDate(new Date(job.postedAt), timeZone);
  return explainParts(profile, job, parts, daysBetween(postedOn, localDate(new Date(), timeZone)));
}
