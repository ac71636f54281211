import { exclusionSentence, travelPrefNote } from '@hjs/domain/format/match';
import { lapseWarning } from '@hjs/domain/rules/apply-warnings';
import { licenseSentence } from '@hjs/domain/rules/license';
import { exclusionOf, matchJob, type Match } from '@hjs/domain/rules/match';
import { LOWEST_MATCH_SCORE } from '@hjs/domain/rules/matches';
import type { Job } from '@hjs/domain/schemas/job';
import { useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useCredentials } from '@/api/credentials';
import { feedQuery } from '@/api/feed';
import { useProfile } from '@/api/profile';
import { Banner } from '@/components/feedback/Banner';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { IconTile } from '@/components/ui/IconTile';
import { Text } from '@/components/ui/Text';
import { useToday } from '@/hooks/useToday';
import { colors, space, tones } from '@/theme/tokens';

import { useExplanation } from '../hooks/useExplanation';
import { ScoreRing } from './ScoreRing';

/** The job's score part by part, or why it gets none. */
export function MatchCard({ job }: { job: Job }) {
  const profile = useProfile();
  const { data: feed } = useQuery({ ...feedQuery, enabled: false });
  // A job of the brief is scored as of the build, so that it agrees with its card.
  const isInBrief = feed?.items.some((item) => item.job.id === job.id);
  const match = matchJob(profile, job, feed && isInBrief ? new Date(feed.builtAt) : new Date());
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

function Scored({ job, match: { score, parts } }: { job: Job; match: Match }) {
  const profile = useProfile();
  const lapse = lapseWarning(job, profile, useCredentials().data ?? [], useToday());
  const isMatch = score >= LOWEST_MATCH_SCORE;
  const notes = [
    travelPrefNote(profile, job),
    !isMatch && `A job needs ${LOWEST_MATCH_SCORE} points to reach your brief`,
  ];
  return (
    <Card>
      <Heading
        title={isMatch ? 'Why this matches' : 'How this scores'}
        sentence={licenseSentence(profile, job)}
      >
        <ScoreRing score={score} size={60} />
      </Heading>
      {lapse !== null && <Banner quiet tone="amber" message={lapse} />}
      {useExplanation(job, parts).map(({ title, sentence, points, possible, isUnknown }) => {
        const missIcon = isUnknown ? 'help-circle-outline' : 'close-circle-outline';
        const color = points > 0 ? tones.green.text : colors.caption;
        return (
          <View
            key={title}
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
      })}
      {notes.filter(Boolean).map((note, at) => (
        <Text key={at} variant="detail" color={colors.secondary}>
          {note}
        </Text>
      ))}
    </Card>
  );
}

function Heading(props: { title: string; sentence: string; children: ReactNode }) {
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
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  part: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  words: { flex: 1 },
});
