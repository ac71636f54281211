import {
  externalInputOn,
  type Application,
  type ExternalInput,
} from '@hjs/domain/schemas/application';

import { useAddExternal, useApplication, useUpdateApplication } from '@/api/applications';
import { FormDateField, FormTextField } from '@/components/form/fields';
import { changedValues, useZodForm } from '@/components/form/useZodForm';
import { FormLoader } from '@/components/layout/FormLoader';
import { FormScreen } from '@/components/layout/FormScreen';
import { useToday } from '@/hooks/useToday';
import type { ScreenProps } from '@/routes/routes';

import { pointOut } from '../apply-store';

interface ExternalFormProps {
  title: string;
  old?: Application;
  save: (input: ExternalInput, changes: Partial<ExternalInput>) => Promise<Application>;
}

function ExternalForm({ title, old, save }: ExternalFormProps) {
  const today = useToday();
  const form = useZodForm(externalInputOn(today), {
    externalTitle: old?.externalTitle ?? '',
    externalEmployer: old?.externalEmployer ?? '',
    appliedAt: old?.appliedAt ?? today,
    externalSource: old?.externalSource ?? '',
    externalPay: old?.externalPay ?? '',
    notes: old?.notes ?? '',
  });
  const { control } = form;
  return (
    <FormScreen
      form={form}
      subtitle="A job you applied to elsewhere"
      title={title}
      onSubmit={(values) => save(values, changedValues(form, values))}
    >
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
        name="externalPay"
        label="Pay (optional)"
        hint="As it was offered, such as $62/hr."
      />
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
  const add = useAddExternal();
  const save = (input: ExternalInput) =>
    add.mutateAsync(input, { onSuccess: ({ id }) => pointOut(id) });
  return <ExternalForm title="Add external" save={save} />;
}

export function EditExternalScreen({ route: { params } }: ScreenProps<'EditExternal'>) {
  const update = useUpdateApplication(params.id);
  const title = 'Edit application';
  return (
    <FormLoader query={useApplication(params.id)} title={title}>
      {(old) => (
        <ExternalForm
          title={title}
          old={old}
          save={(_input, changes) => update.mutateAsync(changes)}
        />
      )}
    </FormLoader>
  );
}
