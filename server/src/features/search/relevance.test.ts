import { addDays } from '@hjs/domain/rules/calendar';
import { afterAll, beforeAll, expect, it } from 'vitest';
import { csvText } from '../../testing/csv';
import { createImporter } from '../../testing/job-import';
import { startTestServer } from '../../testing/test-server';

// Each is older than the next, so date alone would list them from the last to the first.
const JOBS = {
  ladder: ['RN, Clinical Ladder Lead'],
  ladderClinic: ['RN One', { company: 'Clinical Ladder Partners' }],
  ladderPhrase: ['RN Two', { description: 'We have a clinical ladder.' }],
  ladderWords: ['RN Three', { description: 'Clinical work. No ladder needed.' }],
  remote: ['Remote Triage RN'],
  fromHome: ['RN Four', { description: 'You will work from home on Fridays.' }],
  notRemote: ['RN Five', { description: 'This is not a remote position. Balance work and home.' }],
  homePa: ['RN Six', { location: 'Home, PA' }],
  eriePa: ['ICU RN Erie', { location: 'Erie, PA' }],
  indiana: ['CVICU RN', { location: 'Muncie, IN' }],
  hartford: ['RN Seven', { location: 'Hartford, CT' }],
  scanner: ['CT Technologist'],
  columbus: ['LPN Downtown', { location: 'Columbus, OH' }],
  dublin: ['LPN Suburb', { location: 'Dublin, OH' }],
  cleveland: ['LPN Lakeside', { location: 'Cleveland, OH' }],
  oakland: ['ICU RN Days', { description: 'No nights, weekends or call.' }],
  maine: ['ICU RN Nights', { location: 'Portland, ME' }],
  newYork: ['RN Eight', { location: 'New York, NY' }],
  baylor: ['RN Nine', { company: 'Baylor Example Health' }],
  baylorPlan: ['RN Baylor Plan'],
  weekend: ['Weekend ICU RN'],
  infusion: ['Infusion RN'],
  oncology: ['Oncology RN'],
  manager: ['Nurse Manager, Telemetry'],
  caseManager: ['RN Case Manager'],
  hospice: ['Hospice RN', { company: 'Example Hospital' }],
  pediatric: ['Pediatric RN', { company: 'BrightHealth', description: 'We teach an intern.' }],
  internal: ['Internal Medicine RN', { location: 'St. Louis, MO' }],
  marrow: ['Bone Marrow Transplant RN', { location: 'Mobile, AL' }],
  bmt: ['BMT Clinic RN', { description: 'Chart progress daily. This is a union job.' }],
  unitLead: ['Unit Coordinator RN', { location: 'Pittsburgh, PA' }],
  leadOfUnit: ['RN Coord, Burn Unit'],
  floor: ['RN Med Surg / Tele', { location: 'Boise, ID' }],
  medSurg: ['RN Med Surg', { location: 'Boise, ID' }],
  interventional: ['Interventional Radiology RN'],
  progressive: ['Progressive Care RN'],
};

let server, nurse, recruiter;
beforeAll(async () => {
  server = await startTestServer({ now: '2027-03-03T18:00:00Z' });
  const importer = await createImporter(server);
  const rows = Object.values(JOBS).map(([title, more], at) => ({
    ...{ title, company: 'Harbor General', location: 'Oakland, CA', description: '' },
    posted: addDays('2027-01-25', at),
    ...more,
  }));
  expect((await importer.load(csvText(rows))).skipped).toEqual([]);
  [nurse, recruiter] = [await server.candidate(), importer.recruiter];
});
afterAll(() => server.stop());

const search = async (keyword, user = nurse, path = '/jobs') =>
  (await user.get(path).query({ keyword }).expect(200)).body;
const namesOf = ({ items }) =>
  items.map(({ title }) => Object.keys(JOBS).find((name) => JOBS[name][0] === title));

it.each([
  ['clinical ladder', ['ladder', 'ladderClinic', 'ladderPhrase', 'ladderWords']],
  ['work from home', ['remote', 'fromHome']],
  ['remote', ['remote', 'fromHome']],
  ['icu PA', ['eriePa']],
  ['icu IN', ['indiana']],
  ['rn CT', ['hartford']],
  ['ct tech', ['scanner']],
  ['lpn 43215', ['columbus', 'dublin']],
  ['columbus lpn', ['columbus', 'dublin']],
  ['lpn in ohio', ['cleveland', 'dublin', 'columbus']],
  ['rn nyc', ['newYork']],
  ['icu near me', ['weekend', 'oakland']],
  ['icu no nights or weekends', ['oakland', 'eriePa', 'indiana']],
  ['Baylor', ['baylor', 'baylorPlan']],
  ['infusion', ['infusion']],
  ['manager', ['manager', 'caseManager']],
  ['bright health', ['pediatric']],
  ['bmt', ['bmt', 'marrow', 'oncology']],
  ['outpatient hem/onc bay area', ['bmt']],
  ['unit coordinator', ['unitLead', 'leadOfUnit']],
  ['med surg tele boise', ['floor', 'medSurg']],
  ['ms/tele boise', ['floor']],
  ['pittsburgh pa nurse', ['unitLead']],
  ['union', ['bmt']],
  ['radiology nurse', ['interventional']],
])('ranks the jobs for %s', async (keyword, expected) => {
  expect(namesOf(await search(keyword))).toEqual(expected);
});

it.each([
  ['pedia', 'pediatric', ['pediatric']],
  ['hospi', 'hospice', ['hospice']],
  ['case man', 'case manager', ['caseManager']],
  ['telemetery nruse', 'telemetry nurse', ['manager', 'floor']],
  ['rn hartfrod', 'rn hartford', ['hartford']],
  ['progress', 'progressive', ['progressive']],
  ['chart progress', null, ['bmt']],
  ['intern', null, ['pediatric']],
])('spells %s as %s', async (keyword, correctedTo, expected) => {
  const answer = await search(keyword);
  expect([answer.correctedTo, namesOf(answer)]).toEqual([correctedTo, expected]);
});

it('says how it read the words, and what is left without each part', async () => {
  expect((await search('Night shift ICU jobs at mercy in Erie, PA')).understood).toEqual([
    { label: 'Nights', without: 'ICU jobs at mercy in erie, PA' },
    { label: 'ICU', without: 'night mercy in erie, PA' },
    { label: '“mercy”', without: 'night shift ICU erie, PA' },
    { label: 'Near Erie, PA', without: 'night shift ICU jobs at mercy' },
  ]);
});

it('takes "PA" for the role of a physician assistant', async () => {
  const assistant = await server.candidate({
    profession: 'physician_assistant',
    specialties: ['general'],
  });
  expect((await search('icu PA', assistant)).understood).toMatchObject([{}, { label: 'PA' }]);
});

it.each([
  ['saint louis', ['internal']],
  ['hartf', ['hartford']],
  ['icu PA', ['eriePa']],
  ['fridays', ['fromHome']],
  ['icu no weekends oakland', ['oakland']],
  ['???', []],
])("finds %s in a recruiter's own list", async (keyword, expected) => {
  expect(namesOf(await search(keyword, recruiter, '/recruiter/jobs'))).toEqual(expected);
});
