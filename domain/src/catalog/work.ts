export const SHIFTS = ['day', 'night', 'evening', 'rotating', 'weekend'] as const;
export type Shift = (typeof SHIFTS)[number];

const SHIFT_LABELS: Record<Shift, string> = {
  day: 'Days',
  night: 'Nights',
  evening: 'Evenings',
  rotating: 'Rotating',
  weekend: 'Weekends',
};

export const shiftLabel = (id: Shift): string => SHIFT_LABELS[id];

/** Only `travel` is a travel job: `contract` is a local contract. */
export const JOB_TYPES = ['staff', 'travel', 'per_diem', 'contract'] as const;
export type JobType = (typeof JOB_TYPES)[number];

const JOB_TYPE_LABELS: Record<JobType, string> = {
  staff: 'Staff',
  travel: 'Travel',
  per_diem: 'Per diem',
  contract: 'Contract',
};

export const jobTypeLabel = (id: JobType): string => JOB_TYPE_LABELS[id];

export const LEVELS = ['staff', 'new_grad', 'leadership', 'education'] as const;
export type Level = (typeof LEVELS)[number];

const LEVEL_LABELS: Record<Level, string> = {
  staff: 'Staff',
  new_grad: 'New graduate',
  leadership: 'Leadership',
  education: 'Education',
};

export const levelLabel = (id: Level): string => LEVEL_LABELS[id];

export const PAY_UNITS = ['hour', 'week', 'year'] as const;
export type PayUnit = (typeof PAY_UNITS)[number];

export const TRAVEL_PREFS = ['local_only', 'open_to_travel', 'travel_only'] as const;
export type TravelPref = (typeof TRAVEL_PREFS)[number];

const TRAVEL_PREF_LABELS: Record<TravelPref, string> = {
  local_only: 'Local only',
  open_to_travel: 'Open to travel',
  travel_only: 'Travel only',
};

export const travelPrefLabel = (id: TravelPref): string => TRAVEL_PREF_LABELS[id];
