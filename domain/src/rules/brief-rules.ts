import { PAY_UNITS } from '../catalog/work';
import type { BriefRuleChanges, BriefRules } from '../schemas/brief-rules';
import type { Job } from '../schemas/job';
import { isWithinCommute, type MatchableJob, type Preferences } from './match';
import { meetsMinimumPay, type Pay } from './pay';

/** What goes in `hiddenEmployers` for a job: its facility, or else its recruiter. */
export const employerOf = ({ facility, recruiterId }: Pick<Job, 'facility' | 'recruiterId'>) =>
  facility ?? recruiterId;

/** Employers are the same whatever their case, spacing and punctuation. */
export const employerKey = (employer: string) =>
  employer.toLowerCase().replace(/[^0-9a-z\u00c0-\u1fff\u2070-\uffff]+/g, '');

export type RuledJob = MatchableJob & Pay & Pick<Job, 'level'> & { employerKey: string };

/** The commute rule leaves travel jobs alone, and waits until there is a home to measure from. */
export const mustBeNear = ({ briefRules, homeLat }: Preferences, job: Pick<Job, 'jobType'>) =>
  briefRules.withinCommute === true && homeLat !== null && job.jobType !== 'travel';

/** Gives the test of whether the user's brief rules let a job through. */
export function ruleFilter(preferences: Preferences) {
  const { minPay, hiddenJobTypes, hiddenLevels, hiddenEmployers } = preferences.briefRules;
  const employers = hiddenEmployers && new Set(hiddenEmployers.map(employerKey));
  return (job: RuledJob) =>
    !hiddenJobTypes?.includes(job.jobType) &&
    !hiddenLevels?.includes(job.level) &&
    !employers?.has(job.employerKey) &&
    (!minPay || meetsMinimumPay(job, minPay)) &&
    (!mustBeNear(preferences, job) || isWithinCommute(preferences, job));
}

export const countRules = (rules: BriefRules) =>
  Object.keys(rules.minPay ?? {}).length +
  (rules.withinCommute ? 1 : 0) +
  (rules.hiddenJobTypes?.length ?? 0) +
  (rules.hiddenLevels?.length ?? 0) +
  (rules.hiddenEmployers?.length ?? 0);

const withoutNulls = (values: object) =>
  Object.fromEntries(Object.entries(values).filter(([, value]) => value != null));

type ListChange<Item> = Item[] | { add?: Item[]; remove?: Item[] } | null;

function changedList(
  list: string[] | undefined,
  change: ListChange<string> | undefined,
  keyOf = (item: string) => item,
) {
  if (change === undefined) return list;
  if (change === null || Array.isArray(change)) return change;
  const { add = [], remove = [] } = change;
  const named = new Set([...add, ...remove].map(keyOf));
  return [...(list ?? []).filter((item) => !named.has(keyOf(item))), ...add];
}

export function withRuleChanges(rules: BriefRules, changes?: BriefRuleChanges | null): BriefRules {
  if (changes === null) return {};
  const { minPay } = { ...rules, ...changes };
  return withoutNulls({
    ...rules,
    ...changes,
    minPay: minPay && withoutNulls({ ...rules.minPay, ...minPay }),
    hiddenJobTypes: changedList(rules.hiddenJobTypes, changes?.hiddenJobTypes),
    hiddenLevels: changedList(rules.hiddenLevels, changes?.hiddenLevels),
    hiddenEmployers: changedList(rules.hiddenEmployers, changes?.hiddenEmployers, employerKey),
  });
}

/** The change to a list that hides one thing, or shows it again. */
export const hiding = <Item>(item: Item, isHidden: boolean) =>
  isHidden ? { add: [item] } : { remove: [item] };

const backTo = <Item>(before: Item[] = [], now: Item[] = []) => ({
  add: before.filter((item) => !now.includes(item)),
  remove: now.filter((item) => !before.includes(item)),
});

/** The changes that lead from the rules as they are `now` back to those `before`. */
export const restoring = (before: BriefRules, now: BriefRules): BriefRuleChanges => ({
  minPay: Object.fromEntries(PAY_UNITS.map((unit) => [unit, before.minPay?.[unit] ?? null])),
  withinCommute: before.withinCommute ?? null,
  hiddenJobTypes: backTo(before.hiddenJobTypes, now.hiddenJobTypes),
  hiddenLevels: backTo(before.hiddenLevels, now.hiddenLevels),
  hiddenEmployers: backTo(before.hiddenEmployers, now.hiddenEmployers),
});
