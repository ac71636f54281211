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

const LABEL = 'Report or block';

interface ReportOrBlockProps {
  recruiter: { id: string; name: string | null };
  about: RootRoutes['Report'];
  inHeader?: boolean;
}

/** For a screen that shows a recruiter's job or conversation. After a block it leaves that screen. */
export function ReportOrBlockButton({ recruiter, about, inHeader }: ReportOrBlockProps) {
  const navigation = useNavigation();
  const [open, setOpen] = useState(false);
  const block = useBlock();
  const name = recruiter.name ?? 'this recruiter';

  const report = () => {
    setOpen(false);
    navigation.navigate('Report', about);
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
          icon="flag-outline"
          label={LABEL}
          variant="header"
          onPress={() => setOpen(true)}
        />
      ) : (
        <Button
          icon="flag-outline"
          label={LABEL}
          variant="plain"
          size="small"
          onPress={() => setOpen(true)}
        />
      )}
      <Sheet
        open={open}
        title={LABEL}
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
        <Row
          icon="flag"
          title={about.jobId ? 'Report this job' : 'Report this conversation'}
          subtitle="Tell the people who run this service. To do both, report first."
          onPress={report}
        />
      </Sheet>
    </>
  );
}
