import { professionShortLabel } from '@hjs/domain/catalog/professions';
import { specialtyLabel } from '@hjs/domain/catalog/specialties';
import { formatYears } from '@hjs/domain/format/experience';
import { joinWithDots } from '@hjs/domain/format/words';
import type { Applicant } from '@hjs/domain/schemas/application';
import { FIT_STATES, type FitState } from '@hjs/domain/schemas/job-fit';
import { StyleSheet, View } from 'react-native';

import { Badge } from '@/components/ui/Badge';
import { Text } from '@/components/ui/Text';
import { wrapAtDots } from '@/components/ui/wrap-at-dots';
import { colors, space, splitRow } from '@/theme/tokens';

import { FIT_LOOKS } from './FitRow';
import { StatusBadge } from './StatusBadge';

const FIT_WORDS: Record<FitState, string> = {
  held: '',
  expiring: ' expiring',
  expired: ' expired',
  missing: ' not shared',
};

const NOT_SHARED = { tone: 'gray', icon: 'remove' } as const;

/** What a recruiter shortlists by, all of it from what the candidate disclosed. */
export function ApplicantSummary({
  applicant,
  namesJob,
}: {
  applicant: Applicant;
  namesJob: boolean;
}) {
  const { profile, status, fit, jobTitle } = applicant;
  const required = fit.credentials.filter(({ need }) => need === 'required');
  const line = [
    professionShortLabel(profile.profession),
    profile.specialties.map(specialtyLabel).join(', '),
    fit.experienceMonths !== null && formatYears(fit.experienceMonths),
    namesJob && `for ${jobTitle}`,
  ];
  return (
    <View style={styles.summary}>
      <View style={styles.top}>
        <Text variant="title" style={styles.name}>
          {profile.displayName}
        </Text>
        <StatusBadge status={status} />
      </View>
      <Text variant="detail" color={colors.secondary}>
        {wrapAtDots(joinWithDots(line))}
      </Text>
      <View style={styles.badges}>
        {fit.coversState ? (
          <Badge {...FIT_LOOKS.held} label={`Covers ${fit.state}`} />
        ) : (
          <Badge tone="amber" icon="close" label={`${fit.state} not covered`} />
        )}
        {FIT_STATES.map((state) => {
          const names = required.flatMap((one) => (one.state === state ? one.name : []));
          const look = state === 'missing' ? NOT_SHARED : FIT_LOOKS[state];
          return (
            names.length > 0 && (
              <Badge key={state} {...look} label={names.join(', ') + FIT_WORDS[state]} />
            )
          );
        })}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { flex: 1, gap: space.xs / 2 },
  top: { ...splitRow, columnGap: space.sm },
  name: { flexShrink: 1 },
  badges: { flexDirection: 'row', flexWrap: 'wrap', gap: space.xs, marginTop: space.xs / 2 },
});
