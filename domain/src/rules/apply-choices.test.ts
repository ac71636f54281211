import fc from 'fast-check';
import { expect, test } from 'vitest';
import { FIRST_PREFERENCES, rememberChoices, startsOn } from './apply-choices';
import { addDays } from './calendar';

const TODAY = '2027-01-06';
const held = (id: string, daysLeft: number, name = 'BLS') => ({
  id,
  name,
  issuer: '',
  expiresOn: addDays(TODAY, daysLeft),
});
const after = (sharedCredentialIds: string[], wallet: ReturnType<typeof held>[]) =>
  rememberChoices(FIRST_PREFERENCES, { sharedCredentialIds }, wallet, TODAY);

test('at first, valid and expiring credentials start on', () => {
  const wallet = [held('a', 400), held('b', 0), held('c', -1), held('d', 400, 'DEA registration')];
  const starts = wallet.map((one) => startsOn(one, FIRST_PREFERENCES, TODAY));
  expect(starts).toEqual([true, true, false, false]);
});

test('one added later, or renewed since it started off as expired, starts on', () => {
  const last = after([], [held('lapsed', -5)]);
  expect(startsOn(held('new', 90), last, TODAY)).toBe(true);
  expect(startsOn(held('lapsed', 700), last, TODAY)).toBe(true);
});

test('one that was turned off stays off through expiry and renewal', () => {
  const declined = after([], [held('a', 5)]);
  const later = rememberChoices(declined, { sharedCredentialIds: [] }, [held('a', -5)], TODAY);
  expect(startsOn(held('a', 700), later, TODAY)).toBe(false);
});

test('next time starts as last time, except what has expired and DEA registrations', () => {
  const entry = fc.record({
    daysLeft: fc.integer({ min: 0, max: 90 }),
    dea: fc.boolean(),
    on: fc.boolean(),
  });
  fc.assert(
    fc.property(fc.array(entry), fc.nat(90), (entries, daysLater) => {
      const wallet = entries.map((one, at) => held(`${at}`, one.daysLeft, one.dea ? 'DEA' : 'BLS'));
      const last = after(
        entries.flatMap(({ on }, at) => (on ? `${at}` : [])),
        wallet,
      );
      expect(wallet.map((one) => startsOn(one, last, addDays(TODAY, daysLater)))).toEqual(
        entries.map(({ on, dea, daysLeft }) => on && !dea && daysLeft >= daysLater),
      );
    }),
  );
});
