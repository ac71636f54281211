import { describe, expect, it } from 'vitest';
import { PROFESSIONS, professionLabel } from './professions';
import { readField, readTitle } from './read-title';
import { specialtiesFor, specialtyLabel } from './specialties';
import { JOB_TYPES, jobTypeLabel, SHIFTS, shiftLabel } from './work';

describe('the role in a title', () => {
  it.each([
    ['Charge Nurse', 'rn'],
    ['Director of Nursing', 'rn'],
    ['Registered Nurse - Assistant Manager', 'rn'],
    ['RN or LPN', 'rn'],
    ['Nurse, LVN', 'lpn'],
    ['Certified Registered Nurse Anesthetist', 'nurse_anesthetist'],
    ['Advanced Practice Registered Nurse', 'nurse_practitioner'],
    ['Nurse Aide', 'nursing_assistant'],
    ['Physician Practice Nurse', 'rn'],
    ['PT Nurse', 'rn'],
    ['Travel PT', 'physical_therapist'],
    ['Physical Therapist Assistant', 'physical_therapist_assistant'],
    ['Physician Assistant', 'physician_assistant'],
    ['MRI Technologist', 'imaging_tech'],
    ['Pharmacy Technician', 'pharmacy_tech'],
    ['RN, Student Health', 'rn'],
    ['Nurse Extern', null],
    ['Nurse Technician', null],
    ['Pharmacist Intern', null],
    ['Physician Recruiter', null],
    ['Marketing Intern', null],
    ['Nursing Home Administrator', null],
    ['Cook - Erie, PA', null],
  ])('%s is %s', (title, profession) => {
    expect(readTitle(title, 'PA').profession()).toBe(profession);
  });
});

describe('the specialty in a title', () => {
  it.each([
    ['RN MICU', 'icu'],
    ['RN Neonatal Intensive Care', 'nicu'],
    ['RN Cardiac ICU', 'cvicu'],
    ['Pediatric Cardiovascular ICU RN', 'picu'],
    ['RN Cardiac ICU Stepdown', 'step_down'],
    ['Trauma ICU RN', 'icu'],
    ['Float Pool RN - Emergency', 'emergency'],
    ['Case Manager, Hospice', 'hospice'],
    ['ED Utilization Management RN', 'case_management'],
    ['RN Neuro/Endo', null],
    ['RN L&D', 'labor_delivery'],
    ['RN M/S', 'med_surg'],
    ['RN, OR', 'operating_room'],
    ['RN OR PRN', 'operating_room'],
    ['RN OR LPN', null],
    ['RN, full time or on call', null],
    ['RN - Bend, OR', null],
    ['Ortho Trauma RN', null],
    ['Cardiac Rehab RN', null],
    ['RN, Lakeside General', null],
  ])('%s is %s', (title, specialty) => {
    expect(readTitle(title, 'OR').specialty('rn')).toBe(specialty);
  });

  it('is one that the role has', () => {
    expect(readTitle('Ortho').specialty('physical_therapist')).toBe('outpatient');
    expect(readTitle('Ortho').specialty('physician')).toBe('orthopedics');
    expect(readTitle('CT Tech - Hartford, CT', 'CT').specialty('imaging_tech')).toBe('ct');
    expect(readTitle('Imaging Tech - Hartford, CT', 'CT').specialty('imaging_tech')).toBeNull();
  });
});

describe('the shift in a title', () => {
  it.each([
    ['RN NOC', 'night'],
    ['RN 7p - 7:30a', 'night'],
    ['RN 1900-0730', 'night'],
    ['RN 7 AM to 7 PM', 'day'],
    ['LPN 3-11', 'evening'],
    ['LPN PM Shift', 'evening'],
    ['RN Days/Nights', 'day night'],
    ['RN Day/Night Rotation', 'rotating'],
    ['RN Nights 1p-1a', 'evening'],
    ['LPN 8-4:30', 'day'],
    ['RN Variable', null],
    ['RN Weekend Nights', 'night weekend'],
    ['RN Baylor', 'weekend'],
    ['RN Days, no nights or weekends', 'day'],
    ['RN Days or Nights', 'day night'],
    ['LPN 1st/2nd shift', 'day evening'],
    ['RN 3rd Floor', null],
    ['RN, flexible, night differential', null],
    ['Day Surgery RN', null],
    ['RN, 3 days a week', null],
    ['RN, every other weekend', null],
    ['School Nurse 2026-2027', null],
    ['RN $33-53 per hour', null],
  ])('%s is %s', (title, shift) => {
    expect(readTitle(title).shifts()).toEqual(shift?.split(' ') ?? []);
  });
});

describe('a cell', () => {
  it.each(PROFESSIONS)('reads every id and label of %s', (profession) => {
    for (const text of [profession, professionLabel(profession)]) {
      expect(readField(text).profession(), text).toBe(profession);
    }
    for (const id of specialtiesFor(profession)) {
      expect(readField(id).specialty(profession)).toBe(id);
      expect(readField(specialtyLabel(id)).specialty(profession)).toBe(id);
    }
  });

  it('reads every shift and job type', () => {
    expect(SHIFTS.flatMap((id) => readField(shiftLabel(id)).shifts())).toEqual(SHIFTS);
    expect(JOB_TYPES.flatMap((id) => readField(jobTypeLabel(id)).jobTypes())).toEqual(JOB_TYPES);
    expect(readField('3rd').shifts()).toEqual(['night']);
  });
});
