import { canHoldMultistate, COMPACT_AS_OF, compactStatesFor } from '@hjs/domain/catalog/compact';
import { isStateLicensed } from '@hjs/domain/catalog/professions';
import { stateName } from '@hjs/domain/catalog/states';
import { useWatch } from 'react-hook-form';

import { optionsOf, STATE_OPTIONS } from '@/components/form/catalog-options';
import { FormChipGroup, FormPickerField } from '@/components/form/fields';
import { ToggleRow } from '@/components/ui/ToggleRow';

import type { PreferencesProps } from '../hooks/usePreferencesForm';

export function LicenseFields({ form }: PreferencesProps) {
  const { control } = form;
  const [profession, states, home] = useWatch({
    control,
    name: ['profession', 'licenseStates', 'multistateFrom'],
  });
  const compactStates = states.filter((state) => canHoldMultistate(profession, state));
  const [first] = compactStates;
  const isMultistate = compactStates.some((state) => state === home);

  return (
    <>
      <FormPickerField
        control={control}
        name="licenseStates"
        label={isStateLicensed(profession) ? 'License states' : 'States where you can work'}
        placeholder="Choose one or more"
        multiple
        options={STATE_OPTIONS}
      />
      {first && (
        <ToggleRow
          icon="map"
          title="Multistate license"
          subtitle={`Turn this on only if your license says multistate. It adds jobs in the ${compactStatesFor(profession, first).length} states and territories of the Nurse Licensure Compact, as of ${COMPACT_AS_OF}.`}
          value={isMultistate}
          onChange={(on) =>
            form.setValue('multistateFrom', on ? first : null, { shouldDirty: true })
          }
        />
      )}
      {isMultistate && compactStates.length > 1 && (
        <FormChipGroup
          control={control}
          name="multistateFrom"
          label="Home state that issued it"
          options={optionsOf(compactStates, stateName)}
        />
      )}
    </>
  );
}
