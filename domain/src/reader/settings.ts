import type { Specialty } from '../catalog/specialties';
import { phrases } from './phrases';

/** Words in an employer's name that settle the setting of its jobs. The first that fits counts. */
export const FACILITY_SETTINGS: [Specialty, RegExp][] = [
  ['dialysis', phrases`dialysis, kidney, renal, davita, fresenius`],
  ['corrections', phrases`correction\w*, wellpath, yes ?care, jail, prison, detention, sheriff\w*`],
  ['school', phrases`school(?! of), schools, boces, isd, academy, board of education`],
  ['ltac', phrases`ltach?, specialty hospital, kindred hospital`],
  ['rehab', phrases`rehab\w* (?:hospital|institute)`],
  [
    'long_term_care',
    phrases`nursing (?:home|center|facility), (?:nursing|health\w*|care) (?:and|&) rehab\w*,
      rehab\w* (?:and|&) (?:nursing|health\w*|care), skilled nursing, post[- ]acute, convalescent, manor,
      (?:senior|assisted|retirement) (?:living|communit\w+), memory care, veterans.? home, living center,
      (?<!(?:urgent|primary|cancer|wound|eye|day|health) )care centers?`,
  ],
  [
    'home_health',
    phrases`home ?health\w*(?!.*hospice), home ?care, at home, visiting nurses?, vna, private duty,
    nursing agency, aveanna, brightstar, interim healthcare, lhc group, maxim healthcare`,
  ],
  ['hospice', phrases`(?<!home.*)hospice`],
  ['psychiatric', phrases`behavioral, psychiatric, mental health, recovery, treatment centers?`],
  ['oncology', phrases`cancer, oncology`],
  ['endoscopy', phrases`endoscopy`],
  ['pediatrics', phrases`children.?s (?:hospital|health\w*|medical), pediatrics?`],
  [
    'clinic',
    phrases`urgent care, community health centers?, family (?:medicine|practice), dermatology`,
  ],
];

/** What a nursing title most likely means, when neither it nor the rest of the posting says. */
export const SUGGESTED_BY_TITLE: [Specialty, RegExp][] = [
  [
    'clinic',
    phrases`infusion (?:center|suite)s?, internal medicine, dermatology, allergy, office, medical assistant`,
  ],
  ['long_term_care', phrases`mds, wellness (?:director|nurse), resident care`],
  ['case_management', phrases`care coordinat\w+, utilization, discharge plann\w+`],
  ['pacu', phrases`(?:same[- ])?day surg\w+, pre[- ]?surg\w+`],
  [
    'med_surg',
    phrases`(?:medical|medicine|surgical|surgery|neuro\w*|spine|trauma|transplant|stroke|observation|renal)(?: care)? (?:unit|floor|inpatient),
      inpatient (?:medical|medicine|surg\w+), general medic\w+, post[- ]surgical, acute care, ortho\w*`,
  ],
  [
    'operating_room',
    phrases`(?<!(?:general|transplant|plastic|vascular|cardiac|thoracic) )surgery, surgical services, first assist\w*, rnfa`,
  ],
  ['labor_delivery', phrases`antepartum`],
];

/** An employer can be one of these as a whole, so even what it says of itself tells the job's setting. */
export const WHOLE_EMPLOYERS: readonly Specialty[] = [
  'long_term_care',
  'home_health',
  'hospice',
  'corrections',
  'dialysis',
  'school',
  'psychiatric',
  'rehab',
  'ltac',
];

/** How running text speaks of a setting. Stricter than the aliases, which are made for titles. */
export const DESCRIBED_SETTINGS: [Specialty, RegExp][] = [
  ['nicu', phrases`nicu, neonatal intensive`],
  ['picu', phrases`picu, pediatric intensive`],
  ['cvicu', phrases`cvicu, cticu, (?:cardiac|cardiovascular) (?:icu|intensive)`],
  ['icu', phrases`[ms]?icu, intensive care, critically ill`],
  ['step_down', phrases`step[- ]?down, progressive care, pcu, intermediate care unit`],
  ['telemetry', phrases`telemetry`],
  ['med_surg', phrases`med(?:ical)?[-/ ]{0,3}surg(?:ical)?`],
  ['emergency', phrases`emergency (?:department|room|nursing)`],
  [
    'operating_room',
    phrases`operating rooms?, circulat(?:or|ing|es), intra-?operative\w*, perioperative`,
  ],
  ['pacu', phrases`pacu, post[- ]?anesthesia`],
  ['labor_delivery', phrases`labor (?:and|&) delivery, intrapartum, l&d`],
  ['postpartum', phrases`post-?partum, mother[-/ ]baby`],
  ['oncology', phrases`oncology, chemotherapy`],
  ['cath_lab', phrases`cath lab, catheterization lab\w*, interventional radiology`],
  [
    'psychiatric',
    phrases`psychiatric, behavioral health, mental health (?:nurs|treat|facil|unit|care)\w*, substance use, detox\w*, addiction, milieu`,
  ],
  ['dialysis', phrases`(?:hemo)?dialysis`],
  ['endoscopy', phrases`endoscop\w+`],
  [
    'long_term_care',
    phrases`long[- ]term care(?! insurance), skilled nursing (?:facilit\w+|center|and rehab\w*), nursing home, assisted living,
      senior living, memory care, snf, ltc, (?<!(?:and|area|county|local|the) )resident(?:s|.s)?(?! (?:of|in|and visitors|physician))`,
  ],
  [
    'home_health',
    phrases`home ?health, home ?care, private duty, in-home, (?:patient|client)(?:.s|s.?)? homes?, home visits?, oasis`,
  ],
  ['hospice', phrases`hospice`],
  ['rehab', phrases`(?:inpatient|acute) rehab\w*, rehabilitation (?:hospital|nurs\w+)`],
  ['ltac', phrases`ltach?, long[- ]term acute, critical illness recovery`],
  ['case_management', phrases`case management, care management, utilization (?:review|management)`],
  [
    'clinic',
    phrases`(?<!(?:mayo|cleveland) )clinic, (?:physician|medical|doctor)(?:.s)? (?:office|practice), ambulatory (?:care|setting), rooming, rooms? patients, exam rooms?`,
  ],
  ['corrections', phrases`correction(?:al|s), inmates?, jail, prisons?, incarcerated, detainees?`],
  ['school', phrases`school (?:nurs\w+|district|health|year|setting)`],
];
