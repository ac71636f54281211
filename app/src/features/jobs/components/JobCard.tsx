import { jobTypeLabel, levelLabel } from '@hjs/domain/catalog/work';
import {
  formatAge,
  formatHours,
  formatPay,
  formatPlace,
  formatWeeks,
} from '@hjs/domain/format/job';
import { explainParts } from '@hjs/domain/format/match';
import { countOf, formatNumber } from '@hjs/domain/format/words';
import { certificationFit } from '@hjs/domain/rules/job-fit';
import type { Match } from '@hjs/domain/rules/match';
import { topPay } from '@hjs/domain/rules/pay';
import type { JobSummary } from '@hjs/domain/schemas/job';
import { useNavigation } from '@react-navigation/native';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { useCredentials } from '@/api/credentials';
import { useProfile } from '@/api/profile';
import { Avatar } from '@/components/ui/Avatar';
import { Badge } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { wrapAtDots } from '@/components/ui/wrap-at-dots';
import { ApplyButton } from '@/features/applications/components/ApplyButton';
import { useToday } from '@/hooks/useToday';
import { colors, space } from '@/theme/tokens';

import { certificationChips, CHIP_GAP, inOneRow, partChips, termChips } from '../card-chips';
import { SaveJobButton } from './SaveJobButton';
import { ScoreRing } from './ScoreRing';

interface JobCardProps {
  job: JobSummary;
  /** Draws the score ring and what fits; without one, the facility's initials and the job's terms. */
  match?: Match;
  isNew?: boolean;
  isViewed?: boolean;
  /** The job and its look-alikes. */
  openings?: number;
  /** From the place that was searched. */
  miles?: number | null;
  /** One more line, such as a license that the profile lacks. */
  note?: string | null;
}

/** "Posted 2 hours ago · 36 hr/wk · 3 openings" */
function quietLine({ job, miles, openings = 1 }: JobCardProps) {
  const facts = [
    miles != null && (miles < 1 ? 'Under 1 mi' : `${formatNumber(Math.round(miles))} mi`),
    formatHours(job),
    formatWeeks(job),
    openings > 1 && countOf(openings, 'opening'),
  ].filter(Boolean);
  const age = formatAge(job, new Date());
  return [facts.length > 0 && /^\d/.test(age) ? age : `Posted ${age}`, ...facts].join(' · ');
}

/** "Leadership role · Per diem": what sets the job apart from a staff job, where nothing else says it. */
function kindOf({ job: { level, jobType }, match, note }: JobCardProps) {
  const namesType = match && !note && (jobType === 'per_diem' || jobType === 'contract');
  return [level !== 'staff' && `${levelLabel(level)} role`, namesType && jobTypeLabel(jobType)]
    .filter(Boolean)
    .join(' · ');
}

function useChips({ job, match }: JobCardProps) {
  const profile = useProfile();
  const today = useToday();
  const wallet = useCredentials().data;
  const parts = match && explainParts(profile, job, match.parts, new Date());
  return [
    ...(parts ? partChips(job, parts) : termChips(job)),
    // With nothing in the wallet, every card would claim that the user lacks the basics.
    ...(wallet?.length ? certificationChips(certificationFit(job, wallet, today)) : []),
  ];
}

export function JobCard(props: JobCardProps) {
  const { job, match, isNew, isViewed, note } = props;
  const navigation = useNavigation();
  const chips = useChips(props);
  const mark = isViewed ? 'Viewed' : isNew && 'New';
  const kind = kindOf(props);
  const facts = quietLine(props);
  const spoken = [
    job.title,
    formatPlace(job),
    match && `Match score ${match.score} of 100`,
    mark,
    kind,
    ...chips.map((chip) => chip.spoken ?? chip.label),
    note,
  ];

  return (
    <Card
      onPress={() => navigation.navigate('JobDetail', { id: job.id })}
      label={spoken.filter(Boolean).join('. ')}
      footer={<Footer job={job} facts={facts} />}
      contentStyle={styles.content}
    >
      <View style={styles.top}>
        {match ? (
          <ScoreRing score={match.score} size={48} />
        ) : (
          <Avatar name={job.facility ?? job.title} size={48} />
        )}
        <View style={styles.names}>
          <View style={styles.titleRow}>
            <Text variant="title" style={styles.names}>
              {job.title}
            </Text>
            {mark && <Badge label={mark} tone={isViewed ? 'gray' : 'blue'} />}
          </View>
          <Text variant="detail" color={colors.secondary}>
            {wrapAtDots(formatPlace(job))}
          </Text>
          {kind !== '' && (
            <Text variant="detail" weight="600" color={colors.brand}>
              {kind}
            </Text>
          )}
        </View>
      </View>
      <View style={styles.chips} testID="chips">
        {inOneRow(chips).map(({ label, tone, icon }, at) => (
          <Badge key={at} label={label} tone={tone} icon={icon} tight />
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

function Footer({ job, facts }: { job: JobSummary; facts: string }) {
  const { fontScale } = useWindowDimensions();
  const isStated = topPay(job) !== null;
  return (
    <View style={styles.footer}>
      <View style={[styles.pay, { flexBasis: PAY_WIDTH * fontScale }]}>
        <Text
          variant={isStated ? 'title' : 'small'}
          color={isStated ? colors.brandDeep : colors.caption}
        >
          {formatPay(job)}
        </Text>
        <Text variant="caption" color={colors.caption}>
          {wrapAtDots(facts)}
        </Text>
      </View>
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
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: CHIP_GAP },
  footer: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center' },
  pay: { flexGrow: 1, flexShrink: 1 },
  actions: { flexDirection: 'row', marginLeft: 'auto' },
});
