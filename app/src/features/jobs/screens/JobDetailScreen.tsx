import { formatPlace } from '@hjs/domain/format/job';
import { StyleSheet, View } from 'react-native';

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

const styles = StyleSheet.create({
  description: { padding: space.md, borderRadius: radii.md, backgroundColor: colors.tint },
});
