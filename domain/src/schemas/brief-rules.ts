import { z } from 'zod';
import { JOB_TYPES, LEVELS, PAY_UNITS } from '../catalog/work';
import { LIMITS } from '../limits';
import { anyOf, payAmount, requiredText, withoutRepeats } from './fields';

const fields = {
  /** The least top pay, per unit. */
  minPay: z.partialRecord(z.enum(PAY_UNITS), payAmount),
  /** False once the user has declined it, so that it is not offered again. */
  withinCommute: z.boolean(),
  hiddenJobTypes: anyOf(JOB_TYPES),
  hiddenLevels: anyOf(LEVELS),
  /** Facilities by name, or a recruiter's id for their jobs that state none. */
  hiddenEmployers: z
    .array(requiredText(LIMITS.titleLength, 'Name the employer.'))
    .max(LIMITS.hiddenEmployers, `You can hide up to ${LIMITS.hiddenEmployers} employers.`)
    .overwrite(withoutRepeats),
};

/** The user's standing "Not for me". A rule that is left out is off. */
export const briefRules = z.object(fields).partial();
export type BriefRules = z.infer<typeof briefRules>;

/** A whole list, or entries to add and remove, which keeps those that another device added. */
const listChange = <List extends z.ZodArray>(list: List) =>
  z.union([list, z.strictObject({ add: list.optional(), remove: list.optional() })]).nullish();

/** A rule or a pay unit that is left out keeps its value, and null turns it off. */
export const briefRuleChanges = z.object({
  minPay: z.partialRecord(z.enum(PAY_UNITS), payAmount.nullable()).nullish(),
  withinCommute: fields.withinCommute.nullish(),
  hiddenJobTypes: listChange(fields.hiddenJobTypes),
  hiddenLevels: listChange(fields.hiddenLevels),
  hiddenEmployers: listChange(fields.hiddenEmployers),
});
export type BriefRuleChanges = z.infer<typeof briefRuleChanges>;

/** How many matches each rule takes away, or would if it were on, beside the other rules. */
export const ruleCounts = z.object({
  /** Only of the minimums that are set. */
  minPay: z.partialRecord(z.enum(PAY_UNITS), z.int()),
  withinCommute: z.int(),
  jobTypes: z.record(z.enum(JOB_TYPES), z.int()),
  levels: z.record(z.enum(LEVELS), z.int()),
  /** The hidden ones, and that of the job asked about. `employer` goes in `hiddenEmployers`. */
  employers: z.array(z.object({ employer: z.string(), name: z.string(), count: z.int() })),
});
export type RuleCounts = z.infer<typeof ruleCounts>;
