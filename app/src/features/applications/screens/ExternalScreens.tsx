import { useAddExternal, useUpdateApplication } from '@/api/applications';
import type { ScreenProps } from '@/navigation/routes';

import { ExternalForm } from '../components/ExternalForm';
import { WithApplication } from '../components/WithApplication';

export function NewExternalScreen() {
  return <ExternalForm title="Add external" onSubmit={useAddExternal().mutateAsync} />;
}

export function EditExternalScreen({ route: { params } }: ScreenProps<'EditExternal'>) {
  const update = useUpdateApplication(params.id);
  const title = 'Edit application';
  return (
    <WithApplication id={params.id} title={title}>
      {(old) => <ExternalForm title={title} old={old} onSubmit={update.mutateAsync} />}
    </WithApplication>
  );
}
