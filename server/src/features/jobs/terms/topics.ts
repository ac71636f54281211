import { termFinder } from '@hjs/domain/catalog/find-terms';

/** Something that nurses search for, that no catalog has, and that goes by several names. */
interface Topic {
  label: string;
  /** What a search or a title calls it, as in the catalogs' alias tables. */
  names: string;
  /** What only a title calls it. */
  inTitles?: string;
  /** How a description offers it, in `proseOf`. Without one, the typed words are looked for. */
  mention?: RegExp;
}

// Model-compiled, and not reviewed by a clinician. A change needs a new SEARCH_TERMS_VERSION.
export const TOPICS: Record<string, Topic> = {
  new_grad: {
    label: 'New grad',
    names: `new grads, new graduate, new graduates, newgrad, nurse residency, rn residency,
      entry level, no experience`,
    inTitles:
      'graduate nurse, nurse graduate, grad rn, graduate rn, nurse resident, rn resident, gn',
    mention:
      / (new|recent) (\w+ )?grad (\w+ ){0,3}(welcome|encouraged|eligible|considered|accepted)| (welcome|accepting|consider|open) new grad /,
  },
  remote: {
    label: 'Remote',
    names: 'work from home, working from home, work at home, wfh, telecommute, telework',
    inTitles: 'virtual',
    mention:
      / (work(ing)? from home|work remotely (\. )?yes|(fully|100) remote(?! employee)|remote (position|role|opportunity)|location remote) /,
  },
  sign_on_bonus: {
    label: 'Sign-on bonus',
    names: 'sign on, sign on bonuses, signon bonus, signing bonus, hiring bonus',
    mention: / (sign|signon|signing|hiring) (bonus|bonuse|incentive) /,
  },
  tuition: {
    label: 'Tuition assistance',
    names: 'tuition reimbursement, education reimbursement',
    mention: / tuition (reimbursement|assistance) /,
  },
  loan_repayment: {
    label: 'Loan repayment',
    names: `loan forgiveness, student loan, student loans, student loan repayment,
      student loan forgiveness, pslf`,
    mention: / (loan (repayment|forgiveness|assistance|reimbursement|paydown)|pslf) /,
  },
  relocation: {
    label: 'Relocation',
    names: 'relocation assistance, relocation bonus, relocation package, relo',
    mention: / relocation (assistance|bonus|package|available|reimbursement|allowance|support) /,
  },
  childcare: {
    label: 'Child care',
    names: 'daycare',
    mention: / (childcare|child care|daycare) /,
  },
  part_time: {
    label: 'Part time',
    names: 'parttime',
    inTitles: 'pt days, pt nights, pt day, pt night, pt evenings',
    mention:
      / (type|status|schedule|shift|hour|available)( \w+){0,3} part time (?!employee|team|staff|colleague)| part time (position|role|opportunity) /,
  },
  full_time: {
    label: 'Full time',
    names: 'fulltime',
    inTitles: 'ft',
    mention:
      / (type|status|schedule|shift|hour|available|\.) full time (?!employee|team|staff|colleague)| full time (position|role|opportunity) /,
  },
  weekdays: {
    label: 'Monday to Friday',
    names: `monday friday, monday through friday, mon fri, m f, weekday, weekdays, business hours,
      office hours`,
    mention: / (monday|mon) (thru )?(friday|fri) /,
  },
  twelves: {
    label: '12-hour shifts',
    names: '12 hour, 12 hours, 12 hr, 12s, 3x12, 3x12s, 3 12s, three 12s',
    mention: / (12 hour (\w+ )?shift|12hr|3x12|12s) /,
  },
  tens: {
    label: '10-hour shifts',
    names: '10 hour, 10 hours, 10s, 4x10, 4x10s, 4 10s, four 10s',
    mention: / (10 hour (\w+ )?(shift|day)|10hr|4x10|4 10s) /,
  },
  training_provided: {
    label: 'Training provided',
    names: 'will train, paid training, training offered, training included, willing to train',
    mention: / (paid training|training (provided|offered|included)|willing train) /,
  },
  manager: {
    label: 'Manager',
    names: 'managers, mgr, management',
    inTitles: 'director',
  },
  leadership: {
    label: 'Leadership',
    names: 'leader',
    inTitles: 'supervisor, cno, chief nursing officer',
  },
  director_of_nursing: {
    label: 'Director of nursing',
    names: 'don, nursing director, director nursing, director of nurses',
    inTitles: 'adon',
  },
  educator: {
    label: 'Educator',
    names: 'educators, education, instructor, faculty, teaching, professional development',
  },
  wound_care: { label: 'Wound care', names: 'wound, wocn, woc, cwocn', inTitles: 'ostomy' },
  aesthetic: {
    label: 'Aesthetics',
    names: 'aesthetic, esthetic, esthetics, cosmetic, injector, med spa, medspa, botox',
  },
  telehealth: {
    label: 'Telehealth',
    names: 'telemedicine, tele health, virtual care, telephonic, telephone triage, phone triage',
  },
  infection: {
    label: 'Infection prevention',
    names: 'infection control, infection preventionist',
    inTitles: 'infection',
  },
  occupational_health: {
    label: 'Occupational health',
    names: 'occ health, employee health, occupational medicine',
    inTitles: 'caregiver health, associate health, workers comp, workers compensation',
  },
  private_duty: { label: 'Private duty', names: 'pdn', inTitles: 'private nurse, shift care' },
  forensic: { label: 'Forensic', names: 'sane, sexual assault' },
  lactation: { label: 'Lactation', names: 'ibclc, breastfeeding' },
  fertility: { label: 'Fertility', names: 'ivf, infertility, reproductive' },
  vascular_access: { label: 'Vascular access', names: 'picc, iv team' },
  iv_therapy: { label: 'IV therapy', names: 'iv hydration, iv infusion', inTitles: 'infusion' },
  flight: { label: 'Flight', names: 'air medical, air ambulance, medevac' },
  geriatrics: { label: 'Geriatrics', names: 'geriatric, elderly, gerontology' },
  pharmacy: { label: 'Pharmacy', names: 'pharm', inTitles: 'pharmacist' },
  cancer: { label: 'Cancer', names: 'cancer center', inTitles: 'oncology' },
  cardiac: {
    label: 'Cardiac',
    names: 'cardio, cardiovascular, heart',
    inTitles: 'cardiology, cvicu',
  },
  gastro: { label: 'Gastroenterology', names: 'gastro, gi, digestive', inTitles: 'endoscopy' },
  maternity: {
    label: 'Maternity',
    names: 'maternal, perinatal',
    inTitles: 'labor and delivery, l and d, postpartum, mother baby',
  },
  non_bedside: {
    label: 'Away from the bedside',
    names: 'non bedside, non clinical, no bedside, desk',
    inTitles: 'utilization, informatics, navigator, cdi, clinical documentation, mds, reviewer',
  },
};

const column = (of: (topic: Topic) => string) =>
  Object.fromEntries(Object.entries(TOPICS).map(([id, topic]) => [id, of(topic)]));

/** What only titles say is found as a hint. */
export const findTopics = termFinder(
  {
    names: column(({ names }) => names),
    hints: column(({ inTitles = '' }) => inTitles),
    falseFriends: `case manager, care manager, case mgr, case management, care management,
      utilization management, pain management, medication management, weight management,
      sacred heart, teaching hospital, continuing education`,
  },
  (id) => TOPICS[id]?.label ?? '',
);

const ENDS_IN_DENIAL = / (no|not|non)( \w+){0,2}$/;
const BEGINS_WITH_DENIAL = /^(\w+ )?(not|no \.|n \.|none) /;
const CONTEXT = 40;

function offers(prose: string, mention: RegExp) {
  const found = mention.exec(prose);
  if (!found) return false;
  const end = found.index + found[0].length;
  return (
    !ENDS_IN_DENIAL.test(prose.slice(Math.max(0, found.index - CONTEXT), found.index)) &&
    !BEGINS_WITH_DENIAL.test(prose.slice(end, end + CONTEXT))
  );
}

/** The topics that a description offers. "This is not a remote position" offers none. */
export const topicsOffered = (prose: string) =>
  Object.entries(TOPICS).flatMap(([id, { mention }]) =>
    mention && offers(prose, mention) ? [id] : [],
  );

const DENIED_LIST = / no((?: (?:night|evening|weekend|holiday|call|floating|overtime|travel))+) /g;

/** What a posting promises to be without: "no nights, weekends or call" gives all three. */
export const wordsDenied = (prose: string) =>
  [...prose.replaceAll(' no ', '  no ').matchAll(DENIED_LIST)].flatMap(([, list = '']) =>
    list.trim().split(' '),
  );
