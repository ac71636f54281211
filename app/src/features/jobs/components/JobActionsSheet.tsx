import { formatPlace } from '@hjs/domain/format/job';
import type { Job } from '@hjs/domain/schemas/job';
import { useNavigation } from '@react-navigation/native';

import { useUpdateJob } from '@/api/recruiter-jobs';
import { confirm } from '@/components/feedback/confirm';
import { toast } from '@/components/feedback/toast';
import { Button } from '@/components/ui/Button';
import { Row } from '@/components/ui/Row';
import { Sheet } from '@/components/ui/Sheet';

const askToClose = () =>
  confirm({
    title: 'Close this job?',
    message: 'Nobody can find it or apply any more. You keep its applicants, and can reopen it.',
    confirmLabel: 'Close job',
    destructive: true,
  });

export function JobActionsSheet({ job, onClose }: { job: Job; onClose: () => void }) {
  const navigation = useNavigation();
  const update = useUpdateJob(job.id);
  const isOpen = job.status === 'open';

  const closing = (act: () => void) => () => {
    onClose();
    act();
  };
  const changeStatus = async () => {
    if (isOpen && !(await askToClose())) return;
    await update.mutateAsync({ status: isOpen ? 'closed' : 'open' });
    onClose();
    toast.success(isOpen ? 'Job closed' : 'Job reopened');
  };

  return (
    <Sheet
      open
      title={job.title}
      subtitle={formatPlace(job)}
      onClose={onClose}
      footer={
        <Button
          label={isOpen ? 'Close this job' : 'Reopen this job'}
          variant={isOpen ? 'destructiveSoft' : 'secondary'}
          loading={update.isPending}
          onPress={() => void changeStatus().catch(toast.error)}
        />
      }
    >
      {isOpen && (
        <Row
          icon="person-add"
          title="Invite candidate"
          subtitle="A one-time link to chat about this job"
          onPress={closing(() => navigation.navigate('InviteCandidate', { jobId: job.id }))}
        />
      )}
      <Row
        icon="copy"
        title="Duplicate"
        subtitle="Start a new job from this one"
        onPress={closing(() => navigation.navigate('PostJob', { copyOf: job.id }))}
      />
    </Sheet>
  );
}
