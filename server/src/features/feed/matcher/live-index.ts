import { followJobs } from '../../jobs/follow-jobs';
import { JobIndex } from './job-index';
import { LISTING_COLUMNS, listingReader, type ListingRow } from './listing-rows';

/** This process's match index. */
export const currentIndex = followJobs<JobIndex, ListingRow>({
  columns: LISTING_COLUMNS,
  create: () => new JobIndex(),
  writer(index) {
    const toListing = listingReader();
    return (row) => index.put(toListing(row));
  },
});
