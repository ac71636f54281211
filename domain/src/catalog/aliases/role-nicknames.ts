import type { Profession } from '../professions';

/** What people type when they look for a role, though a title with these words may be another's. */
export const ROLE_NICKNAMES: Partial<Record<Profession, string>> = {
  rn: 'nursing',
  nursing_assistant: 'nursing assistants, nurse aides',
  nurse_midwife: 'midwifery, midwives',
  physician: 'doctor, doctors, medical doctor, physicians',
  physical_therapist: 'physical therapy, physio',
  occupational_therapist: 'occupational therapy',
  speech_therapist: 'speech, speech therapy, speech pathology',
  respiratory_therapist: 'respiratory therapy',
  sonographer: 'sonography, ultrasound',
  social_worker: 'social work',
  counselor: 'counseling',
  psychologist: 'psychology',
};
