import { isCandidateOnly } from '@hjs/domain/rules/application-status';
import type { Application } from '@hjs/domain/schemas/application';

import { useRestoreApplication } from '@/api/applications';
import { confirm } from '@/components/feedback/confirm';
import { toast } from '@/components/feedback/toast';

import { GAINS_ACCESS } from '../components/StatusSheet';

/** Restores a deleted application, after asking if that shares it again. It outlives its screen. */
export function useRestore() {
  const { mutateAsync } = useRestoreApplication();
  return async ({ id, status }: Pick<Application, 'id' | 'status'>) => {
    const question = {
      title: 'Restore this application?',
      message: GAINS_ACCESS,
      confirmLabel: 'Restore',
    };
    if (!isCandidateOnly(status) && !(await confirm(question))) return;
    await mutateAsync(id).then(() => toast.success('Application restored'), toast.error);
  };
}
