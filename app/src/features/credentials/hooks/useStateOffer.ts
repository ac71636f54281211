import { stateName } from '@hjs/domain/catalog/states';
import { licensedState } from '@hjs/domain/rules/license-backing';
import type { Credential } from '@hjs/domain/schemas/credential';

import { useProfile, useUpdateProfile } from '@/api/profile';
import { confirm } from '@/components/feedback/confirm';
import { toast } from '@/components/feedback/toast';

/** Matching reads the profile's states alone, so a license from a new one offers to add it. */
export function useStateOffer() {
  const { licenseStates } = useProfile();
  const update = useUpdateProfile();

  return async (saved: Credential, old?: Credential) => {
    const state = licensedState(saved);
    if (state === null || licenseStates.includes(state)) return;
    if (old && licensedState(old) === state && old.status !== 'expired') return;
    if (saved.status === 'expired') return;
    const name = stateName(state);
    const agreed = await confirm({
      title: `Add ${name} to your profile?`,
      message: `Your brief will then include jobs that need a license in ${name}.`,
      confirmLabel: `Add ${name}`,
      cancelLabel: 'Not now',
    });
    if (!agreed) return;
    await update
      .mutateAsync({ licenseStates: [...licenseStates, state] })
      .then(() => toast.success(`${name} added to your profile`), toast.error);
  };
}
