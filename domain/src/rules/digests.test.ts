import fc from 'fast-check';
import { expect, it } from 'vitest';
import { DAY_MS, HOUR_MS } from './calendar';
import { digestDate, nextDigestAt } from './digests';

it('is always the next 06:00, or the next Monday at 06:00, on the local clock', () => {
  const moment = fc.date({ min: new Date('2026'), max: new Date('2030'), noInvalidDate: true });
  const zone = fc.constantFrom('America/Los_Angeles', 'Pacific/Guam', 'America/Adak', 'UTC');
  fc.assert(
    fc.property(moment, zone, fc.constantFrom('daily', 'weekly'), (now, timeZone, frequency) => {
      const next = nextDigestAt(digestDate(now, timeZone), frequency, timeZone);
      const shown = next.toLocaleString('en-GB', { timeZone, weekday: 'short', hour: '2-digit' });
      expect(shown).toMatch(frequency === 'daily' ? /06$/ : /^Mon,? 06$/);
      expect(next - now).toBeGreaterThan(0);
      expect(next - now).toBeLessThanOrEqual((frequency === 'daily' ? 1 : 7) * DAY_MS + HOUR_MS);
    }),
  );
});
