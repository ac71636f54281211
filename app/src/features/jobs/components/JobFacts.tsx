import { specialtyLabel } from '@hjs/domain/catalog/specialties';
import { isStateLicensed } from '@hjs/domain/catalog/professions';
import { jobTypeLabel, levelLabel, type Shift } from '@hjs/domain/catalog/work';
import { formatHours, formatPay, formatShifts, formatWeeks } from '@hjs/domain/format/job';
import { joinWithDots } from '@hjs/domain/format/words';
import { requiredLicense } from '@hjs/domain/rules/license';
import type { Job, Quote } from '@hjs/domain/schemas/job';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Card } from '@/components/ui/Card';
import type { IconName } from '@/components/ui/Icon';
import { IconTile } from '@/components/ui/IconTile';
import { Text } from '@/components/ui/Text';
import { colors, space } from '@/theme/tokens';

import { useDayOf } from '../hooks/useDayOf';
import { FactSources } from './FactSources';
import { isRequirement } from './WhatItAsksFor';

const NOT_STATED = 'Not stated';

/** Narrower than this, at the usual text size, the facts go in one column. */
const FACT_WIDTH = 124;

const SHIFT_ICONS: Record<Shift, IconName> = {
  day: 'sunny',
  night: 'moon',
  evening: 'partly-sunny',
  rotating: 'sync',
  weekend: 'calendar-clear',
};

export function JobFacts({ job, quotes = [] }: { job: Job; quotes?: Quote[] }) {
  const dayOf = useDayOf();
  const { fontScale } = useWindowDimensions();
  const { shift, specialty, unit } = job;
  const facts: [IconName, label: string, value: string | null][] = [
    ['cash', 'Pay', (job.payMin ?? job.payMax) === null ? null : formatPay(job)],
    [
      shift ? SHIFT_ICONS[shift] : 'time',
      'Shift',
      joinWithDots([formatShifts(job.shifts) ?? NOT_STATED, formatHours(job)]),
    ],
    ['briefcase', 'Type', joinWithDots([jobTypeLabel(job.jobType), formatWeeks(job)])],
    unit === null && specialty !== null
      ? ['medkit', 'Specialty', specialtyLabel(specialty)]
      : ['medkit', 'Unit', unit],
    ['ribbon', isStateLicensed(job.profession) ? 'License' : 'State', requiredLicense(job)],
    ['calendar', 'Posted', dayOf(job.postedAt)],
  ];
  if (job.level !== 'staff') facts.push(['people', 'Level', levelLabel(job.level)]);
  return (
    <Card contentStyle={styles.grid}>
      {facts.map(([icon, label, value]) => (
        <View key={label} accessible style={[styles.fact, { minWidth: FACT_WIDTH * fontScale }]}>
          <IconTile icon={icon} size={32} />
          <View style={styles.words}>
            <Text variant="caption" color={colors.caption}>
              {label}
            </Text>
            <Text variant="label" weight="700">
              {value ?? NOT_STATED}
            </Text>
          </View>
        </View>
      ))}
      <FactSources quotes={quotes.filter((quote) => !isRequirement(quote))} />
    </Card>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', rowGap: 14, columnGap: space.sm },
  fact: {
    flexBasis: '45%',
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
  },
  words: { flex: 1 },
});
