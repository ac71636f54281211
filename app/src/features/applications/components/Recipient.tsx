import { formatRecruiter } from '@hjs/domain/format/application';
import type { Application } from '@hjs/domain/schemas/application';

import { Banner } from '@/components/feedback/Banner';

/** Names who gets an application, which is often an agency and not the hospital. */
export function Recipient({ lead, recruiter }: { lead: string } & Pick<Application, 'recruiter'>) {
  return <Banner icon="paper-plane" message={`${lead} ${formatRecruiter(recruiter)}`} />;
}
