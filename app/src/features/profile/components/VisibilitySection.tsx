import type { Visibility } from '@hjs/domain/schemas/profile';

import { useProfile, useUpdateProfile } from '@/api/profile';
import { toast } from '@/components/feedback/toast';
import { Card } from '@/components/ui/Card';
import type { RowContentProps } from '@/components/ui/Row';
import { SectionLabel } from '@/components/ui/SectionLabel';
import { Text } from '@/components/ui/Text';
import { ToggleRow } from '@/components/ui/ToggleRow';
import { colors } from '@/theme/tokens';

export function VisibilitySection() {
  return (
    <>
      <SectionLabel>What recruiters see</SectionLabel>
      <Card>
        <Text variant="detail" color={colors.caption}>
          Turning one off hides it in all your applications, sent ones too. Share links keep working
          until you revoke them.
        </Text>
        <VisibilityRow part="experience" icon="briefcase" title="Experience" />
        <VisibilityRow part="credentials" icon="ribbon" title="Credentials" />
        <VisibilityRow part="resume" icon="document" title="Resume" />
      </Card>
    </>
  );
}

/** Moves at once. If the save fails it moves back, with a message. */
function VisibilityRow({ part, ...row }: RowContentProps & { part: keyof Visibility }) {
  const saved = useProfile().visibility[part];
  const update = useUpdateProfile();
  const unsaved = update.isPending ? update.variables.visibility?.[part] : undefined;
  return (
    <ToggleRow
      {...row}
      value={unsaved ?? saved}
      onChange={(on) => void update.mutateAsync({ visibility: { [part]: on } }).catch(toast.error)}
    />
  );
}
