import {
  exclusionSentence,
  explainParts,
  fitSummary,
  travelPrefNote,
  type PartExplanation,
} from '@hjs/domain/format/match';
import { lapseWarning } from '@hjs/domain/rules/apply-warnings';
import { DAY_MS } from '@hjs/domain/rules/calendar';
import { licenseSentence } from '@hjs/domain/rules/license';
import { exclusionOf, matchJob, type Match } from '@hjs/domain/rules/match';
import { LOWEST_MATCH_SCORE } from '@hjs/domain/rules/matches';
import type { Job } from '@hjs/domain/schemas/job';
import { useQuery } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useCredentials } from '@/api/credentials';
import { feedQuery } from '@/api/feed';
import { useProfile } from '@/api/profile';
import { Banner } from '@/components/feedback/Banner';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { IconTile } from '@/components/ui/IconTile';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useToday } from '@/hooks/useToday';
import { colors, space, tones } from '@/theme/tokens';

import { ScoreRing } from './ScoreRing';

/** The job's score, which unfolds part by part, or why it gets none. */
export function MatchCard({ job }: { job: Job }) {
  const profile = useProfile();
  const { data: feed } = useQuery({ ...feedQuery, enabled: false });
  // Scored as of the brief, so that it agrees with its card, unless that brief is out of date.
  const now = new Date();
  const builtAt = new Date(feed?.builtAt ?? now);
  const isInBrief = feed?.items.some((item) => item.job.id === job.id) ?? false;
  const isCurrent = isInBrief || now.getTime() - builtAt.getTime() < DAY_MS;
  const match = matchJob(profile, job, isCurrent ? builtAt : now);
  if (match) return <Scored job={job} match={match} />;

  const exclusion = exclusionOf(profile, job) ?? 'closed';
  return (
    <Card>
      <Heading
        title={exclusion === 'closed' ? 'No longer open' : 'Why this is not in your brief'}
        sentence={exclusionSentence(profile, job, exclusion)}
      >
        <IconTile
          icon={exclusion === 'closed' ? 'lock-closed' : 'alert-circle'}
          tone="amber"
          size={48}
        />
      </Heading>
    </Card>
  );
}

function Scored({ job, match }: { job: Job; match: Match }) {
  const profile = useProfile();
  const lapse = lapseWarning(job, profile, useCredentials().data ?? [], useToday());
  const [isOpen, setOpen] = useState(false);
  const title = match.score >= LOWEST_MATCH_SCORE ? 'Why this matches' : 'How this scores';
  return (
    <Card contentStyle={styles.card}>
      <Touchable feedback="dim" aria-expanded={isOpen} onPress={() => setOpen(!isOpen)}>
        <Heading
          title={title}
          sentence={fitSummary(profile, job, match.parts)}
          trailing={<Icon name={isOpen ? 'chevron-up' : 'chevron-down'} color={colors.caption} />}
        >
          <ScoreRing score={match.score} size={48} />
        </Heading>
      </Touchable>
      {lapse !== null && <Banner quiet tone="amber" message={lapse} />}
      {isOpen && <Arithmetic job={job} match={match} />}
    </Card>
  );
}

function Arithmetic({ job, match: { score, parts } }: { job: Job; match: Match }) {
  const profile = useProfile();
  const notes = [
    licenseSentence(profile, job),
    travelPrefNote(profile, job),
    score < LOWEST_MATCH_SCORE && `A job needs ${LOWEST_MATCH_SCORE} points to reach your brief`,
  ];
  return (
    <>
      {explainParts(profile, job, parts, new Date()).map((part) => (
        <Part key={part.title} {...part} />
      ))}
      {notes.filter(Boolean).map((note, at) => (
        <Text key={at} variant="detail" color={colors.secondary}>
          {note}
        </Text>
      ))}
    </>
  );
}

function Part({ title, sentence, points, possible, isUnknown }: PartExplanation) {
  const missIcon = isUnknown ? 'help-circle-outline' : 'close-circle-outline';
  const color = points > 0 ? tones.green.text : colors.caption;
  return (
    <View
      accessible
      role="group"
      aria-label={`${title}: ${points} of ${possible} points. ${sentence}`}
      style={styles.part}
    >
      <Icon name={points > 0 ? 'checkmark-circle' : missIcon} color={color} />
      <View style={styles.words}>
        <Text variant="label" weight="700">
          {title}
        </Text>
        <Text variant="caption" color={colors.caption}>
          {sentence}
        </Text>
      </View>
      <Text variant="label" weight="700" color={color}>
        {points} / {possible}
      </Text>
    </View>
  );
}

interface HeadingProps {
  title: string;
  sentence: string;
  trailing?: ReactNode;
  children: ReactNode;
}

function Heading(props: HeadingProps) {
  return (
    <View style={styles.heading}>
      {props.children}
      <View style={styles.words}>
        <Text heading={2} variant="title">
          {props.title}
        </Text>
        <Text variant="detail" color={colors.secondary}>
          {props.sentence}
        </Text>
      </View>
      {props.trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: space.md },
  heading: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  part: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  words: { flex: 1 },
});
