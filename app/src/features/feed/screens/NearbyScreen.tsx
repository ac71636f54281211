import { useNearbyJobs } from '@/api/feed';
import { pagedItems } from '@/api/paging';
import { Banner } from '@/components/feedback/Banner';
import { EmptyState } from '@/components/feedback/EmptyState';
import { QueryList } from '@/components/feedback/QueryList';
import { DetailHeader } from '@/components/layout/DetailHeader';
import { Screen } from '@/components/layout/Screen';

import { NearbyCard } from '../components/FeedCard';
import { NEARBY_NOTE, NEARBY_TITLE } from '../wording';

export function NearbyScreen() {
  const query = useNearbyJobs();
  return (
    <Screen header={<DetailHeader title={NEARBY_TITLE} />} scroll={false}>
      <QueryList
        query={query}
        items={pagedItems(query.data)}
        keyOf={({ id }) => id}
        renderItem={(job) => <NearbyCard job={job} />}
        header={<Banner quiet message={NEARBY_NOTE} />}
        empty={
          <EmptyState
            icon="location-outline"
            title="None right now"
            message="Jobs that state their details are in your brief, or in Discover."
          />
        }
      />
    </Screen>
  );
}
