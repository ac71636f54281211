import { canHoldMultistate } from '@hjs/domain/catalog/compact';
import { belongsToRole, profileInput, type Profile } from '@hjs/domain/schemas/profile';
import type { z } from 'zod';

import { useZodForm } from '@/components/form/useZodForm';

const USUAL_COMMUTE_MILES = 30;

/** Another role, or fewer states, hides some choices. */
function withoutHidden(values: z.input<typeof profileInput>) {
  const { profession, specialties, licenseStates, multistateFrom: home } = values;
  const isHeld = home && licenseStates.includes(home) && canHoldMultistate(profession, home);
  return {
    ...values,
    specialties: specialties.filter((specialty) => belongsToRole(profession, specialty)),
    multistateFrom: isHeld ? home : null,
  };
}

/**
 * The form behind onboarding and Preferences. It holds only these fields, so saving it leaves the
 * resume and the visibility toggles as they are.
 */
export function usePreferencesForm(profile?: Profile) {
  return useZodForm(
    profileInput,
    {
      displayName: profile?.displayName ?? '',
      profession: profile?.profession,
      licenseStates: profile?.licenseStates ?? [],
      multistateFrom: profile?.multistateFrom ?? null,
      specialties: profile?.specialties ?? [],
      shifts: profile?.shifts ?? [],
      travelPref: profile?.travelPref ?? 'local_only',
      maxCommuteMiles: profile?.maxCommuteMiles ?? USUAL_COMMUTE_MILES,
      homeCity: profile?.homeCity ?? null,
      homeLat: profile?.homeLat ?? null,
      homeLng: profile?.homeLng ?? null,
    },
    withoutHidden,
  );
}

export interface PreferencesProps {
  form: ReturnType<typeof usePreferencesForm>;
}
