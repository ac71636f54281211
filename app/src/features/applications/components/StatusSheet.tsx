import {
  applicationStatusLabel,
  needsConfirmation,
  statusesFor,
  type ApplicationStatus,
} from '@hjs/domain/rules/application-status';
import type { Role } from '@hjs/domain/schemas/user';
import { useMutation } from '@tanstack/react-query';

import { confirm } from '@/components/feedback/confirm';
import { ErrorBanner } from '@/components/feedback/ErrorBanner';
import { optionsOf } from '@/components/form/catalog-options';
import { OptionList } from '@/components/ui/OptionList';
import { Sheet } from '@/components/ui/Sheet';

interface StatusSheetProps {
  subject: string;
  status: ApplicationStatus;
  side: Role;
  /** Whether the other side sees the status: true for all but an external application. */
  shared: boolean;
  save: (status: ApplicationStatus) => Promise<unknown>;
  onClose: () => void;
}

function questionFor(status: ApplicationStatus, role: Role, shared: boolean) {
  if (status === 'withdrawn') {
    const consequence = 'The recruiter loses access to your resume, experience and credentials.';
    return {
      title: 'Withdraw this application?',
      message: shared ? consequence : undefined,
      confirmLabel: 'Withdraw',
      destructive: true,
    };
  }
  const other = role === 'candidate' ? 'recruiter' : 'candidate';
  return {
    title: 'Mark as hired?',
    message: shared ? `The ${other} sees this status too.` : undefined,
    confirmLabel: 'Mark as hired',
  };
}

/** The status control of both roles, open for as long as it is mounted. */
export function StatusSheet({ subject, status, side, shared, save, onClose }: StatusSheetProps) {
  const saving = useMutation({ mutationFn: save });
  const choose = async (next: ApplicationStatus) => {
    if (saving.isPending) return;
    if (next === status) onClose();
    else if (!needsConfirmation(next) || (await confirm(questionFor(next, side, shared)))) {
      saving.mutate(next, { onSuccess: onClose });
    }
  };
  return (
    <Sheet
      open
      title="Status"
      subtitle={saving.isPending ? 'Saving…' : subject}
      onClose={onClose}
      footer={saving.error ? <ErrorBanner error={saving.error} /> : undefined}
    >
      <OptionList
        label="Status"
        options={optionsOf(statusesFor(side), applicationStatusLabel)}
        value={status}
        onChange={(next: ApplicationStatus) => void choose(next)}
      />
    </Sheet>
  );
}
