import { applicationTitle } from '@hjs/domain/format/application';
import { applicationChanges, type Application } from '@hjs/domain/schemas/application';

import { useApplication, useUpdateApplication } from '@/api/applications';
import { FormTextField } from '@/components/form/fields';
import { changedValues, useZodForm } from '@/components/form/useZodForm';
import { FormLoader } from '@/components/layout/FormLoader';
import { FormScreen } from '@/components/layout/FormScreen';
import type { ScreenProps } from '@/routes/routes';

const notesInput = applicationChanges.pick({ notes: true });

export function NotesScreen({ route }: ScreenProps<'ApplicationNotes'>) {
  return (
    <FormLoader query={useApplication(route.params.id)} title="Notes">
      {(application) => <NotesForm application={application} />}
    </FormLoader>
  );
}

function NotesForm({ application }: { application: Application }) {
  const update = useUpdateApplication(application.id);
  const form = useZodForm(notesInput, { notes: application.notes });
  return (
    <FormScreen
      form={form}
      title="Notes"
      subtitle={applicationTitle(application)}
      onSubmit={(values) => update.mutateAsync(changedValues(form, values))}
    >
      <FormTextField
        control={form.control}
        name="notes"
        label="Notes"
        hint="Only you see this."
        multiline
        autoFocus
      />
    </FormScreen>
  );
}
