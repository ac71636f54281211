import { countOf } from '@hjs/domain/format/words';
import { StyleSheet } from 'react-native';

import { useClosingCount, useKeepJobs } from '@/api/recruiter-jobs';
import { Banner } from '@/components/feedback/Banner';
import { toast } from '@/components/feedback/toast';
import { useNotificationArrival } from '@/features/notifications/hooks/useNotificationArrival';
import { useRefetchOnFocus } from '@/hooks/useRefetchOnFocus';
import { space } from '@/theme/tokens';

export function ClosingBanner() {
  const { data: count, refetch } = useClosingCount();
  useRefetchOnFocus(refetch);
  useNotificationArrival('application', () => void refetch());
  const keep = useKeepJobs();
  if (!count) return null;

  const onPress = () => {
    if (keep.isPending) return;
    keep.mutateAsync().then(() => toast.success(`${countOf(count, 'job')} kept open`), toast.error);
  };
  return (
    <Banner
      tone="amber"
      icon="time"
      message={`${countOf(count, 'job is', 'jobs are')} about to close.`}
      action={{ label: keep.isPending ? 'Keeping…' : 'Keep open', onPress }}
      style={styles.banner}
    />
  );
}

const styles = StyleSheet.create({ banner: { marginBottom: space.xs } });
