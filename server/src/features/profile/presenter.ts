import { compactStatesFor } from '@hjs/domain/catalog/compact';
import type { Profile } from '@hjs/domain/schemas/profile';
import type { ProfileRow } from '../../db/tables/profiles';

/** For the profile's owner alone: it holds the home position. */
export const presentProfile = (row: ProfileRow): Profile => ({
  userId: row.userId,
  displayName: row.displayName,
  profession: row.profession,
  licenseStates: row.licenseStates,
  multistateFrom: row.multistateFrom,
  compactStates: compactStatesFor(row.profession, row.multistateFrom),
  specialties: row.specialties,
  shifts: row.shifts,
  travelPref: row.travelPref,
  maxCommuteMiles: row.maxCommuteMiles,
  homeLat: row.homeLat,
  homeLng: row.homeLng,
  homeCity: row.homeCity,
  resumeFileId: row.resumeFileId,
  visibility: row.visibility,
});
