import {
  externalInputOn,
  type Application,
  type ExternalInput,
} from '@hjs/domain/schemas/application';

import { useAddExternal, useApplication, useUpdateApplication } from '@/api/applications';
import { FormDateField, FormTextField } from '@/components/form/fields';
import { useZodForm } from '@/components/form/useZodForm';
import { FormLoader } from '@/components/layout/FormLoader';
import { FormScreen } from '@/components/layout/FormScreen';
import { useToday } from '@/hooks/useToday';
import type { ScreenProps } from '@/routes/routes';

interface ExternalFormProps {
  title: string;
  old?: Application;
  onSubmit: (input: ExternalInput) => Promise<Application>;
}

function ExternalForm({ old, ...screen }: ExternalFormProps) {
  const today = useToday();
  const form = useZodForm(externalInputOn(today), {
    externalTitle: old?.externalTitle ?? '',
    externalEmployer: old?.externalEmployer ?? '',
    appliedAt: old?.appliedAt ?? today,
    externalSource: old?.externalSource ?? '',
    notes: old?.notes ?? '',
  });
  const { control } = form;
  return (
    <FormScreen form={form} subtitle="A job you applied to elsewhere" {...screen}>
      <FormTextField
        control={control}
        name="externalTitle"
        label="Job title"
        autoCapitalize="words"
      />
      <FormTextField
        control={control}
        name="externalEmployer"
        label="Employer"
        autoCapitalize="words"
      />
      <FormDateField control={control} name="appliedAt" label="Date applied" max={today} />
      <FormTextField
        control={control}
        name="externalSource"
        label="Source (optional)"
        hint="Where you found it, such as a job board or a colleague."
      />
      <FormTextField
        control={control}
        name="notes"
        label="Notes (optional)"
        hint="Only you see this application."
        multiline
      />
    </FormScreen>
  );
}

export function NewExternalScreen() {
  return <ExternalForm title="Add external" onSubmit={useAddExternal().mutateAsync} />;
}

export function EditExternalScreen({ route: { params } }: ScreenProps<'EditExternal'>) {
  const update = useUpdateApplication(params.id);
  const title = 'Edit application';
  return (
    <FormLoader query={useApplication(params.id)} title={title}>
      {(old) => <ExternalForm title={title} old={old} onSubmit={update.mutateAsync} />}
    </FormLoader>
  );
}
