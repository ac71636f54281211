/** Every role, in the order that pickers list them. */
export const PROFESSIONS = [
  'rn',
  'lpn',
  'nursing_assistant',
  'nurse_practitioner',
  'nurse_anesthetist',
  'nurse_midwife',
  'physician_assistant',
  'physician',
  'physical_therapist',
  'occupational_therapist',
  'speech_therapist',
  'physical_therapist_assistant',
  'occupational_therapy_assistant',
  'respiratory_therapist',
  'imaging_tech',
  'sonographer',
  'surgical_tech',
  'lab_professional',
  'medical_assistant',
  'pharmacist',
  'pharmacy_tech',
  'social_worker',
  'counselor',
  'psychologist',
] as const;

export type Profession = (typeof PROFESSIONS)[number];

const LABELS: Record<Profession, readonly [full: string, short: string]> = {
  rn: ['Registered nurse', 'RN'],
  lpn: ['Licensed practical or vocational nurse', 'LPN/LVN'],
  nursing_assistant: ['Nursing assistant', 'CNA'],
  nurse_practitioner: ['Nurse practitioner', 'NP'],
  nurse_anesthetist: ['Nurse anesthetist', 'CRNA'],
  nurse_midwife: ['Nurse midwife', 'CNM'],
  physician_assistant: ['Physician assistant', 'PA'],
  physician: ['Physician', 'Physician'],
  physical_therapist: ['Physical therapist', 'PT'],
  occupational_therapist: ['Occupational therapist', 'OT'],
  speech_therapist: ['Speech-language pathologist', 'SLP'],
  physical_therapist_assistant: ['Physical therapist assistant', 'PTA'],
  occupational_therapy_assistant: ['Occupational therapy assistant', 'OTA'],
  respiratory_therapist: ['Respiratory therapist', 'RT'],
  imaging_tech: ['Imaging technologist', 'Imaging tech'],
  sonographer: ['Sonographer', 'Sonographer'],
  surgical_tech: ['Surgical technologist', 'Surgical tech'],
  lab_professional: ['Lab professional', 'Lab'],
  medical_assistant: ['Medical assistant', 'MA'],
  pharmacist: ['Pharmacist', 'Pharmacist'],
  pharmacy_tech: ['Pharmacy technician', 'Pharmacy tech'],
  social_worker: ['Social worker', 'Social worker'],
  counselor: ['Counselor', 'Counselor'],
  psychologist: ['Psychologist', 'Psychologist'],
};

const OFTEN_UNLICENSED: readonly Profession[] = [
  'medical_assistant',
  'surgical_tech',
  'lab_professional',
];

export const professionLabel = (id: Profession): string => LABELS[id][0];

export const professionShortLabel = (id: Profession): string => LABELS[id][1];

/** False for roles that many states do not license: their states are "where you can work". */
export const isStateLicensed = (id: Profession): boolean => !OFTEN_UNLICENSED.includes(id);
