import type { Conversation } from '@hjs/domain/schemas/conversation';
import { StyleSheet } from 'react-native';

import { Banner } from '@/components/feedback/Banner';
import { useOpenTab } from '@/routes/useOpenTab';
import { useRole } from '@/store/session';
import { space } from '@/theme/tokens';

export function ApplicationLink({ id, jobId, jobTitle }: NonNullable<Conversation['application']>) {
  const openTab = useOpenTab();
  const isCandidate = useRole() === 'candidate';
  const onPress = () =>
    isCandidate
      ? openTab('Application', { id })
      : openTab('JobApplicants', { id: jobId, applicationId: id });
  return (
    <Banner
      quiet
      icon="document-text"
      message={`Applied to ${jobTitle}`}
      action={{ label: 'View application', onPress }}
      style={styles.banner}
    />
  );
}

const styles = StyleSheet.create({
  banner: { marginHorizontal: space.lg, marginVertical: space.sm },
});
