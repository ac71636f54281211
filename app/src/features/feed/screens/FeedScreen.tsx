import { countRules } from '@hjs/domain/rules/brief-rules';
import { useState } from 'react';

import { useFeed } from '@/api/feed';
import { useProfile } from '@/api/profile';
import { Screen } from '@/components/layout/Screen';
import { TabHeader } from '@/components/layout/TabHeader';

import { BriefList } from '../components/BriefList';
import { MatchList } from '../components/MatchList';
import { ViewChips, type FeedView } from '../components/ViewChips';
import { summaryOf } from '../wording';

export function FeedScreen() {
  const feed = useFeed().data;
  const hasRules = countRules(useProfile().briefRules) > 0;
  // A choice lasts for its date, so each morning opens on the brief.
  const [chosen, setChosen] = useState<{ view: FeedView; date?: string }>({ view: 'today' });
  const view = feed?.matchCount && chosen.date === feed.date ? chosen.view : 'today';
  const show = (next: FeedView) => setChosen({ view: next, date: feed?.date });

  return (
    <Screen
      header={<TabHeader icon="sparkles" title="Your brief" subtitle={feed && summaryOf(feed)} />}
      scroll={false}
    >
      {feed && (feed.matchCount > 0 || hasRules) && (
        <ViewChips feed={feed} view={view} onChange={show} />
      )}
      {feed && view !== 'today' ? (
        <MatchList key={view} feed={feed} only={view === 'new' ? view : undefined} />
      ) : (
        <BriefList onShowAll={() => show('all')} />
      )}
    </Screen>
  );
}
