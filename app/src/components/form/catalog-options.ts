import { PROFESSION_ALIASES } from '@hjs/domain/catalog/aliases/profession-aliases';
import { ROLE_NICKNAMES } from '@hjs/domain/catalog/aliases/role-nicknames';
import { SPECIALTY_ALIASES } from '@hjs/domain/catalog/aliases/specialty-aliases';
import {
  PROFESSIONS,
  professionLabel,
  professionShortLabel,
} from '@hjs/domain/catalog/professions';
import { specialtyLabel, type Specialty } from '@hjs/domain/catalog/specialties';
import { STATES, stateName } from '@hjs/domain/catalog/states';
import {
  JOB_TYPES,
  jobTypeLabel,
  PAY_UNITS,
  SHIFTS,
  shiftLabel,
  TRAVEL_PREFS,
  travelPrefLabel,
} from '@hjs/domain/catalog/work';

import type { Option } from '@/components/ui/choices';

/** A catalog's ids as options. `aliases` gives the comma-separated words that also find one. */
export const optionsOf = <Id extends string | number>(
  ids: readonly Id[],
  label: (id: Id) => string,
  aliases?: (id: Id) => string,
): Option<Id>[] =>
  ids.map((value) => ({ value, label: label(value), keywords: aliases?.(value).split(/,\s*/) }));

export const PROFESSION_OPTIONS = optionsOf(PROFESSIONS, professionLabel, (id) =>
  [PROFESSION_ALIASES.names[id], ROLE_NICKNAMES[id], professionShortLabel(id)].join(),
);
export const STATE_OPTIONS = optionsOf(STATES, stateName, (code) => code);
export const SHIFT_OPTIONS = optionsOf(SHIFTS, shiftLabel);
export const JOB_TYPE_OPTIONS = optionsOf(JOB_TYPES, jobTypeLabel);
export const PAY_UNIT_OPTIONS = optionsOf(PAY_UNITS, (unit) => `Per ${unit}`);
export const TRAVEL_OPTIONS = optionsOf(TRAVEL_PREFS, travelPrefLabel);

/** Pass `specialtiesFor(profession)`. */
export const specialtyOptions = (ids: readonly Specialty[]) =>
  optionsOf(ids, specialtyLabel, (id) => SPECIALTY_ALIASES.names[id]);
