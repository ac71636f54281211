import { isStateLicensed } from '@hjs/domain/catalog/professions';
import { formatWeekday } from '@hjs/domain/format/dates';
import { travelPrefNote, type PartExplanation } from '@hjs/domain/format/match';
import { countOf } from '@hjs/domain/format/words';
import { THIN_BRIEF_JOBS } from '@hjs/domain/rules/brief';
import type { Feed, FeedItem } from '@hjs/domain/schemas/feed';
import { useNavigation } from '@react-navigation/native';

import { useFeed, useRebuildFeed } from '@/api/feed';
import { useProfile } from '@/api/profile';
import { Banner } from '@/components/feedback/Banner';
import { EmptyState } from '@/components/feedback/EmptyState';
import { QueryList } from '@/components/feedback/QueryList';
import { toast } from '@/components/feedback/toast';
import { Screen } from '@/components/layout/Screen';
import { TabHeader } from '@/components/layout/TabHeader';
import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import { ExpiryBanner } from '@/features/credentials/components/ExpiryBanner';
import { JobCard, type JobChip } from '@/features/jobs/components/JobCard';
import { useExplanation } from '@/features/jobs/hooks/useExplanation';
import { SharingPausedBanner } from '@/features/share-links/components/SharingPausedBanner';
import { useOnline } from '@/hooks/useOnline';
import { useOpenTab } from '@/routes/useOpenTab';
import { colors } from '@/theme/tokens';

import { HomeCityOffer } from '../components/HomeCityOffer';
import { Suggestions } from '../components/Suggestions';

/** "Wed, Jan 6 · 20 matches · 6 new" */
function summaryOf({ date, items }: Feed) {
  const fresh = items.filter(({ isNew }) => isNew).length;
  const matches = countOf(items.length, 'match', 'matches');
  return [formatWeekday(date), matches, ...(items.length > 0 ? [`${fresh} new`] : [])].join(' · ');
}

export function FeedScreen() {
  const navigation = useNavigation();
  const openTab = useOpenTab();
  const states = isStateLicensed(useProfile().profession) ? 'license state' : 'states';
  const online = useOnline();
  const query = useFeed();
  const rebuild = useRebuildFeed();
  const feed = query.data;

  const openPreferences = () => navigation.navigate('Preferences');
  const checkForJobs = () =>
    void rebuild.mutateAsync().then(() => toast.success('Your brief is up to date.'), toast.error);

  return (
    <Screen
      header={<TabHeader icon="sparkles" title="Your brief" subtitle={feed && summaryOf(feed)} />}
      scroll={false}
    >
      <QueryList
        query={query}
        items={feed?.items}
        keyOf={({ job }) => job.id}
        renderItem={(item) => <FeedCard item={item} />}
        onRefresh={() => rebuild.mutateAsync()}
        header={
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
            {feed && online && <HomeCityOffer />}
          </>
        }
        empty={
          <EmptyState
            icon="sparkles-outline"
            title="No matches today."
            message={`No open job matches your ${states} and preferences closely enough.`}
            action={{ label: 'Widen preferences', onPress: openPreferences }}
          />
        }
        footer={
          feed && (
            <>
              {online && feed.items.length < THIN_BRIEF_JOBS && <Suggestions />}
              {feed.items.length === 0 ? (
                <Button
                  label="Search all jobs"
                  icon="search"
                  variant="plain"
                  onPress={() => openTab('Discover')}
                />
              ) : (
                <>
                  <Text variant="detail" color={colors.secondary} center>
                    Each job here matches your {states} and preferences. A new brief comes at 6:00
                    AM.
                  </Text>
                  <Button label="Edit preferences" variant="secondary" onPress={openPreferences} />
                </>
              )}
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
    </Screen>
  );
}

function chipFor({ chip: label, points, isUnknown }: PartExplanation): JobChip {
  if (points > 0) return { label, tone: 'green', icon: 'checkmark', spoken: `${label}, fits` };
  if (isUnknown) return { label, tone: 'gray', icon: 'help' };
  return { label, tone: 'gray', icon: 'close', spoken: `${label}, does not fit` };
}

function FeedCard({ item: { job, score, parts, isNew } }: { item: FeedItem }) {
  const note = travelPrefNote(useProfile(), job);
  const chips = useExplanation(job, parts).map(chipFor);
  return <JobCard job={job} score={score} isNew={isNew} chips={chips} note={note} />;
}
