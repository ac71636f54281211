import { formatMoment } from '@hjs/domain/format/dates';
import { applicationStatusLabel } from '@hjs/domain/rules/application-status';
import type { StatusChange } from '@hjs/domain/schemas/application';

import { Row } from '@/components/ui/Row';
import { useTimeZone } from '@/device/time-zone';

import { Section } from './Section';
import { STATUS_LOOKS } from './StatusBadge';

export function HistorySection({ history }: { history: StatusChange[] }) {
  const timeZone = useTimeZone();
  return (
    <Section title="History">
      {history
        .map(({ status, by, at }, index) => (
          <Row
            key={index}
            {...STATUS_LOOKS[status]}
            title={applicationStatusLabel(status)}
            subtitle={`${formatMoment(at, timeZone)} · by ${by === 'candidate' ? 'you' : 'the recruiter'}`}
          />
        ))
        .reverse()}
    </Section>
  );
}
