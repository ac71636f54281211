import { countOf } from '@hjs/domain/format/words';
import type { Feed } from '@hjs/domain/schemas/feed';

import { useBriefRules, useProfile } from '@/api/profile';
import { Banner } from '@/components/feedback/Banner';
import { toast } from '@/components/feedback/toast';

/** "Local only" leaves out travel jobs but not far ones. Either answer ends the offer for good. */
export function CommuteOffer({ feed }: { feed: Feed }) {
  const { travelPref, homeLat, maxCommuteMiles } = useProfile();
  const { rules, change } = useBriefRules(toast.error);
  const far = feed.items.filter(({ parts }) => parts.distance === 0).length;
  const isOpen = travelPref === 'local_only' && homeLat !== null && !('withinCommute' in rules);
  if (!isOpen || far === 0) return null;
  return (
    <Banner
      icon="navigate"
      message={`${countOf(far, 'job here is', 'jobs here are')} beyond your ${maxCommuteMiles} miles.`}
      action={[
        { label: 'Keep them', onPress: () => change({ withinCommute: false }) },
        { label: 'Hide far jobs', onPress: () => change({ withinCommute: true }) },
      ]}
    />
  );
}
