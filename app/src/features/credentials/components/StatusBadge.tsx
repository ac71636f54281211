import { CREDENTIAL_STATUS_LABELS, CREDENTIAL_STATUS_TONES } from '@hjs/domain/format/credential';
import type { CredentialStatus } from '@hjs/domain/schemas/credential';

import { Badge } from '@/components/ui/Badge';

export const STATUS_ICONS = {
  expired: 'alert-circle',
  expiring: 'alarm',
  valid: 'checkmark-circle',
} as const;

export function StatusBadge({ status }: { status: CredentialStatus }) {
  return (
    <Badge
      label={CREDENTIAL_STATUS_LABELS[status]}
      tone={CREDENTIAL_STATUS_TONES[status]}
      icon={STATUS_ICONS[status]}
    />
  );
}
