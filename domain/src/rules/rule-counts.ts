import { JOB_TYPES, LEVELS, PAY_UNITS } from '../catalog/work';
import type { BriefRuleChanges, RuleCounts } from '../schemas/brief-rules';
import { employerKey, hiding, ruleFilter, withRuleChanges } from './brief-rules';
import type { Preferences } from './match';
import type { Listing } from './matches';

/**
 * How many matches each rule takes away, or would. `jobs` are those that would match with no rule
 * at all, each look-alike among them.
 */
export function countByRule(
  preferences: Preferences,
  jobs: readonly Listing[],
  employers: readonly { employer: string; name: string }[],
): RuleCounts {
  const rules = preferences.briefRules;
  function matchCount(changes: BriefRuleChanges, among = jobs) {
    const passes = ruleFilter({ ...preferences, briefRules: withRuleChanges(rules, changes) });
    return new Set(among.filter(passes).map(({ lookAlikeId }) => lookAlikeId)).size;
  }
  const present = matchCount({});
  const difference = (changes: BriefRuleChanges) => Math.abs(matchCount(changes) - present);
  const countEach = <Id extends string>(ids: readonly Id[], change: (id: Id) => BriefRuleChanges) =>
    Object.fromEntries(ids.map((id) => [id, difference(change(id))])) as Record<Id, number>;
  const flipped = <Id>(hidden: Id[] = [], id: Id) => hiding(id, !hidden.includes(id));

  const jobsOf = new Map(employers.map(({ employer }) => [employerKey(employer), [] as Listing[]]));
  for (const job of jobs) jobsOf.get(job.employerKey)?.push(job);

  return {
    minPay: countEach(
      PAY_UNITS.filter((unit) => rules.minPay?.[unit]),
      (unit) => ({ minPay: { [unit]: null } }),
    ),
    withinCommute: difference({ withinCommute: !rules.withinCommute }),
    jobTypes: countEach(JOB_TYPES, (id) => ({ hiddenJobTypes: flipped(rules.hiddenJobTypes, id) })),
    levels: countEach(LEVELS, (id) => ({ hiddenLevels: flipped(rules.hiddenLevels, id) })),
    employers: employers.map((one) => ({
      ...one,
      count: matchCount({ hiddenEmployers: null }, jobsOf.get(employerKey(one.employer))),
    })),
  };
}
