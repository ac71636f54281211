import { formatDate } from '@hjs/domain/format/dates';
import type { Job } from '@hjs/domain/schemas/job';
import { Linking } from 'react-native';

import { toast } from '@/components/feedback/toast';
import { Card } from '@/components/ui/Card';
import { Row } from '@/components/ui/Row';

import { useDayOf } from '../hooks/useDayOf';

/** "example.org", so that she sees where the link leads. */
const hostOf = (url: string) => /^https?:\/\/(?:www\.)?([^/?#]+)/i.exec(url)?.[1];

const open = (url: string) =>
  void Linking.openURL(url).catch(() => toast.error('That link did not open.'));

/** How fresh the job is, and where it came from. */
export function ListingCard({ job: { listedAt, expiresOn, status, url } }: { job: Job }) {
  const dayOf = useDayOf();
  const host = url && hostOf(url);
  return (
    <Card>
      <Row
        icon="refresh"
        title={`Last listed ${dayOf(listedAt)}`}
        subtitle={status === 'open' && expiresOn ? `Apply by ${formatDate(expiresOn)}` : undefined}
      />
      {host ? (
        <Row icon="open" title="Original posting" subtitle={host} onPress={() => open(url)} />
      ) : null}
    </Card>
  );
}
