import { applicationTitle } from '@hjs/domain/format/application';
import type { Application } from '@hjs/domain/schemas/application';
import { useState } from 'react';

import { useUpdateApplication } from '@/api/applications';
import { Button } from '@/components/ui/Button';

import { Recipient } from './Recipient';
import { Section } from './Section';
import { StatusLine } from './StatusLine';
import { StatusSheet } from './StatusSheet';

export function StatusSection({ application }: { application: Application }) {
  const update = useUpdateApplication(application.id);
  const [choosing, setChoosing] = useState(false);
  return (
    <Section title="Status">
      <StatusLine {...application} />
      {application.source === 'in_app' && (
        <Recipient lead="Sent to" recruiter={application.recruiter} />
      )}
      <Button label="Change status" variant="secondary" onPress={() => setChoosing(true)} />
      {choosing && (
        <StatusSheet
          subject={applicationTitle(application)}
          status={application.status}
          side="candidate"
          shared={application.source === 'in_app'}
          save={(change) => update.mutateAsync(change)}
          onClose={() => setChoosing(false)}
        />
      )}
    </Section>
  );
}
