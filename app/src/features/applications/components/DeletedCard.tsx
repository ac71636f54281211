import { formatDate } from '@hjs/domain/format/dates';
import { formatPlace } from '@hjs/domain/format/job';
import type { DeletedApplication } from '@hjs/domain/schemas/application';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Row } from '@/components/ui/Row';

import { useRestore } from '../hooks/useRestore';

export function DeletedCard({ application }: { application: DeletedApplication }) {
  const restore = useRestore();
  const { terms, appliedAt } = application;
  return (
    <Card>
      <Row
        title={terms.title}
        subtitle={`${formatPlace(terms)}\nSent ${formatDate(appliedAt)}`}
        trailing={
          <Button
            label="Restore"
            aria-label={`Restore ${terms.title}`}
            variant="secondary"
            size="small"
            onPress={() => void restore(application)}
          />
        }
      />
    </Card>
  );
}
