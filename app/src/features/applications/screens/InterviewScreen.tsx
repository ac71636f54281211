import { applicationTitle, INTERVIEW_TYPE_LABELS } from '@hjs/domain/format/application';
import {
  INTERVIEW_TYPES,
  interviewInput,
  type ApplicationDetail,
} from '@hjs/domain/schemas/application';
import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useWatch } from 'react-hook-form';

import { useApplication } from '@/api/applications';
import { useDeleteInterview, useLogInterview, useUpdateInterview } from '@/api/interviews';
import { Banner } from '@/components/feedback/Banner';
import { confirm } from '@/components/feedback/confirm';
import { toast } from '@/components/feedback/toast';
import { optionsOf } from '@/components/form/catalog-options';
import { FormChipGroup, FormDateTimeField, FormTextField } from '@/components/form/fields';
import { changedValues, useZodForm } from '@/components/form/useZodForm';
import { FormLoader } from '@/components/layout/FormLoader';
import { FormScreen } from '@/components/layout/FormScreen';
import { Button } from '@/components/ui/Button';
import { notifier } from '@/device/notifications';
import { askForNotifications } from '@/features/notifications/permission';
import type { ScreenProps } from '@/routes/routes';

const TYPE_OPTIONS = optionsOf(INTERVIEW_TYPES, (type) => INTERVIEW_TYPE_LABELS[type]);

function offerReminders() {
  if (notifier.isPhone) askForNotifications();
}

export function InterviewScreen({ route: { params } }: ScreenProps<'Interview'>) {
  return (
    <FormLoader query={useApplication(params.id)} title="Interview">
      {(application) => <InterviewForm application={application} id={params.interviewId} />}
    </FormLoader>
  );
}

function InterviewForm({ application, id }: { application: ApplicationDetail; id?: string }) {
  const navigation = useNavigation();
  const log = useLogInterview(application.id);
  const update = useUpdateInterview();
  const remove = useDeleteInterview();
  const old = application.interviews.find((interview) => interview.id === id);
  const form = useZodForm(interviewInput, {
    startsAt: old?.startsAt ?? '',
    type: old?.type ?? 'phone',
    where: old?.where ?? '',
    notes: old?.notes ?? '',
  });
  const { control } = form;
  const [openedAt] = useState(Date.now);
  const isPast = Date.parse(useWatch({ control, name: 'startsAt' })) < openedAt;

  useEffect(() => {
    if (remove.isSuccess && navigation.isFocused()) navigation.goBack();
  }, [remove.isSuccess, navigation]);

  const askToDelete = async (interviewId: string) => {
    const question = { title: 'Delete this interview?', confirmLabel: 'Delete', destructive: true };
    if (!(await confirm(question))) return;
    // Edits to a deleted interview are not worth a second question.
    remove.mutate(interviewId, { onSuccess: () => form.reset(), onError: toast.error });
  };

  return (
    <FormScreen
      form={form}
      title={id === undefined ? 'Log interview' : 'Edit interview'}
      subtitle={applicationTitle(application)}
      onSubmit={(values) =>
        id === undefined
          ? log.mutateAsync(values, { onSuccess: offerReminders })
          : update.mutateAsync({ id, ...changedValues(form, values) })
      }
    >
      <FormDateTimeField
        control={control}
        name="startsAt"
        label="Date and time"
        hint="In your own time zone."
      />
      {isPast && (
        <Banner
          quiet
          tone="amber"
          message="This time has passed, so it won’t show in Upcoming. Check the date and the year."
        />
      )}
      <FormChipGroup control={control} name="type" label="Type" options={TYPE_OPTIONS} />
      <FormTextField
        control={control}
        name="where"
        label="Location or link (optional)"
        autoCapitalize="none"
        autoCorrect={false}
      />
      <FormTextField
        control={control}
        name="notes"
        label="Notes (optional)"
        hint="Only you see this."
        multiline
      />
      {id !== undefined && (
        <Button
          label="Delete interview"
          variant="destructiveSoft"
          loading={remove.isPending}
          onPress={() => void askToDelete(id)}
        />
      )}
    </FormScreen>
  );
}
