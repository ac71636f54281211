import { experienceInputOn, type Experience } from '@hjs/domain/schemas/profile';
import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';

import {
  useAddExperience,
  useDeleteExperience,
  useExperience,
  useUpdateExperience,
} from '@/api/experiences';
import { confirm } from '@/components/feedback/confirm';
import { EmptyState } from '@/components/feedback/EmptyState';
import { toast } from '@/components/feedback/toast';
import { FormDateField, FormTextField } from '@/components/form/fields';
import { changedValues, useZodForm } from '@/components/form/useZodForm';
import { FormLoader } from '@/components/layout/FormLoader';
import { FormScreen } from '@/components/layout/FormScreen';
import { Button } from '@/components/ui/Button';
import { useToday } from '@/hooks/useToday';
import type { ScreenProps } from '@/routes/routes';

const EDIT_TITLE = 'Edit experience';

export function ExperienceScreen({ route: { params } }: ScreenProps<'Experience'>) {
  return params?.id === undefined ? <ExperienceForm /> : <EditedExperience id={params.id} />;
}

function EditedExperience({ id }: { id: string }) {
  const gone = (
    <EmptyState
      icon="briefcase-outline"
      title="This position was deleted"
      message="Go back to your profile to add it again."
    />
  );
  return (
    <FormLoader query={useExperience(id)} title={EDIT_TITLE} gone={gone}>
      {(position) => <ExperienceForm old={position} />}
    </FormLoader>
  );
}

function ExperienceForm({ old }: { old?: Experience }) {
  const navigation = useNavigation();
  const add = useAddExperience();
  const update = useUpdateExperience();
  const { mutate: remove, isPending: deleting, isSuccess: deleted } = useDeleteExperience();
  const today = useToday();
  const form = useZodForm(experienceInputOn(today), {
    title: old?.title ?? '',
    employer: old?.employer ?? '',
    unit: old?.unit ?? '',
    startDate: old?.startDate ?? '',
    endDate: old?.endDate ?? null,
  });
  const { control } = form;

  useEffect(() => {
    if (deleted && navigation.isFocused()) navigation.goBack();
  }, [deleted, navigation]);

  const askToDelete = async ({ id }: Experience) => {
    const agreed = await confirm({
      title: 'Delete this position?',
      message: 'It also leaves the applications that you have sent.',
      confirmLabel: 'Delete',
      destructive: true,
    });
    // Resetting drops the edits, which are not worth a second question.
    if (agreed) remove(id, { onSuccess: () => form.reset(), onError: toast.error });
  };

  return (
    <FormScreen
      form={form}
      title={old ? EDIT_TITLE : 'Add experience'}
      onSubmit={(values) =>
        old
          ? update.mutateAsync({ id: old.id, ...changedValues(form, values) })
          : add.mutateAsync(values)
      }
    >
      <FormTextField control={control} name="title" label="Job title" autoCapitalize="words" />
      <FormTextField control={control} name="employer" label="Employer" autoCapitalize="words" />
      <FormTextField control={control} name="unit" label="Unit (optional)" />
      <FormDateField
        control={control}
        name="startDate"
        label="Start date"
        max={today}
        hint="Shown as month and year, so any day will do."
      />
      <FormDateField
        control={control}
        name="endDate"
        label="End date"
        hint="Leave it empty if you still work here."
        clearable
      />
      {old && (
        <Button
          label="Delete position"
          variant="destructiveSoft"
          loading={deleting}
          onPress={() => void askToDelete(old)}
        />
      )}
    </FormScreen>
  );
}
