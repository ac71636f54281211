import { citiesApi } from '@hjs/domain/api/cities';
import { profileApi } from '@hjs/domain/api/profile';
import { fireEvent, screen } from '@testing-library/react-native';

import { candidate } from '@/testing/accounts';
import { fakeApi } from '@/testing/fake-api';
import { renderApp, serveAccount, tap } from '@/testing/render';

const newcomer = { ...candidate, profile: null };

async function chooseRole(name) {
  await tap('button', /^Role/);
  await tap('radio', name);
}

async function toggleStates(...names) {
  await tap('button', /^License states/);
  for (const name of names) await tap('checkbox', name);
  await tap('button', 'Done');
}

async function reachLastStep() {
  fireEvent.changeText(screen.getByLabelText('Your name'), ' Sam Nurse ');
  await chooseRole('Registered nurse');
  await tap('button', 'Continue');
  await toggleStates('California');
  await tap('button', 'Continue');
  await tap('checkbox', 'ICU');
  await tap('button', 'Continue');
  await tap('checkbox', 'Nights');
}

const saved = () => fakeApi.callsTo(profileApi.save).map(({ body }) => body);

beforeEach(() => {
  fakeApi.on(profileApi.save, ({ body }) => {
    const profile = { ...candidate.profile, ...body };
    serveAccount({ ...candidate, profile });
    return profile;
  });
});

describe('onboarding', () => {
  test('saves the four steps, then opens the link that was waiting', async () => {
    fakeApi.on(citiesApi.search, {
      items: [{ name: 'Fresno', state: 'CA', lat: 36.7, lng: -119.8 }],
    });
    await renderApp({ me: newcomer, path: '/preferences' });
    await reachLastStep();
    await tap('button', /^Home city/);
    fireEvent.changeText(screen.getByLabelText('City or ZIP'), 'fres');
    await tap('button', 'Fresno, CA');
    await tap('button', 'Finish');

    expect(await screen.findByRole('heading', { name: 'Preferences' })).toBeOnTheScreen();
    expect(saved()).toEqual([
      {
        displayName: 'Sam Nurse',
        profession: 'rn',
        licenseStates: ['CA'],
        multistateFrom: null,
        specialties: ['icu'],
        shifts: ['night'],
        travelPref: 'local_only',
        maxCommuteMiles: 30,
        homeCity: 'Fresno, CA',
        homeLat: 36.7,
        homeLng: -119.8,
      },
    ]);
  });

  test('stays on an unfinished step, and drops each error once it is mended', async () => {
    await renderApp({ me: newcomer });
    await tap('button', 'Continue');
    expect(screen.getByText('Enter your name.')).toBeOnTheScreen();
    expect(screen.getByText('Choose your role.')).toBeOnTheScreen();

    await chooseRole('Medical assistant');
    expect(screen.queryByText('Choose your role.')).toBeNull();
    fireEvent.changeText(screen.getByLabelText('Your name'), 'Sam');
    await tap('button', 'Continue');
    expect(screen.getByText('States where you can work')).toBeOnTheScreen();

    await tap('button', 'Back');
    expect(screen.getByLabelText('Your name')).toHaveDisplayValue('Sam');
  });

  test('keeps every answer when the save fails', async () => {
    await renderApp({ me: newcomer });
    await reachLastStep();
    fakeApi.network = 'offline';
    await tap('button', 'Finish');
    expect(await screen.findByText(/Can't reach the server/)).toBeOnTheScreen();

    fakeApi.network = 'up';
    await tap('button', 'Finish');
    expect(await screen.findByRole('tab', { name: 'Feed' })).toBeOnTheScreen();
    expect(saved()).toMatchObject([{ displayName: 'Sam Nurse', shifts: ['night'] }]);
  });
});

describe('Preferences', () => {
  const saved = () => fakeApi.callsTo(profileApi.update).map(({ body }) => body);
  async function open(profile = {}) {
    fakeApi.on(profileApi.update, ({ body }) => ({ ...candidate.profile, ...profile, ...body }));
    await renderApp({
      me: { ...candidate, profile: { ...candidate.profile, ...profile } },
      path: '/preferences',
    });
    await screen.findByRole('button', { name: 'Save' });
  }
  const multistate = () => screen.queryByRole('switch', { name: /Multistate license/ });

  test('offers the multistate switch, off, only with a compact state', async () => {
    await open();
    expect(multistate()).toBeNull();
    await toggleStates('Texas', 'Ohio');
    expect(multistate()).not.toBeChecked();
    await tap('switch', /Multistate license/);
    await tap('radio', 'Ohio');
    await tap('button', 'Save');

    expect(saved()).toMatchObject([{ licenseStates: ['CA', 'TX', 'OH'], multistateFrom: 'OH' }]);
    expect(saved()[0]).not.toHaveProperty('resumeFileId');
    expect(await screen.findByRole('tab', { name: 'Feed' })).toBeOnTheScreen();
  });

  test('drops the multistate license with its state', async () => {
    await open({ licenseStates: ['CA', 'TX'], multistateFrom: 'TX' });
    await toggleStates('Texas');
    await tap('button', 'Save');
    expect(saved()).toMatchObject([{ licenseStates: ['CA'], multistateFrom: null }]);
  });

  test('drops the specialties and the multistate license that a new role lacks', async () => {
    await open({ licenseStates: ['TX'], multistateFrom: 'TX', specialties: ['pacu', 'emergency'] });
    await chooseRole('Nurse practitioner');
    await tap('button', 'Save');
    expect(saved()).toMatchObject([{ specialties: ['emergency'], multistateFrom: null }]);
  });

  test.each(['', '0', '2.5', '501', 'far'])('refuses a commute of "%s"', async (miles) => {
    await open();
    fireEvent.changeText(screen.getByLabelText('Longest commute, in miles'), miles);
    await tap('button', 'Save');
    expect(screen.getByText('Enter whole miles, from 1 to 500.')).toBeOnTheScreen();
    expect(screen.getByLabelText('Longest commute, in miles')).toHaveDisplayValue(miles);
    expect(saved()).toEqual([]);
  });

  test('asks before a change is lost', async () => {
    await open();
    await tap('checkbox', 'Days');
    await tap('button', 'Back');
    await tap('button', 'Keep editing');
    expect(screen.getByRole('checkbox', { name: 'Days' })).toBeChecked();

    await tap('button', 'Back');
    await tap('button', 'Discard');
    expect(await screen.findByRole('tab', { name: 'Feed' })).toBeOnTheScreen();
    expect(saved()).toEqual([]);
  });
});
