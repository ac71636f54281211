import { useState } from 'react';

import { useCredentialViewers } from '@/api/credentials';
import { Row } from '@/components/ui/Row';
import { Sheet } from '@/components/ui/Sheet';
import { useTimeZone } from '@/device/time-zone';
import { useOpenTab } from '@/routes/useOpenTab';

import { linkName, recruiterName, viewerCounts } from '../wording';

/** Says who sees a credential, and leads to where each one's access can be ended. */
export function ViewersRow({ id }: { id: string }) {
  const openTab = useOpenTab();
  const timeZone = useTimeZone();
  const viewers = useCredentialViewers(id).data;
  const [open, setOpen] = useState(false);
  const counts = viewers && viewerCounts(viewers);
  if (!counts) return null;

  const leave = (go: () => void) => () => {
    setOpen(false);
    go();
  };
  return (
    <>
      <Row
        icon="link"
        title={`Seen by ${counts}`}
        subtitle="Changes here reach them too"
        onPress={() => setOpen(true)}
      />
      <Sheet
        open={open}
        onClose={() => setOpen(false)}
        title="Who sees it"
        subtitle="They never see your notes, renewal link or courses"
      >
        {viewers.links.map((link) => (
          <Row
            key={link.id}
            icon="link"
            title={linkName(link, timeZone)}
            subtitle="Anyone who has it"
            onPress={leave(() => openTab('ShareLinks'))}
          />
        ))}
        {viewers.recruiters.flatMap((recruiter) =>
          recruiter.applications.map((application) => (
            <Row
              key={application.id}
              icon="person"
              title={recruiterName(recruiter)}
              subtitle={application.title}
              onPress={leave(() => openTab('Application', { id: application.id }))}
            />
          )),
        )}
      </Sheet>
    </>
  );
}
