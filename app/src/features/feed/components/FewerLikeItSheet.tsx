import { employerOf, restoring } from '@hjs/domain/rules/brief-rules';
import type { Job } from '@hjs/domain/schemas/job';
import { useMutation } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { useRuleCounts, useSetHidden } from '@/api/feed';
import { useBriefRules, useProfile, useUpdateProfile } from '@/api/profile';
import { ErrorBanner } from '@/components/feedback/ErrorBanner';
import { toast } from '@/components/feedback/toast';
import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import { ToggleRow } from '@/components/ui/ToggleRow';
import { useJustHidden } from '@/features/jobs/hooks/useJustHidden';
import { space } from '@/theme/tokens';

import {
  CommuteRule,
  JobTypeRule,
  LevelRule,
  PayRule,
  useEmployerRule,
  withCount,
} from './RuleRows';

const close = () => useJustHidden.setState({ job: null });

/** Opens from the toast of "Not for me", over whichever screen is shown by then. */
export function FewerLikeItSheet() {
  const { job } = useJustHidden();
  useEffect(() => close, []);
  return job && <OpenSheet key={job.id} job={job} />;
}

function OpenSheet({ job }: { job: Job }) {
  const { homeLat, travelPref } = useProfile();
  const { rules } = useBriefRules(toast.error);
  const [rulesBefore] = useState(rules);
  const counts = useRuleCounts(job.id).data;
  const employer = useEmployerRule(employerOf(job), counts);
  const { mutateAsync: update } = useUpdateProfile();
  const { mutateAsync: setHidden } = useSetHidden(job.id);
  const undo = useMutation({
    mutationFn: async () => {
      await update({ briefRules: restoring(rulesBefore, rules) });
      await setHidden(false);
    },
    onSuccess: close,
  });

  const footer = (
    <>
      <ErrorBanner error={undo.error} />
      <View style={styles.actions}>
        <Button
          label="Undo"
          variant="secondary"
          size="large"
          loading={undo.isPending}
          onPress={() => undo.mutate()}
        />
        <Button label="Done" size="large" onPress={close} style={styles.main} />
      </View>
    </>
  );
  return (
    <Sheet
      open
      title="Hidden from your briefs"
      subtitle="See fewer jobs like it? Each of these is optional."
      onClose={close}
      footer={footer}
    >
      <View>
        {job.payUnit && <PayRule title="Pay is too low" unit={job.payUnit} counts={counts} />}
        {homeLat !== null && job.jobType !== 'travel' && (
          <CommuteRule title="Too far" counts={counts} />
        )}
        <ToggleRow
          icon="business"
          title="This employer"
          subtitle={withCount(
            job.facility ?? employer.counted?.name ?? null,
            employer.counted?.count,
          )}
          value={employer.isHidden}
          onChange={employer.setHidden}
        />
        {job.level !== 'staff' && <LevelRule level={job.level} counts={counts} />}
        {(job.jobType !== 'staff' || travelPref === 'travel_only') && (
          <JobTypeRule jobType={job.jobType} counts={counts} />
        )}
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  main: { flexGrow: 1 },
});
