import { reportReason } from '@hjs/domain/api/moderation';
import { z } from 'zod';

import { useReport } from '@/api/moderation';
import { toast } from '@/components/feedback/toast';
import { FormTextField } from '@/components/form/fields';
import { useZodForm } from '@/components/form/useZodForm';
import { FormScreen } from '@/components/layout/FormScreen';
import { Text } from '@/components/ui/Text';
import type { ScreenProps } from '@/routes/routes';
import { colors } from '@/theme/tokens';

const reportForm = z.object({ reason: reportReason });

export function ReportScreen({ route: { params } }: ScreenProps<'Report'>) {
  const form = useZodForm(reportForm, { reason: '' });
  const report = useReport();
  const isJob = Boolean(params?.jobId);
  return (
    <FormScreen
      form={form}
      title={isJob ? 'Report job' : 'Report conversation'}
      submitLabel="Send report"
      onSubmit={async ({ reason }) => {
        await report.mutateAsync({ ...params, reason });
        toast.success('Report sent');
      }}
    >
      <FormTextField
        control={form.control}
        name="reason"
        label="What is wrong?"
        hint="For example: a scam, a false posting or abuse."
        multiline
      />
      <Text variant="detail" color={colors.caption}>
        The people who run this service get your words, your email address and{' '}
        {isJob ? "the job's title" : "the recruiter's latest messages"}. The app does not tell the
        recruiter.
      </Text>
    </FormScreen>
  );
}
