import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { readPosting } from './read-posting';

const read = (description, title = 'RN', facility = 'Example General') =>
  readPosting({ title, facility, description });
const values = (facts) => facts.map(({ value }) => value).join(' ');

it('gives each fact with its words and their place', () => {
  const reading = read(
    'Shift: Nights\n\nRequirements:\n• BLS\n• Two years as an RN. Be kind.',
    'Travel RN, 13 weeks',
    'Lakeside Hospice',
  );
  expect(reading).toMatchObject({
    profession: { value: 'rn', words: 'Travel RN, 13 weeks', source: 'title' },
    jobType: { value: 'travel', source: 'title' },
    weeks: { value: 13, source: 'title' },
    specialty: { value: 'hospice', words: 'Lakeside Hospice', source: 'facility' },
    shifts: [{ value: 'night', words: 'Shift: Nights', source: 'description' }],
    required: [{ value: 'BLS', words: 'BLS' }],
    experienceMonths: { value: 24, words: 'Two years as an RN.' },
    level: null,
    hoursPerWeek: null,
  });
});

describe('shifts', () => {
  it.each([
    ['Shift:\n• Night', 'night'],
    ['Shift - Evenings (every other weekend)', 'evening'],
    ['Schedule: Monday to Friday, 8 a.m. to 5 p.m.', 'day'],
    ['Hours: 19:00-07:30', 'night'],
    ['Shift: Nights, 1p-1a', 'evening'],
    ['Open shifts:\n• 1st, 2nd, or 3rd shift\n• Part time', 'day evening night'],
    ['Shift: Day/Night rotation', 'rotating'],
    ['Shift: Days with rotating weekends', 'day'],
    ['Schedule: weekends only, 7p-7a', 'weekend night'],
    ['The opening is full-time nights, with no call.', 'night'],
    ['You would work the day shift, and occasionally a night shift.', 'day'],
    ['Schedule: Monday to Friday', ''],
    ['Shift: Variable', ''],
    ['Schedule: 4 days, 10 hours', ''],
    ['There are no rotating shifts.', ''],
    ['Night shifts may be required.', ''],
    ['Schedule: 3 days a week, no nights', ''],
    ['Night shift differential of $4', ''],
    ['Shift differential: evenings and nights', ''],
    ['Must be able to cover night shifts.', ''],
    ['Meet us at our job fair, 9am-2pm.', ''],
  ])('%j is "%s"', (description, shifts) => {
    expect(values(read(description).shifts)).toBe(shifts);
  });

  it('come from the title first', () => {
    expect(values(read('Shift: Days', 'RN Nights').shifts)).toBe('night');
    expect(values(read('Shift: Days', 'Weekend RN').shifts)).toBe('weekend day');
  });
});

describe('certifications', () => {
  it.each([
    ['Current CPR and ACLS', 'BLS ACLS||'],
    ['BLS required, ACLS and PALS preferred', 'BLS||ACLS PALS'],
    ['BLS certification, ACLS preferred', 'BLS||ACLS'],
    ['BLS at hire; TNCC within six (6) months', 'BLS|TNCC|'],
    ['Must hold BLS and obtain NRP within 90 days', 'BLS|NRP|'],
    ['Pediatric Advanced Life Support, or the ability to obtain it', '|PALS|'],
    ['BLS (American Heart Association preferred)', 'BLS||'],
    ['Basic Life Support or CPR', 'BLS||'],
    ['TNCC or ENPC', '||TNCC ENPC'],
    ['NIH Stroke Scale, depending on the unit', '||NIHSS'],
    ['ACLS is required for telemetry units', '||ACLS'],
    ['PALS is unit dependent', '||PALS'],
    ['BLS before any patient care', 'BLS||'],
    [
      'BLS\n• Some of the cards that are listed here may be required, by the choice of your own unit:\n• NRP',
      'BLS||NRP',
    ],
    ['CCRN is a plus', '||CCRN'],
    ['BLS\n\nNice to have:\n• CEN\n• PALS', 'BLS||CEN PALS'],
    ['A license\n\nPreferred qualifications:\n\nCertifications:\n• ACLS', '||ACLS'],
    ['A license\n\nDuties:\n• Performs CPR in an emergency', '||'],
    ['A license\n\nBenefits:\n• Free ACLS and PALS certification', '||'],
  ])('%j is "%s"', (list, needs) => {
    const { required, later, preferred } = read(`Qualifications:\n• ${list}`);
    expect([required, later, preferred].map(values).join('|')).toBe(needs);
  });
});

describe('the least experience', () => {
  it.each([
    ['One (1) year of ICU experience', 12],
    ['3-5 yrs in acute care', 36],
    ['Six months of experience within the last 2 years', 6],
    ['1 year of experience required, 3 years preferred', 12],
    ['2 years of nursing experience, hospice preferred', 24],
    ['2 years of nursing experience (ICU preferred)', 24],
    ['2 years of experience, preferably in a clinic', 24],
    ['New graduates are welcome', 0],
    ['No experience necessary', 0],
    ['2 years of Registered Nurse (RN) experience (preferred)', undefined],
    ['1 year of experience in ICU, ER or PACU preferred', undefined],
    ['A license\n\nPreferred:\n• 2 years of experience', undefined],
    ['At least 18 years of age', undefined],
    ['BSN within 3 years of hire', undefined],
    ['We are not able to consider new graduates', undefined],
    ['A license\n\nAbout us:\nWe bring 12 years of experience.', undefined],
  ])('%j is %s', (list, months) => {
    expect(read(`Requirements:\n• ${list}`).experienceMonths?.value).toBe(months);
  });
});

describe('the specialty', () => {
  it.each([
    ['RN ICU', 'Lakeside Hospice', 'Unit: Emergency', 'icu'],
    ['RN', 'Example General', 'Department: 4 West Telemetry', 'telemetry'],
    ['LPN', 'Elm Health and Rehabilitation', '', 'long_term_care'],
    [
      'LPN',
      'Elm House',
      'Give medicine to residents.\nUpdate each resident chart.',
      'long_term_care',
    ],
    ['RN', 'Example General', 'We are seeking a nurse for our dialysis team.', 'dialysis'],
    ['RN Ortho', 'Example General', '', 'med_surg'],
    ['RN Trauma GenSurg', 'Example General', '', 'med_surg'],
    ['RN Infusion', 'Example General', '', 'clinic'],
    ['RN Ortho', 'Example General', 'Our clinic is hiring a nurse.', 'clinic'],
    ['RN', 'Example General', 'Join our team: we have oncology, hospice and ICU care.', undefined],
    ['RN', 'Example General', 'ICU experience is helpful.', undefined],
    ['Triage RN', 'Elm Group', 'Give home care advice.\nWrite home care instructions.', undefined],
    ['Physical Therapist', 'Elm Home Health', '', 'home_health'],
    ['Pharmacist', 'Example General', 'Department: Retail', 'retail'],
    ['Pharmacist', 'Lakeside Hospice', '', undefined],
    ['Nurse Practitioner', 'Elm Behavioral Health', '', 'psychiatric'],
  ])('of %s at %s with %j is %s', (title, facility, description, specialty) => {
    expect(read(description, title, facility).specialty?.value).toBe(specialty);
  });
});

describe('the role', () => {
  it.each([
    ['MDS Coordinator', 'Requirements:\n• Current Ohio RN license', 'rn'],
    ['Rehab Director', 'Must be licensed as a physical therapist.', 'physical_therapist'],
    ['LPN', 'Requirements:\n• RN license', 'lpn'],
    ['Liaison', 'An RN license is preferred.', undefined],
    ['Care Partner', 'Works under the supervision of a licensed RN.', undefined],
    ['Nurse Extern', 'Requirements:\n• Will seek an RN license', undefined],
  ])('of %s with %j is %s', (title, description, role) => {
    expect(read(description, title).profession?.value).toBe(role);
  });
});

describe('the level', () => {
  it.each([
    ['Assistant Nurse Manager', 'leadership'],
    ['RN House Supervisor', 'leadership'],
    ['Clinical Educator', 'education'],
    ['Nurse Residency, ICU', 'new_grad'],
    ['RN Case Manager', undefined],
    ['Charge Nurse', undefined],
    ['RN, New Grads Welcome', undefined],
    ['Resident Care LPN', undefined],
  ])('of %s is %s', (title, level) => {
    expect(read('', title).level?.value).toBe(level);
  });
});

describe('the terms', () => {
  it.each([
    ['A 13-week contract, 3x12', { weeks: 13, hoursPerWeek: 36 }],
    ['Duration: 8 weeks\nJob type: Travel', { weeks: 8, jobType: 'travel' }],
    ['Hours per pay period: 72', { hoursPerWeek: 36 }],
    ['Weekly hours:\n37.5', { hoursPerWeek: 37.5 }],
    ['You work four 10-hour shifts.', { hoursPerWeek: 40 }],
    ['Job type: Full-time or PRN', { jobType: 'staff' }],
    ['Expect 24-32 hours a week, after 12 weeks of orientation.', {}],
    ['Benefits start at 30 hours per week.', {}],
  ])('of %j are %j', (description, terms) => {
    const { weeks, hoursPerWeek, jobType } = read(description);
    expect({
      weeks: weeks?.value,
      hoursPerWeek: hoursPerWeek?.value,
      jobType: jobType?.value,
    }).toEqual(terms);
  });
});

it('quotes only words that are there, and gives each certification one need', () => {
  const piece = fc.constantFrom(
    ...`Shift:,Requirements:,Preferred:,Unit:,BLS,ACLS,or,required,preferred,within 30 days,nights,7p-7a,2 years
      ,experience,ICU,hospice,RN,license,13 week contract,36 hours per week,manager,.,;,(,\n,\n\n,\n•,😀`.split(
      ',',
    ),
    'and so on '.repeat(25),
  );
  const text = fc
    .array(fc.oneof(piece, piece, fc.string({ unit: 'grapheme' })), { size: 'medium' })
    .map((pieces) => pieces.join(' '));
  fc.assert(
    fc.property(fc.record({ title: text, facility: text, description: text }), (posting) => {
      const reading = readPosting(posting);
      for (const fact of Object.values(reading).flat().filter(Boolean)) {
        expect(posting[fact.source]).toContain(fact.words);
        expect(fact.words).toMatch(/^\P{Surrogate}{1,200}$/u);
      }
      const names = [...reading.required, ...reading.later, ...reading.preferred].map(
        ({ value }) => value,
      );
      expect(new Set(names).size).toBe(names.length);
    }),
    { numRuns: 300 },
  );
});
