import type { Application, Interview } from '@hjs/domain/schemas/application';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Banner } from '@/components/feedback/Banner';
import type { QueryState } from '@/components/feedback/QueryView';
import { Card } from '@/components/ui/Card';
import { useOpenTab } from '@/routes/useOpenTab';
import { space } from '@/theme/tokens';

import { GroupHeading } from './GroupHeading';
import { InterviewRow } from './InterviewRow';

const FOLDED_SIZE = 2;

interface UpcomingProps {
  query: QueryState<Interview[]>;
  applications: readonly Application[];
}

export function UpcomingInterviews({ query, applications }: UpcomingProps) {
  const openTab = useOpenTab();
  const [isOpen, setOpen] = useState(false);

  if (!query.data && query.error) {
    const action = { label: 'Try again', onPress: () => void query.refetch() };
    return <Banner tone="gray" message="Couldn't load your interviews." action={action} />;
  }
  const upcoming = (query.data ?? []).flatMap((interview) => {
    const application = applications.find(({ id }) => id === interview.applicationId);
    return application ? { interview, application } : [];
  });
  if (upcoming.length === 0) return null;

  return (
    <View role="region" aria-label="Upcoming" style={styles.section}>
      <GroupHeading
        name="Upcoming"
        count={upcoming.length}
        foldedSize={FOLDED_SIZE}
        isOpen={isOpen}
        onToggle={() => setOpen(!isOpen)}
      />
      <Card contentStyle={styles.card}>
        {upcoming.slice(0, isOpen ? undefined : FOLDED_SIZE).map(({ interview, application }) => (
          <InterviewRow
            key={interview.id}
            interview={interview}
            application={application}
            onPress={() => openTab('Application', { id: application.id })}
          />
        ))}
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: space.md },
  card: { paddingVertical: space.sm },
});
