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
  ['retail', phrases`walgreens, cvs pharmacy, rite aid, walmart, kroger, costco`],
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
    phrases`(?<!mobile )infusion, internal medicine, dermatology, allergy, office, medical assistant`,
  ],
  ['home_health', phrases`mobile infusion`],
  ['long_term_care', phrases`mds, wellness (?:director|nurse), resident care`],
  ['case_management', phrases`care coordinat\w+, utilization, discharge plann\w+`],
  ['pacu', phrases`(?:same[- ])?day surg\w+, pre[- ]?surg\w+`],
  [
    'med_surg',
    phrases`(?:medical|medicine|surgical|surgery|neuro\w*|spine|trauma|transplant|stroke|observation|renal)(?: care)? (?:unit|floor|inpatient),
      inpatient (?:medical|medicine|surg\w+), general medic\w+, gen ?surg\w*, trauma[ /]+(?:surg|neuro)\w*, neuro[ /]+trauma, post[- ]surgical, acute care, ortho\w*`,
  ],
  [
    'operating_room',
    phrases`(?<!(?:general|transplant|plastic|vascular|cardiac|thoracic) |/)surgery, surgical services, first assist\w*, rnfa`,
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
export const DESCRIBED_SETTINGS: Partial<Record<Specialty, string>> = {
  nicu: 'nicu, neonatal intensive',
  picu: 'picu, pediatric intensive',
  cvicu: 'cvicu, cticu, cardi(?:ac|ovascular) (?:icu|intensive)',
  icu: 'icu, micu, sicu, intensive(?<!(?:tal|ric|iac|lar) intensive) care, critically ill',
  step_down: 'step[- ]?down, progressive care, pcu, intermediate care unit',
  telemetry: 'telemetry',
  med_surg: 'med(?:ical)?[-/ ]{0,3}surg(?:ical)?',
  emergency: 'emergency (?:department|room|nursing)',
  operating_room: 'operating rooms?, circulat(?:or|ing|es), intra-?operative(?:ly)?, perioperative',
  pacu: 'pacu, post[- ]?anesthesia',
  labor_delivery: 'labor (?:and|&) delivery, intrapartum, l&d',
  postpartum: 'post-?partum, mother[-/ ]baby',
  oncology: 'oncology, chemotherapy',
  cath_lab: 'cath lab, catheterization lab(?:oratory)?, interventional radiology',
  psychiatric: `psychiatric, behavioral health, mental health (?:nursing|treatment|facility|unit|care),
    substance (?:use|abuse), detox(?:ification)?, addictions?, milieu`,
  dialysis: 'dialysis, hemodialysis',
  endoscopy: 'endoscop(?:y|ic)',
  long_term_care: `long[- ]term care(?! insurance), skilled nursing (?:facility|facilities|center|and rehab[a-z]*),
    nursing home, assisted living, senior living, memory care, snf, ltc,
    resident(?<!(?:area|county|local|nurse|rn) resident)s?(?! (?:of|in|physician))`,
  home_health: `home ?health(?:care)?, home ?care(?! advice| instructions), private duty, in-home, home visits?, oasis,
    patient(?:.s|s.?)? homes?, client(?:.s|s.?)? homes?`,
  hospice: 'hospice',
  rehab: 'inpatient rehab[a-z]*, acute rehab[a-z]*, rehabilitation (?:hospital|nursing|nurse)',
  ltac: 'ltach?, long[- ]term acute, critical illness recovery',
  case_management: 'case management, care management, utilization (?:review|management)',
  clinic: `clinic(?<!(?:mayo|cleveland) clinic), physician(?:.s)? (?:office|practice), medical (?:office|practice),
    ambulatory (?:care|setting), rooming, rooms? patients, exam rooms?`,
  corrections: 'correction(?:al|s), inmates?, jail, prisons?, incarcerated, detainees?',
  school: 'school (?:nurse|nursing|district|health|year|setting)',
};
