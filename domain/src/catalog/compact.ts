import type { Profession } from './professions';
import type { StateCode } from './states';

/**
 * The Nurse Licensure Compact, compiled from secondary sources and not from NCSBN's own map.
 * Massachusetts and the US Virgin Islands have enacted it, but it is not in force there.
 */
export const COMPACT_AS_OF = 'July 2026';

// prettier-ignore
const ISSUING: readonly StateCode[] = [
  'AL', 'AZ', 'AR', 'CO', 'CT', 'DE', 'FL', 'GA', 'ID', 'IN', 'IA', 'KS', 'KY', 'LA',
  'ME', 'MD', 'MS', 'MO', 'MT', 'NE', 'NH', 'NJ', 'NM', 'NC', 'ND', 'OH', 'OK', 'PA',
  'RI', 'SC', 'SD', 'TN', 'TX', 'UT', 'VT', 'VA', 'WA', 'WV', 'WI', 'WY',
];

const ACCEPTING_ONLY: readonly StateCode[] = ['GU'];

/** Where any multistate license is valid. */
export const COMPACT_STATES = [...ISSUING, ...ACCEPTING_ONLY];

/** The compact covers RN and LPN practice alone. Other compacts need a step in each state. */
export const canHoldMultistate = (profession: Profession, state: StateCode): boolean =>
  (profession === 'rn' || profession === 'lpn') && ISSUING.includes(state);

/** Every state where a multistate license from `homeState` is valid, that state included. */
export function compactStatesFor(profession: Profession, homeState: StateCode | null): StateCode[] {
  if (homeState === null || !canHoldMultistate(profession, homeState)) return [];
  return [...COMPACT_STATES];
}
