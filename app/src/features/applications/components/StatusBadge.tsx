import {
  applicationStatusLabel,
  type ApplicationStatus,
} from '@hjs/domain/rules/application-status';

import { Badge } from '@/components/ui/Badge';
import type { IconName } from '@/components/ui/Icon';
import type { Tone } from '@/theme/tokens';

export const STATUS_LOOKS: Record<ApplicationStatus, { tone: Tone; icon: IconName }> = {
  applied: { tone: 'blue', icon: 'paper-plane' },
  interviewing: { tone: 'amber', icon: 'chatbubbles' },
  offer: { tone: 'green', icon: 'star' },
  hired: { tone: 'green', icon: 'checkmark-circle' },
  saved: { tone: 'gray', icon: 'bookmark' },
  rejected: { tone: 'red', icon: 'close-circle' },
  withdrawn: { tone: 'gray', icon: 'arrow-undo' },
};

export function StatusBadge({ status }: { status: ApplicationStatus }) {
  return <Badge label={applicationStatusLabel(status)} {...STATUS_LOOKS[status]} />;
}
