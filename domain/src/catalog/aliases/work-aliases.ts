import type { JobType, Shift } from '../work';
import type { AliasTable } from './alias-table';

export const SHIFT_ALIASES: AliasTable<Shift> = {
  names: {
    day: 'day, days, dayshift, day rotation, daytime, daylight, morning, mornings, AM, first shift, 1st shift',
    night: `night, nights, nightshift, nighttime, noc, nocs, overnight, overnights, graveyard,
      weeknights, third shift, 3rd shift`,
    evening: `evening, evenings, eves, PM, swing, second shift, 2nd shift, mid shift, midshift,
      mids, mid day, afternoon, afternoons`,
    rotating: `rotating, rotate, rotation, rotational, d n, day night rotation`,
    weekend: 'weekend, weekends, wknd, wknds, baylor',
  },
  hints: { day: '1st, first', evening: '2nd, second, mid', night: '3rd, third' },
  falseFriends: `day surgery, same day, day care, adult day, day program, day treatment, day camp,
    day hospital, day center, per day, days per week, days a week, days week, day week, day one,
    day work week, day workweek, daily pay, day pay, swing bed, baylor scott, baylor university,
    baylor college, baylor st, other weekend, rotating weekend, rotating weekends,
    weekend rotation, rotating call, call rotation, rotating sat, rotating saturdays,
    night differential, weekend differential,
    night shift differential, night shift diff, overnight and weekend differential,
    days off, day off, days of, days per, day per, day a week, days on, day weekend, day week, evening differential`,
};

export const JOB_TYPE_ALIASES: AliasTable<JobType> = {
  names: {
    staff: 'staff, full time, fulltime, part time, parttime, permanent',
    travel: 'travel, traveler, traveling, travelling',
    per_diem: 'per diem, perdiem, prn, casual, pool',
    contract: `contract, contractor, locum, locums, temporary, temp, seasonal, local contract,
      local travel`,
  },
  hints: { staff: 'ft' },
  falseFriends: `float pool, resource pool, travel required, local travel required, travel clinic, travel medicine,
    travel health, travel pay, travel reimbursement`,
};
