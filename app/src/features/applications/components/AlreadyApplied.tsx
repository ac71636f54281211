import { formatDate } from '@hjs/domain/format/dates';
import type { Application, ApplicationList } from '@hjs/domain/schemas/application';

import { useRestoreApplication } from '@/api/applications';
import { hasCode } from '@/api/errors';
import { ErrorBanner } from '@/components/feedback/ErrorBanner';
import { Button } from '@/components/ui/Button';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { useOpenTab } from '@/routes/useOpenTab';
import { colors } from '@/theme/tokens';

import { closeApplySheet } from '../apply-store';
import { StatusBadge } from './StatusBadge';

interface Earlier {
  id: string;
  isDeleted: boolean;
  application?: Application;
}

/**
 * An application to the job from before this attempt. One with the attempt's own `clientId` is
 * not earlier: its answer was lost or is still on the way.
 */
export function findEarlier(
  jobId: string,
  list: ApplicationList | undefined,
  clientId: string | undefined,
  error: unknown,
): Earlier | undefined {
  const application = list?.items.find((one) => one.jobId === jobId && one.clientId !== clientId);
  if (application) return { id: application.id, isDeleted: false, application };
  const deleted = list?.deleted.find((one) => one.jobId === jobId);
  if (deleted) return { id: deleted.id, isDeleted: true };
  if (!hasCode(error, 'already_applied')) return undefined;
  return { id: String(error.details.applicationId), isDeleted: error.details.deleted === true };
}

export function AlreadyApplied({ id, isDeleted, application }: Earlier) {
  const openTab = useOpenTab();
  const restore = useRestoreApplication();
  const view = () => {
    closeApplySheet();
    openTab('Application', { id });
  };

  if (isDeleted) {
    return (
      <>
        <Text color={colors.secondary}>
          You applied to this job, then deleted the application. Restoring it brings back its
          status. Unless you had withdrawn it or set it aside, the recruiter sees what you sent
          again.
        </Text>
        <ErrorBanner error={restore.error} />
        <Button
          label="Restore application"
          size="large"
          loading={restore.isPending}
          onPress={() => restore.mutate(id, { onSuccess: view })}
        />
      </>
    );
  }
  return (
    <>
      {application && (
        <Row
          icon="paper-plane"
          title={`Sent ${formatDate(application.appliedAt)}`}
          trailing={<StatusBadge status={application.status} />}
        />
      )}
      <Button label="View application" size="large" onPress={view} />
    </>
  );
}
