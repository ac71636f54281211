import { specialtiesFor, specialtyLabel } from '../catalog/specialties';
import { SHIFTS } from '../catalog/work';
import { LIMITS } from '../limits';
import type { Suggestion } from '../schemas/feed';
import type { Preferences } from './match';

const MOST_SUGGESTIONS = 3;
const COMMUTE_STEPS = [25, 50, 75, 100];

type Change = Omit<Suggestion, 'count'>;

/** Each list holds alternatives, of which only the best is offered. A license is never suggested. */
function possibleChanges(preferences: Preferences): Change[][] {
  const { profession, shifts, specialties, travelPref, maxCommuteMiles } = preferences;
  const newShifts = SHIFTS.filter((shift) => !shifts.includes(shift)).map((shift) => [
    { label: `Add ${shift} shifts`, changes: { shifts: [...shifts, shift] } },
  ]);
  const commutes = COMMUTE_STEPS.filter((miles) => miles > maxCommuteMiles).map((miles) => ({
    label: `Commute up to ${miles} miles`,
    changes: { maxCommuteMiles: miles },
  }));
  const travel: Change[] =
    travelPref === 'local_only'
      ? [{ label: 'Include travel jobs', changes: { travelPref: 'open_to_travel' } }]
      : [];
  const newSpecialties = specialtiesFor(profession)
    .filter((specialty) => !specialties.includes(specialty))
    .map((specialty) => ({
      label: `Add ${specialtyLabel(specialty)}`,
      changes: { specialties: [...specialties, specialty] },
    }));
  return [...newShifts, commutes, travel, newSpecialties];
}

// The sort is stable, so among equal gains the smaller step comes first.
const bestOf = (suggestions: Suggestion[], count: number) =>
  suggestions.sort((one, other) => other.count - one.count).slice(0, count);

/** The changes that add the most jobs, given how many jobs the brief holds for any preferences. */
export function suggestWidening(
  preferences: Preferences,
  briefSize: (preferences: Preferences) => number,
): Suggestion[] {
  const present = briefSize(preferences);
  if (present >= LIMITS.briefJobs) return [];
  const counted = (change: Change) => ({
    ...change,
    count: briefSize({ ...preferences, ...change.changes }) - present,
  });
  const offers = possibleChanges(preferences).flatMap((changes) => bestOf(changes.map(counted), 1));
  return bestOf(
    offers.filter(({ count }) => count > 0),
    MOST_SUGGESTIONS,
  );
}
