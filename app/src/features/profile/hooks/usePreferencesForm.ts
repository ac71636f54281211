import { canHoldMultistate } from '@hjs/domain/catalog/compact';
import { belongsToRole, profileInput, type Profile } from '@hjs/domain/schemas/profile';
import { useEffect } from 'react';

import { useZodForm } from '@/components/form/useZodForm';

const USUAL_COMMUTE_MILES = 30;

/**
 * The form behind onboarding and Preferences. It holds only these fields, so saving it leaves the
 * resume and the visibility toggles as they are.
 */
export function usePreferencesForm(profile?: Profile) {
  const form = useZodForm(profileInput, {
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
  });

  // A choice that the form no longer shows must not be saved unseen.
  useEffect(
    () =>
      form.subscribe({
        name: ['profession', 'licenseStates'],
        formState: { values: true },
        callback: ({ values: { profession, specialties, licenseStates, multistateFrom } }) => {
          const kept = specialties.filter((specialty) => belongsToRole(profession, specialty));
          if (kept.length < specialties.length) form.setValue('specialties', kept);
          if (!multistateFrom) return;
          const held = licenseStates.includes(multistateFrom);
          if (!held || !canHoldMultistate(profession, multistateFrom)) {
            form.setValue('multistateFrom', null);
          }
        },
      }),
    [form],
  );

  return form;
}

export interface PreferencesProps {
  form: ReturnType<typeof usePreferencesForm>;
}
