import type { Block } from '@hjs/domain/api/moderation';

import { useBlocks, useUnblock } from '@/api/moderation';
import { confirm } from '@/components/feedback/confirm';
import { EmptyState } from '@/components/feedback/EmptyState';
import { QueryList } from '@/components/feedback/QueryList';
import { toast } from '@/components/feedback/toast';
import { DetailHeader } from '@/components/layout/DetailHeader';
import { Screen } from '@/components/layout/Screen';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Row } from '@/components/ui/Row';

export function BlockedScreen() {
  const blocks = useBlocks();
  return (
    <Screen scroll={false} header={<DetailHeader title="Blocked recruiters" />}>
      <QueryList
        query={blocks}
        items={blocks.data}
        keyOf={({ recruiterId }) => recruiterId}
        renderItem={(block) => <BlockCard key={block.recruiterId} block={block} />}
        empty={
          <EmptyState
            icon="ban-outline"
            title="Nobody is blocked"
            message="You can block a recruiter from one of their jobs, or from your conversation."
          />
        }
      />
    </Screen>
  );
}

function BlockCard({ block: { recruiterId, name, organization } }: { block: Block }) {
  const unblock = useUnblock();
  const askToUnblock = async () => {
    const agreed = await confirm({
      title: `Unblock ${name ?? 'this recruiter'}?`,
      message:
        'Their jobs and your conversation come back. They will again see your applications to them, with what you included.',
      confirmLabel: 'Unblock',
    });
    if (!agreed) return;
    await unblock.mutateAsync(recruiterId);
    toast.success('Unblocked');
  };
  return (
    <Card>
      <Row
        title={name ?? 'Recruiter'}
        subtitle={organization ?? undefined}
        trailing={
          <Button
            label="Unblock"
            variant="secondary"
            size="small"
            loading={unblock.isPending}
            onPress={() => void askToUnblock().catch(toast.error)}
          />
        }
      />
    </Card>
  );
}
