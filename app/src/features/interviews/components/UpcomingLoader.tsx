import { useUpcomingInterviews } from '@/api/interviews';

/** Loads them before the Tracker is opened, so that a time and a place can be read with no signal. */
export function UpcomingLoader() {
  useUpcomingInterviews();
  return null;
}
