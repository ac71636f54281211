import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { useBlock } from '@/api/moderation';
import { confirm } from '@/components/feedback/confirm';
import { toast } from '@/components/feedback/toast';
import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { Row } from '@/components/ui/Row';
import { Sheet } from '@/components/ui/Sheet';
import type { RootRoutes } from '@/routes/routes';

interface ReportOrBlockProps {
  recruiter: { id: string; name: string | null };
  about: NonNullable<RootRoutes['Report']>;
  /** A header has room for one button, so there the sheet also leads to the job. */
  inHeader?: { jobId?: string };
}

/** For a screen that shows a recruiter's job or conversation. After a block it leaves that screen. */
export function ReportOrBlockButton({ recruiter, about, inHeader }: ReportOrBlockProps) {
  const navigation = useNavigation();
  const [open, setOpen] = useState(false);
  const block = useBlock();
  const name = recruiter.name ?? 'this recruiter';
  const label = inHeader ? 'Conversation options' : 'Report or block';
  const jobId = inHeader?.jobId;

  const closing = (act: () => void) => () => {
    setOpen(false);
    act();
  };
  const askToBlock = async () => {
    const agreed = await confirm({
      title: `Block ${name}?`,
      message:
        'Their jobs and messages are hidden, and they can no longer see your applications or invite you. Share links that you sent them in chat are revoked. We do not tell them.',
      confirmLabel: 'Block',
      destructive: true,
    });
    if (!agreed) return;
    await block.mutateAsync(recruiter.id);
    setOpen(false);
    if (navigation.isFocused()) navigation.goBack();
    toast.success('Blocked. You can unblock in Profile.');
  };

  return (
    <>
      {inHeader ? (
        <IconButton
          icon="ellipsis-horizontal"
          label={label}
          variant="header"
          onPress={() => setOpen(true)}
        />
      ) : (
        <Button
          icon="flag-outline"
          label={label}
          variant="plain"
          size="small"
          onPress={() => setOpen(true)}
        />
      )}
      <Sheet
        open={open}
        title={label}
        subtitle={recruiter.name ?? undefined}
        onClose={() => setOpen(false)}
        footer={
          <Button
            label="Block recruiter"
            variant="destructiveSoft"
            loading={block.isPending}
            onPress={() => void askToBlock().catch(toast.error)}
          />
        }
      >
        {jobId && (
          <Row
            icon="briefcase"
            title="View job"
            onPress={closing(() => navigation.navigate('JobDetail', { id: jobId }))}
          />
        )}
        <Row
          icon="flag"
          title={about.jobId ? 'Report this job' : 'Report this conversation'}
          subtitle="Tell the people who run this service. To do both, report first."
          onPress={closing(() => navigation.navigate('Report', about))}
        />
      </Sheet>
    </>
  );
}
