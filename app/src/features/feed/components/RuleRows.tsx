import { jobTypeLabel, type JobType, type Level, type PayUnit } from '@hjs/domain/catalog/work';
import { formatRate } from '@hjs/domain/format/job';
import { formatNumber } from '@hjs/domain/format/words';
import { employerKey, hiding } from '@hjs/domain/rules/brief-rules';
import type { RuleCounts } from '@hjs/domain/schemas/brief-rules';
import { useState } from 'react';

import { useBriefRules, useProfile } from '@/api/profile';
import { toast } from '@/components/feedback/toast';
import { Row } from '@/components/ui/Row';
import { ToggleRow } from '@/components/ui/ToggleRow';

import { MinimumPaySheet } from './MinimumPaySheet';

// Each row saves at once, so that the counts of the others stay true.

/** Without counts, as when offline, a row leaves its own out. */
interface Counted {
  counts: RuleCounts | undefined;
}

export function withCount(words: string | null, count: number | undefined) {
  if (count === undefined) return words ?? undefined;
  const hidden = count === 0 ? 'none' : formatNumber(count);
  return words === null ? `Hides ${hidden}` : `${words} · hides ${hidden}`;
}

export function PayRule({ unit, title, counts }: Counted & { unit: PayUnit; title: string }) {
  const amount = useProfile().briefRules.minPay?.[unit] ?? null;
  const [editing, setEditing] = useState(false);
  const subtitle =
    amount === null
      ? `Set a minimum per ${unit}`
      : withCount(`At least ${formatRate(amount, unit)}`, counts?.minPay[unit]);
  return (
    <>
      <Row icon="cash" title={title} subtitle={subtitle} onPress={() => setEditing(true)} />
      {editing && <MinimumPaySheet unit={unit} amount={amount} onClose={() => setEditing(false)} />}
    </>
  );
}

export function CommuteRule({ title, counts }: Counted & { title: string }) {
  const { homeLat, maxCommuteMiles, travelPref } = useProfile();
  const { rules, change } = useBriefRules(toast.error);
  const travel = travelPref === 'local_only' ? '' : ', or travel jobs';
  const words = `Only within my ${maxCommuteMiles} miles${travel}`;
  return (
    <ToggleRow
      icon="navigate"
      title={title}
      subtitle={homeLat === null ? 'Needs a home city' : withCount(words, counts?.withinCommute)}
      disabled={homeLat === null && !rules.withinCommute}
      value={rules.withinCommute === true}
      onChange={(withinCommute) => change({ withinCommute })}
    />
  );
}

export function JobTypeRule({ jobType, counts }: Counted & { jobType: JobType }) {
  const { rules, change } = useBriefRules(toast.error);
  return (
    <ToggleRow
      icon="briefcase"
      title={`${jobTypeLabel(jobType)} jobs`}
      subtitle={withCount(null, counts?.jobTypes[jobType])}
      value={rules.hiddenJobTypes?.includes(jobType) ?? false}
      onChange={(on) => change({ hiddenJobTypes: hiding(jobType, on) })}
    />
  );
}

const LEVEL_WORDS: Record<Level, [title: string, about: string]> = {
  leadership: ['Leadership roles', 'Managers and supervisors'],
  education: ['Education roles', 'Educators and instructors'],
  new_grad: ['New graduate roles', 'Residencies and first jobs'],
  staff: ['Staff roles', 'All other jobs'],
};

export function LevelRule({ level, counts }: Counted & { level: Level }) {
  const { rules, change } = useBriefRules(toast.error);
  const [title, about] = LEVEL_WORDS[level];
  return (
    <ToggleRow
      icon="people"
      title={title}
      subtitle={withCount(about, counts?.levels[level])}
      value={rules.hiddenLevels?.includes(level) ?? false}
      onChange={(on) => change({ hiddenLevels: hiding(level, on) })}
    />
  );
}

/** An employer's name and count, and its rule. `employer` is what `hiddenEmployers` holds. */
export function useEmployerRule(employer: string, counts: RuleCounts | undefined) {
  const { rules, change } = useBriefRules(toast.error);
  const isSame = (other: string) => employerKey(other) === employerKey(employer);
  return {
    counted: counts?.employers.find((one) => isSame(one.employer)),
    isHidden: rules.hiddenEmployers?.some(isSame) ?? false,
    setHidden: (on: boolean) => change({ hiddenEmployers: hiding(employer, on) }),
  };
}
