import {
  externalInputOn,
  type Application,
  type ExternalInput,
} from '@hjs/domain/schemas/application';

import { FormDateField, FormTextField } from '@/components/form/fields';
import { useZodForm } from '@/components/form/useZodForm';
import { FormScreen } from '@/components/layout/FormScreen';
import { useToday } from '@/hooks/useToday';

interface ExternalFormProps {
  title: string;
  old?: Application;
  onSubmit: (input: ExternalInput) => Promise<Application>;
}

export function ExternalForm({ old, ...screen }: ExternalFormProps) {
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
