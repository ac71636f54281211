import { expect, test } from 'vitest';
import { formatPay } from './job';

test.each([
  [78, 96.5, 'hour', '$78–$96.50/hr'],
  [2850, 2850, 'week', '$2,850/wk'],
  [90000, null, 'year', 'From $90,000/yr'],
  [null, 55, 'hour', 'Up to $55/hr'],
  [null, null, null, 'Pay not stated'],
])('pay of %s to %s per %s reads %s', (payMin, payMax, payUnit, shown) => {
  expect(formatPay({ payMin, payMax, payUnit })).toBe(shown);
});
