import {
  applicationStatusLabel,
  needsConfirmation,
  resumesSharing,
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
  /** `resumeSharing` is whether the candidate has agreed that the recruiter gets access again. */
  save: (change: { status: ApplicationStatus; resumeSharing: boolean }) => Promise<unknown>;
  onClose: () => void;
}

export const LOSES_ACCESS =
  'The recruiter loses access to your resume, experience and credentials.';
export const GAINS_ACCESS =
  'The recruiter will see your profile as it is now, and the resume, experience and credentials that you sent.';

function questionFor(from: ApplicationStatus, to: ApplicationStatus, role: Role, shared: boolean) {
  if (shared && resumesSharing(from, to)) {
    return {
      title: 'Share this application again?',
      message: GAINS_ACCESS,
      confirmLabel: 'Share again',
    };
  }
  if (!needsConfirmation(to)) return null;
  if (to === 'withdrawn') {
    return {
      title: 'Withdraw this application?',
      message: shared ? LOSES_ACCESS : undefined,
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
    const question = questionFor(status, next, side, shared);
    if (next === status) onClose();
    else if (!question || (await confirm(question))) {
      saving.mutate(
        { status: next, resumeSharing: resumesSharing(status, next) },
        { onSuccess: onClose },
      );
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
