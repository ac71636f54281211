import type { Visibility } from '@hjs/domain/schemas/profile';

import { useProfile, useUpdateProfile } from '@/api/profile';
import { Banner } from '@/components/feedback/Banner';
import { confirm } from '@/components/feedback/confirm';
import { toast } from '@/components/feedback/toast';

/** Says that a visibility toggle keeps a chosen part from the recruiter, and offers to change it. */
export function HiddenNotice({ part }: { part: keyof Visibility }) {
  const { visibility } = useProfile();
  const update = useUpdateProfile();
  if (visibility[part]) return null;

  const show = async () => {
    const agreed = await confirm({
      title: `Show your ${part} to recruiters?`,
      message: `This applies to every application that includes your ${part}, earlier ones too.`,
      confirmLabel: 'Show',
    });
    if (agreed) update.mutate({ visibility: { [part]: true } }, { onError: toast.error });
  };
  return (
    <Banner
      quiet
      tone="amber"
      icon="eye-off"
      message={`Your profile hides your ${part} from recruiters.`}
      action={{ label: 'Change', onPress: () => void show() }}
    />
  );
}
