import { specialtyLabel } from '@hjs/domain/catalog/specialties';
import { jobTypeLabel } from '@hjs/domain/catalog/work';
import { formatPay, formatPlace, formatShifts } from '@hjs/domain/format/job';
import type { Job } from '@hjs/domain/schemas/job';
import { useNavigation } from '@react-navigation/native';
import type { ComponentProps } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Avatar } from '@/components/ui/Avatar';
import { Badge } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { wrapAtDots } from '@/components/ui/wrap-at-dots';
import { ApplyButton } from '@/features/applications/components/ApplyButton';
import { colors, space } from '@/theme/tokens';

import { SaveJobButton } from './SaveJobButton';
import { ScoreRing } from './ScoreRing';

/** `spoken` replaces the label for screen readers, which cannot see a tick or a cross. */
export type JobChip = ComponentProps<typeof Badge> & { spoken?: string };

interface JobCardProps {
  job: Job;
  /** Draws the score ring; without one, the facility's initials stand there. */
  score?: number;
  isNew?: boolean;
  /** By default the specialty, the shift and the job type. */
  chips?: JobChip[];
  /** One more line, such as "12 mi away". */
  note?: string | null;
}

function termChips({ specialty, shifts, jobType, status }: Job): JobChip[] {
  const terms = [
    specialty && specialtyLabel(specialty),
    formatShifts(shifts) ?? 'Shift not stated',
    jobTypeLabel(jobType),
  ].flatMap((label): JobChip[] => (label ? [{ label, tone: 'gray' }] : []));
  if (status === 'open') return terms;
  return [{ label: 'Closed', tone: 'red', icon: 'lock-closed' }, ...terms];
}

export function JobCard({ job, score, isNew, chips = termChips(job), note }: JobCardProps) {
  const navigation = useNavigation();
  const open = () => navigation.navigate('JobDetail', { id: job.id });
  const spoken = [
    job.title,
    formatPlace(job),
    score !== undefined && `Match score ${score} of 100`,
    isNew && 'New',
    ...chips.map((chip) => chip.spoken ?? chip.label),
    note,
  ];

  return (
    <Card
      onPress={open}
      label={spoken.filter(Boolean).join('. ')}
      footer={<Footer job={job} />}
      contentStyle={styles.content}
    >
      <View style={styles.top}>
        {score === undefined ? (
          <Avatar name={job.facility ?? job.title} size={52} />
        ) : (
          <ScoreRing score={score} />
        )}
        <View style={styles.names}>
          <View style={styles.titleRow}>
            <Text variant="title" style={styles.names}>
              {job.title}
            </Text>
            {isNew && <Badge label="New" tone="blue" />}
          </View>
          <Text variant="detail" color={colors.secondary}>
            {wrapAtDots(formatPlace(job))}
          </Text>
        </View>
      </View>
      <View style={styles.chips}>
        {chips.map(({ label, tone, icon }, at) => (
          <Badge key={at} label={label} tone={tone} icon={icon} />
        ))}
      </View>
      {note ? (
        <Text variant="detail" color={colors.secondary}>
          {note}
        </Text>
      ) : null}
    </Card>
  );
}

/** With this much room a long range wraps at its dash; with less, the buttons go below it. */
const PAY_WIDTH = 104;

function Footer({ job }: { job: Job }) {
  const { fontScale } = useWindowDimensions();
  const isStated = (job.payMin ?? job.payMax) !== null;
  return (
    <View style={styles.footer}>
      <Text
        variant={isStated ? 'title' : 'small'}
        color={isStated ? colors.brandDeep : colors.caption}
        style={[styles.pay, { flexBasis: PAY_WIDTH * fontScale }]}
      >
        {formatPay(job)}
      </Text>
      <View style={styles.actions}>
        <SaveJobButton job={job} />
        <ApplyButton job={job} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  content: { paddingTop: 14 },
  top: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  names: { flex: 1 },
  titleRow: { flexDirection: 'row', alignItems: 'flex-start', gap: space.sm },
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
  footer: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center' },
  pay: { flexGrow: 1, flexShrink: 1 },
  actions: { flexDirection: 'row', gap: space.sm, marginLeft: 'auto' },
});
