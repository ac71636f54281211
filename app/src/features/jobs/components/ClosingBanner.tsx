import { countOf } from '@hjs/domain/format/words';
import { StyleSheet } from 'react-native';

import { useClosingCount, useKeepJobs } from '@/api/recruiter-jobs';
import { Banner } from '@/components/feedback/Banner';
import { toast } from '@/components/feedback/toast';
import { useRefetchOnFocus } from '@/hooks/useRefetchOnFocus';
import { space } from '@/theme/tokens';

export function ClosingBanner() {
  const query = useClosingCount();
  const count = query.data;
  useRefetchOnFocus(query);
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
