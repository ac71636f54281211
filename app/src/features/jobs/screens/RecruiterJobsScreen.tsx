import { LIMITS } from '@hjs/domain/limits';
import type { JobList } from '@hjs/domain/schemas/job';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { useClosingCount } from '@/api/recruiter-jobs';
import { EmptyState } from '@/components/feedback/EmptyState';
import { Screen } from '@/components/layout/Screen';
import { TabHeader } from '@/components/layout/TabHeader';
import { Button } from '@/components/ui/Button';
import { Chip } from '@/components/ui/Chip';
import { SearchBar } from '@/components/ui/SearchBar';
import { useDebounced } from '@/hooks/useDebounced';
import type { ScreenProps } from '@/routes/routes';
import { space, splitRow } from '@/theme/tokens';

import { ClosingBanner } from '../components/ClosingBanner';
import { RecruiterJobList } from '../components/RecruiterJobList';

const LIST_LABELS: Record<JobList, string> = { open: 'Open', closing: 'Closing', closed: 'Closed' };

export function RecruiterJobsScreen({ route }: ScreenProps<'Jobs'>) {
  const navigation = useNavigation();
  const post = () => navigation.navigate('PostJob');
  return (
    <Screen
      scroll={false}
      header={<TabHeader icon="briefcase" title="Jobs" subtitle="Your postings, newest first" />}
      fab={{ label: 'Post a job', onPress: post }}
    >
      <SearchableJobs key={route.params?.posted} onPost={post} />
    </Screen>
  );
}

function SearchableJobs({ onPost }: { onPost: () => void }) {
  const navigation = useNavigation();
  const [text, setText] = useState('');
  const [chosen, setStatus] = useState<JobList>('open');
  const [hasApplicants, setHasApplicants] = useState(false);
  const lists: JobList[] = useClosingCount().data
    ? ['open', 'closing', 'closed']
    : ['open', 'closed'];
  const status = lists.includes(chosen) ? chosen : 'open';
  const keyword = useDebounced(text.trim());
  const other = status === 'open' ? 'closed' : 'open';

  const nothingFound = (
    <EmptyState
      icon="search-outline"
      title={`No ${status} jobs found`}
      message={
        hasApplicants
          ? 'Only jobs that have applicants are shown.'
          : 'Try a word from the title, the facility or the city.'
      }
      action={{ label: `Search ${other} jobs`, onPress: () => setStatus(other) }}
    />
  );

  return (
    <>
      <View style={styles.controls}>
        <ClosingBanner />
        <SearchBar
          label="Search your jobs"
          placeholder="Title, facility or city"
          maxLength={LIMITS.keywordLength}
          value={text}
          onChangeText={setText}
        />
        <View style={styles.row}>
          <View role="radiogroup" aria-label="Show jobs that are" style={styles.row}>
            {lists.map((one) => (
              <Chip
                key={one}
                kind="radio"
                label={LIST_LABELS[one]}
                selected={one === status}
                onPress={() => setStatus(one)}
              />
            ))}
          </View>
          <Chip
            kind="checkbox"
            label="Has applicants"
            selected={hasApplicants}
            onPress={() => setHasApplicants(!hasApplicants)}
          />
          <Button
            label="Invite candidate"
            variant="secondary"
            size="small"
            onPress={() => navigation.navigate('InviteCandidate')}
          />
        </View>
      </View>
      <RecruiterJobList
        filter={{ status, keyword, hasApplicants }}
        empty={
          keyword === '' && !hasApplicants ? (
            <NoJobs status={status} onPost={onPost} />
          ) : (
            nothingFound
          )
        }
      />
    </>
  );
}

const NoJobs = ({ status, onPost }: { status: JobList; onPost: () => void }) =>
  status !== 'closed' ? (
    <EmptyState
      icon="briefcase-outline"
      title="No open jobs"
      message="A job that you post appears in the daily briefs of candidates who match."
      action={{ label: 'Write a posting', onPress: onPost }}
    />
  ) : (
    <EmptyState
      icon="lock-closed-outline"
      title="No closed jobs"
      message="Close a job once it is filled. It stays here with its applicants."
    />
  );

const styles = StyleSheet.create({
  controls: { gap: space.xs, paddingHorizontal: space.lg, paddingTop: space.md },
  row: { ...splitRow, columnGap: space.sm },
});
