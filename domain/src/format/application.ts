import { professionShortLabel } from '../catalog/professions';
import { specialtyLabel } from '../catalog/specialties';
import { jobTypeLabel, shiftLabel } from '../catalog/work';
import type { ApplicantProfile } from '../schemas/applicant';
import type { Application, JobTerms } from '../schemas/application';
import type { InterviewType } from '../schemas/interview';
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

const TERMS: Record<string, (terms: JobTerms) => string> = {
  Title: ({ title }) => title,
  Pay: formatPay,
  Shift: ({ shifts }) => formatShifts([...shifts].sort()) ?? 'Not stated',
  Type: ({ jobType }) => jobTypeLabel(jobType),
  Place: formatPlace,
};

/** Each term as it was applied to, and what it is now where that differs. */
export const compareTerms = (applied: JobTerms, current: JobTerms) =>
  Object.entries(TERMS).map(([label, show]) => ({
    label,
    applied: show(applied),
    now: show(current) === show(applied) ? null : show(current),
  }));
