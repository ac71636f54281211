import { canHoldMultistate, compactStatesFor } from '@hjs/domain/catalog/compact';
import { withRuleChanges } from '@hjs/domain/rules/brief-rules';
import type { Preferences } from '@hjs/domain/rules/match';
import { briefRules } from '@hjs/domain/schemas/brief-rules';
import { RESUME_NOT_PDF } from '@hjs/domain/schemas/file';
import { profileInput, type Profile, type ProfileChanges } from '@hjs/domain/schemas/profile';
import type { Context } from '../../context';
import type { Db } from '../../db/database';
import { withLock } from '../../db/locks';
import type { ProfileRow } from '../../db/tables/profiles';
import { ApiError, invalidField, parseInput } from '../../http/api-error';
import { requireOwnFile } from '../files/policy';

export type PreferencesRow = Omit<Preferences, 'compactStates'> &
  Pick<ProfileRow, 'multistateFrom'>;

/** The part of a profile that jobs are matched against. */
export const preferencesOf = (row: PreferencesRow): Preferences => ({
  profession: row.profession,
  licenseStates: row.licenseStates,
  compactStates: compactStatesFor(row.profession, row.multistateFrom),
  specialties: row.specialties,
  shifts: row.shifts,
  travelPref: row.travelPref,
  maxCommuteMiles: row.maxCommuteMiles,
  homeLat: row.homeLat,
  homeLng: row.homeLng,
  briefRules: row.briefRules,
});

/** For the profile's owner alone: it holds the home position. */
const presentProfile = (row: ProfileRow): Profile => ({
  userId: row.userId,
  displayName: row.displayName,
  ...preferencesOf(row),
  multistateFrom: row.multistateFrom,
  homeCity: row.homeCity,
  resumeFileId: row.resumeFileId,
  visibility: row.visibility,
});

const ALL_VISIBLE = { experience: true, credentials: true, resume: true };

export async function findProfile(db: Db, userId: string) {
  const row = await db('profiles').where({ userId }).first();
  return row ? presentProfile(row) : null;
}

export const profileRequired = () =>
  new ApiError(409, 'profile_required', 'Set up your profile first.');

export async function requireProfile(db: Db, userId: string) {
  const profile = await findProfile(db, userId);
  if (!profile) throw profileRequired();
  return profile;
}

export async function requireResume(trx: Db, userId: string, fileId: string) {
  const { mime } = await requireOwnFile(trx, userId, fileId);
  if (mime !== 'application/pdf') {
    throw new ApiError(415, 'unsupported_type', RESUME_NOT_PDF);
  }
}

function applyChanges(userId: string, old: ProfileRow | undefined, changes: ProfileChanges) {
  const merged = parseInput(profileInput, { ...old, ...changes });
  const { homeLat = null, homeLng = null, homeCity = null, multistateFrom = null } = merged;

  // A multistate license goes quietly with the role or the state that carried it.
  const isOwnState = multistateFrom !== null && merged.licenseStates.includes(multistateFrom);
  if (changes.multistateFrom && !(isOwnState && canHoldMultistate('rn', changes.multistateFrom))) {
    throw invalidField('multistateFrom', 'Choose one of your own states that is in the compact.');
  }
  const keepsMultistate = isOwnState && canHoldMultistate(merged.profession, multistateFrom);

  // The old name must not label a new position.
  const moved = homeLat !== old?.homeLat || homeLng !== old.homeLng;
  const isNamed = homeLat !== null && (!moved || changes.homeCity !== undefined);

  return {
    ...merged,
    userId,
    homeLat,
    homeLng,
    homeCity: isNamed ? homeCity : null,
    multistateFrom: keepsMultistate ? multistateFrom : null,
    resumeFileId: merged.resumeFileId ?? null,
    visibility: { ...ALL_VISIBLE, ...old?.visibility, ...changes.visibility },
    briefRules: parseInput(briefRules, withRuleChanges(old?.briefRules ?? {}, changes.briefRules)),
  } satisfies ProfileRow;
}

/** Creates the profile or changes it. Fields that `changes` omits keep their values. */
export const saveProfile = (ctx: Context, userId: string, changes: ProfileChanges) =>
  withLock(ctx.db, `profile:${userId}`, async (trx) => {
    const row = applyChanges(userId, await trx('profiles').where({ userId }).first(), changes);
    if (changes.resumeFileId) await requireResume(trx, userId, changes.resumeFileId);
    await trx('profiles').insert(row).onConflict('userId').merge();
    return presentProfile(row);
  });
