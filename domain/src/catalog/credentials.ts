import type { CredentialKind } from '../schemas/credential';
import { PROFESSIONS, professionShortLabel, type Profession } from './professions';

/**
 * Model-compiled, and only partly checked against the issuers. A term is a hint for the form:
 * the date on the card wins.
 */
export interface KnownCredential {
  name: string;
  fullName: string;
  kind: CredentialKind;
  issuer: string;
  /** Null where it varies. */
  termYears: number | null;
  ends?: 'month_end' | 'year_end';
  /** The term runs from the day of a course, and not on from the last expiry date. */
  fromCourse?: true;
  note?: string;
  roles: readonly Profession[];
}

const RN: Profession[] = ['rn'];
const ADVANCED: Profession[] = ['nurse_practitioner', 'nurse_anesthetist', 'nurse_midwife'];
const PRESCRIBERS: Profession[] = [...ADVANCED, 'physician_assistant', 'physician'];
const RESUSCITATORS: Profession[] = ['rn', ...PRESCRIBERS, 'respiratory_therapist'];

const AHA = 'American Heart Association';
const ENA = 'Emergency Nurses Association';

const COURSE = { ends: 'month_end', fromCourse: true } as const;
const LIFE_SUPPORT = { ...COURSE, note: 'A Red Cross card ends on its exact day.' } as const;
const MONTH_END = { ends: 'month_end' } as const;
const YEAR_END = { ends: 'year_end' } as const;

type Listing = [
  name: string,
  fullName: string,
  issuer: string,
  termYears: number,
  roles: readonly Profession[],
  more?: Partial<KnownCredential>,
];

// prettier-ignore
const LISTINGS: Listing[] = [
  ['BLS', 'Basic Life Support (CPR)', AHA, 2, PROFESSIONS, LIFE_SUPPORT],
  ['DEA registration', 'Controlled substance registration', 'DEA', 3, PRESCRIBERS, { ...MONTH_END, kind: 'license', note: 'Renewal opens 60 days before.' }],
  ['NP certification', 'Nurse practitioner board certification', 'AANPCB', 5, ['nurse_practitioner'], { note: 'ANCC issues it too.' }],
  ['PA-C', 'Physician Assistant-Certified', 'NCCPA', 2, ['physician_assistant'], YEAR_END],
  ['RRT', 'Registered Respiratory Therapist', 'NBRC', 5, ['respiratory_therapist'], MONTH_END],
  ['CRT', 'Certified Respiratory Therapist', 'NBRC', 5, ['respiratory_therapist'], MONTH_END],
  ['ACLS', 'Advanced Cardiovascular Life Support', AHA, 2, RESUSCITATORS, LIFE_SUPPORT],
  ['PALS', 'Pediatric Advanced Life Support', AHA, 2, RESUSCITATORS, LIFE_SUPPORT],
  ['NRP', 'Neonatal Resuscitation Program', 'American Academy of Pediatrics', 2, RESUSCITATORS, COURSE],
  ['NIHSS', 'NIH Stroke Scale', '', 1, RN, { fromCourse: true, note: 'A renewal can last up to 2 years.' }],
  ['TNCC', 'Trauma Nursing Core Course', ENA, 4, RN, COURSE],
  ['ENPC', 'Emergency Nursing Pediatric Course', ENA, 4, RN, COURSE],
  ['CCRN', 'Critical care nursing certification', 'AACN', 3, RN, MONTH_END],
  ['PCCN', 'Progressive care nursing certification', 'AACN', 3, RN, MONTH_END],
  ['CEN', 'Certified Emergency Nurse', 'BCEN', 4, RN],
  ['CPEN', 'Certified Pediatric Emergency Nurse', 'BCEN', 4, RN],
  ['TCRN', 'Trauma Certified Registered Nurse', 'BCEN', 4, RN],
  ['CNOR', 'Certified Perioperative Nurse', 'CCI', 5, RN],
  ['R.T.', 'Registered Technologist', 'ARRT', 1, ['imaging_tech'], { ...MONTH_END, note: 'That month is your birth month.' }],
  ['RDMS', 'Registered Diagnostic Medical Sonographer', 'ARDMS', 1, ['sonographer'], YEAR_END],
  ['RDCS', 'Registered Diagnostic Cardiac Sonographer', 'ARDMS', 1, ['sonographer'], YEAR_END],
  ['RVT', 'Registered Vascular Technologist', 'ARDMS', 1, ['sonographer'], YEAR_END],
  ['CST', 'Certified Surgical Technologist', 'NBSTSA', 2, ['surgical_tech']],
  ['MLS', 'Medical Laboratory Scientist', 'ASCP', 3, ['lab_professional'], MONTH_END],
  ['MLT', 'Medical Laboratory Technician', 'ASCP', 3, ['lab_professional'], MONTH_END],
  ['CMA', 'Certified Medical Assistant', 'AAMA', 5, ['medical_assistant'], MONTH_END],
  ['CPhT', 'Certified Pharmacy Technician', 'PTCB', 2, ['pharmacy_tech'], { ...MONTH_END, note: 'A late fee starts after the 1st of that month.' }],
  ['OTR', 'Occupational Therapist Registered', 'NBCOT', 3, ['occupational_therapist']],
  ['CCC-SLP', 'Certificate of Clinical Competence in Speech-Language Pathology', 'ASHA', 1, ['speech_therapist']],
];

export const stateLicenseName = (role: Profession) => `${professionShortLabel(role)} license`;

const stateLicense = (role: Profession): KnownCredential => ({
  name: stateLicenseName(role),
  fullName: 'State license',
  kind: 'license',
  issuer: 'State licensing board',
  termYears: null,
  note: 'A state license usually lasts 1 to 3 years.',
  // Advanced practice rests on an RN license.
  roles: role === 'rn' ? [role, ...ADVANCED] : [role],
});

export const KNOWN_CREDENTIALS: readonly KnownCredential[] = [
  ...PROFESSIONS.map(stateLicense),
  ...LISTINGS.map(([name, fullName, issuer, termYears, roles, more]): KnownCredential => ({
    name,
    fullName,
    kind: 'certification',
    issuer,
    termYears,
    roles,
    ...more,
  })),
];
