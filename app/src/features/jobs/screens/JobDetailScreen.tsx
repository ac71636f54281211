import { formatPlace } from '@hjs/domain/format/job';
import type { Job } from '@hjs/domain/schemas/job';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { useJob } from '@/api/jobs';
import { QueryView } from '@/components/feedback/QueryView';
import { DetailHeader } from '@/components/layout/DetailHeader';
import { Screen } from '@/components/layout/Screen';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { MessageRecruiterButton } from '@/features/chat/components/MessageRecruiterButton';
import { SaveJobButton } from '@/features/saved-jobs/components/SaveJobButton';
import type { ScreenProps } from '@/navigation/routes';
import { colors, radii, space } from '@/theme/tokens';

import { JobActions } from '../components/JobActions';
import { JobFacts } from '../components/JobFacts';
import { MatchCard } from '../components/MatchCard';

export function JobDetailScreen({ route }: ScreenProps<'JobDetail'>) {
  const query = useJob(route.params.id);
  const shown = query.data;
  return (
    <Screen
      header={
        <DetailHeader
          title={shown?.title ?? 'Job'}
          subtitle={shown && formatPlace(shown)}
          actions={shown && <SaveJobButton job={shown} variant="header" />}
        />
      }
      footer={shown?.status === 'open' && <JobActions job={shown} />}
    >
      <QueryView query={query}>
        {(job) => (
          <>
            <JobFacts job={job} />
            <MatchCard job={job} />
            <MessageRecruiterButton job={job} />
            <Card>
              <Text heading={2} variant="title">
                About the role
              </Text>
              <FullName job={job} />
              <View style={styles.description}>
                <Text selectable color={colors.secondary}>
                  {job.description ?? 'The employer gave no description.'}
                </Text>
              </View>
            </Card>
          </>
        )}
      </QueryView>
    </Screen>
  );
}

/** What fits in the header's two lines on a narrow phone, in characters. */
const HEADER_LENGTH = { title: 36, place: 48 };

/** Repeats a title or a place that the header may have had to shorten. */
function FullName({ job }: { job: Job }) {
  const { fontScale } = useWindowDimensions();
  const place = formatPlace(job);
  const fits = (text: string, room: number) => text.length * fontScale <= room;
  if (fits(job.title, HEADER_LENGTH.title) && fits(place, HEADER_LENGTH.place)) return null;
  return (
    <View>
      <Text variant="strong">{job.title}</Text>
      <Text variant="detail" color={colors.secondary}>
        {place}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  description: { padding: space.md, borderRadius: radii.md, backgroundColor: colors.tint },
});
