import { professionShortLabel } from '../catalog/professions';
import { specialtyLabel } from '../catalog/specialties';
import { jobTypeLabel, shiftLabel } from '../catalog/work';
import type {
  ApplicantProfile,
  Application,
  InterviewType,
  JobTerms,
  SeenTerms,
} from '../schemas/application';
import { formatPay, formatPlace, formatShifts } from './job';

export const INTERVIEW_TYPE_LABELS: Record<InterviewType, string> = {
  phone: 'Phone',
  video: 'Video',
  onsite: 'On-site',
};

type Named = Pick<Application, 'terms' | 'externalTitle' | 'externalEmployer'>;

export const applicationTitle = ({ terms, externalTitle }: Named) =>
  terms?.title ?? externalTitle ?? '';

export const applicationPlace = ({ terms, externalEmployer }: Named) =>
  terms ? formatPlace(terms) : (externalEmployer ?? '');

export const applicationEmployer = ({ terms, externalEmployer }: Named) =>
  terms ? (terms.facility ?? formatPlace(terms)) : (externalEmployer ?? '');

type Licensed = Pick<ApplicantProfile, 'licenseStates' | 'multistateFrom'>;

export const formatLicenseStates = ({ licenseStates, multistateFrom }: Licensed) =>
  licenseStates
    .map((state) => (state === multistateFrom ? `${state} (multistate)` : state))
    .join(', ');

/** "RN · CA, TX (multistate) · ICU, CVICU · Nights": all of the profile that a recruiter gets. */
export const formatQualifications = (profile: ApplicantProfile) =>
  [
    [professionShortLabel(profile.profession)],
    [formatLicenseStates(profile)],
    profile.specialties.map(specialtyLabel),
    profile.shifts.map(shiftLabel),
  ]
    .map((part) => part.join(', '))
    .join(' · ');

const SEEN_TERMS: Record<string, (terms: SeenTerms) => string> = {
  Pay: formatPay,
  Shift: ({ shifts }) => formatShifts([...shifts].sort()) ?? 'Not stated',
  Type: ({ jobType }) => jobTypeLabel(jobType),
  Place: formatPlace,
};

const compare = <Terms>(shown: Record<string, (terms: Terms) => string>, was: Terms, is: Terms) =>
  Object.entries(shown).map(([label, show]) => ({
    label,
    was: show(was),
    now: show(is) === show(was) ? null : show(is),
  }));

/** Each term as it was applied to, and what it is now where that differs. */
export const compareTerms = (applied: JobTerms, current: JobTerms) =>
  compare<JobTerms>({ Title: ({ title }) => title, ...SEEN_TERMS }, applied, current);

/** What a candidate must be shown before their application goes. */
export const changedTerms = (seen: SeenTerms, current: SeenTerms) =>
  compare(SEEN_TERMS, seen, current).filter(({ now }) => now !== null);

/** "Sam Okafor, Harbor Staffing" */
export const formatRecruiter = (recruiter: Application['recruiter']) =>
  [recruiter?.name, recruiter?.organization].filter(Boolean).join(', ') ||
  'a recruiter who has left';

/** An external application's pay is in the candidate's own words, and may be left out. */
export const applicationPay = ({
  terms,
  externalPay,
}: Pick<Application, 'terms' | 'externalPay'>) => (terms ? formatPay(terms) : externalPay);
