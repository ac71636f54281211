import type { Job } from '@hjs/domain/schemas/job';
import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import { useHasApplied } from '@/api/applications';
import { useIsHidden, useSetHidden } from '@/api/feed';
import { toast } from '@/components/feedback/toast';
import { Button } from '@/components/ui/Button';
import { ApplyButton } from '@/features/applications/components/ApplyButton';
import { space } from '@/theme/tokens';

import { useJustHidden } from '../hooks/useJustHidden';

export function JobActions({ job }: { job: Job }) {
  const navigation = useNavigation();
  const hasApplied = useHasApplied(job.id);
  const isHidden = useIsHidden(job.id);
  const { mutateAsync: setHidden, isPending } = useSetHidden(job.id);

  const unhide = () =>
    void setHidden(false).then(() => toast.success('This job is no longer hidden.'), toast.error);
  const hide = () =>
    void setHidden(true).then(() => {
      toast.info(
        'Hidden from your briefs.',
        { label: 'Undo', onPress: unhide },
        { label: 'Fewer like it', onPress: () => useJustHidden.setState({ job }) },
      );
      if (navigation.isFocused()) navigation.goBack();
    }, toast.error);

  return (
    <View style={styles.actions}>
      {!hasApplied && (
        <Button
          label={isHidden ? 'Unhide' : 'Not for me'}
          variant="secondary"
          size="large"
          loading={isPending}
          onPress={isHidden ? unhide : hide}
          style={styles.secondary}
        />
      )}
      <ApplyButton job={job} size="large" style={styles.main} />
    </View>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  secondary: { flexGrow: 1 },
  main: { flexGrow: 100 },
});
