import { formatDate } from '@hjs/domain/format/dates';
import type { Job } from '@hjs/domain/schemas/job';

import { Card } from '@/components/ui/Card';
import { LinkRow } from '@/components/ui/LinkRow';
import { Row } from '@/components/ui/Row';

import { useDayOf } from '../hooks/useDayOf';

/** How fresh the job is, and where it came from. */
export function ListingCard({ job: { listedAt, expiresOn, status, url } }: { job: Job }) {
  const dayOf = useDayOf();
  return (
    <Card>
      <Row
        icon="refresh"
        title={`Last listed ${dayOf(listedAt)}`}
        subtitle={status === 'open' && expiresOn ? `Apply by ${formatDate(expiresOn)}` : undefined}
      />
      <LinkRow title="Original posting" url={url} />
    </Card>
  );
}
