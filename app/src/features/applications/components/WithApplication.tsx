import type { ApplicationDetail } from '@hjs/domain/schemas/application';
import type { ReactNode } from 'react';

import { useApplication } from '@/api/applications';
import { MissingData } from '@/components/feedback/QueryView';
import { DetailHeader } from '@/components/layout/DetailHeader';
import { Screen } from '@/components/layout/Screen';

interface WithApplicationProps {
  id: string;
  /** Shown until the application has loaded. */
  title: string;
  children: (application: ApplicationDetail) => ReactNode;
}

/** Holds a form back until there are values to start it with. */
export function WithApplication({ id, title, children }: WithApplicationProps) {
  const query = useApplication(id);
  if (query.data) return children(query.data);
  return (
    <Screen header={<DetailHeader title={title} />}>
      <MissingData query={query} />
    </Screen>
  );
}
