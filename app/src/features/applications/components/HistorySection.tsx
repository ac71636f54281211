import { applicationStatusLabel } from '@hjs/domain/rules/application-status';
import type { StatusChange } from '@hjs/domain/schemas/application';
import { format } from 'date-fns/format';

import { Row } from '@/components/ui/Row';

import { Section } from './Section';
import { STATUS_LOOKS } from './StatusBadge';

export function HistorySection({ history }: { history: StatusChange[] }) {
  return (
    <Section title="History">
      {history
        .map(({ status, by, at }, index) => (
          <Row
            key={index}
            {...STATUS_LOOKS[status]}
            title={applicationStatusLabel(status)}
            subtitle={`${format(at, 'MMM d, yyyy, h:mm a')} · by ${by === 'candidate' ? 'you' : 'the recruiter'}`}
          />
        ))
        .reverse()}
    </Section>
  );
}
