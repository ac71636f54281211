import { isStateLicensed } from '@hjs/domain/catalog/professions';
import { formatWeekday } from '@hjs/domain/format/dates';
import { formatNumber } from '@hjs/domain/format/words';
import { THIN_BRIEF_JOBS } from '@hjs/domain/rules/brief';
import type { Feed } from '@hjs/domain/schemas/feed';
import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';

import { useFeed, useRebuildFeed } from '@/api/feed';
import { useProfile } from '@/api/profile';
import { Banner } from '@/components/feedback/Banner';
import { QueryList } from '@/components/feedback/QueryList';
import { toast } from '@/components/feedback/toast';
import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import { ExpiryBanner } from '@/features/credentials/components/ExpiryBanner';
import { SharingPausedBanner } from '@/features/share-links/components/SharingPausedBanner';
import { useOnline } from '@/hooks/useOnline';
import { useOpenTab } from '@/routes/useOpenTab';
import { colors } from '@/theme/tokens';

import { NEARBY_NOTE, NEARBY_TITLE, noNewsSince } from '../wording';
import { CommuteOffer } from './CommuteOffer';
import { EmptyBrief } from './EmptyBrief';
import { FeedCard, NearbyCard } from './FeedCard';
import { HomeCityOffer } from './HomeCityOffer';
import { Suggestions } from './Suggestions';

/** Today's brief, with what a thin or an empty one offers. */
export function BriefList({ onShowAll }: { onShowAll: () => void }) {
  const query = useFeed();
  const rebuild = useRebuildFeed();
  const feed = query.data;
  const checkForJobs = () =>
    void rebuild.mutateAsync().then(() => toast.success('Your brief is up to date.'), toast.error);

  return (
    <QueryList
      query={query}
      items={feed?.items}
      keyOf={({ job }) => job.id}
      renderItem={(item) => <FeedCard item={item} />}
      onRefresh={() => rebuild.mutateAsync()}
      header={<Notices feed={feed} />}
      empty={feed && <EmptyBrief cause={feed.emptyCause} />}
      footer={
        feed && (
          <>
            <NextSteps feed={feed} onShowAll={onShowAll} />
            <Button
              label="Check for new jobs"
              icon="refresh"
              variant="plain"
              loading={rebuild.isPending}
              onPress={checkForJobs}
            />
          </>
        )
      }
    />
  );
}

function Notices({ feed }: { feed: Feed | undefined }) {
  const online = useOnline();
  const isQuiet =
    feed && feed.matchCount > 0 && feed.newCount === 0 && !feed.nearby.some(({ isNew }) => isNew);
  return (
    <>
      {feed && !online && (
        <Banner
          tone="gray"
          icon="cloud-offline"
          message={`This is your saved brief from ${formatWeekday(feed.date)}.`}
        />
      )}
      <SharingPausedBanner />
      <ExpiryBanner />
      {feed && online && (
        <>
          <HomeCityOffer />
          <CommuteOffer feed={feed} />
          {isQuiet && <Banner quiet icon="time-outline" message={`${noNewsSince(feed)}.`} />}
        </>
      )}
    </>
  );
}

function Nearby({ feed: { nearby, nearbyCount } }: { feed: Feed }) {
  const openTab = useOpenTab();
  if (nearby.length === 0) return null;
  return (
    <>
      <View>
        <Text heading={2} variant="h4">
          {NEARBY_TITLE}
        </Text>
        <Text variant="detail" color={colors.secondary}>
          {NEARBY_NOTE}
        </Text>
      </View>
      {nearby.map((job) => (
        <NearbyCard key={job.id} job={job} />
      ))}
      {nearbyCount > nearby.length && (
        <Button
          label={`See all ${formatNumber(nearbyCount)} near you`}
          variant="secondary"
          onPress={() => openTab('Nearby')}
        />
      )}
    </>
  );
}

function NextSteps({ feed, onShowAll }: { feed: Feed; onShowAll: () => void }) {
  const navigation = useNavigation();
  const openTab = useOpenTab();
  const online = useOnline();
  const states = isStateLicensed(useProfile().profession) ? 'license state' : 'states';
  const { items, matchCount } = feed;
  return (
    <>
      {online && items.length < THIN_BRIEF_JOBS && <Suggestions />}
      {items.length > 0 && (
        <Text variant="detail" color={colors.secondary} center>
          Each scored job matches your {states} and preferences. A new brief comes at 6:00 AM.
        </Text>
      )}
      {matchCount > items.length && (
        <Button label={`See all ${formatNumber(matchCount)} matches`} onPress={onShowAll} />
      )}
      <Nearby feed={feed} />
      {items.length === 0 ? (
        <Button
          label="Search all jobs"
          icon="search"
          variant="plain"
          onPress={() => openTab('Discover')}
        />
      ) : (
        <Button
          label="Edit preferences"
          variant="secondary"
          onPress={() => navigation.navigate('Preferences')}
        />
      )}
    </>
  );
}
