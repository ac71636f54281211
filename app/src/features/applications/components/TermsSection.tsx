import { compareTerms } from '@hjs/domain/format/application';
import type { JobTerms } from '@hjs/domain/schemas/application';
import type { Job } from '@hjs/domain/schemas/job';
import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import { Banner } from '@/components/feedback/Banner';
import { Badge } from '@/components/ui/Badge';
import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import { wrapAtDots } from '@/components/ui/wrap-at-dots';
import { colors, space } from '@/theme/tokens';

import { Section } from './Section';

export function TermsSection({ terms, job }: { terms: JobTerms; job: Job | null }) {
  const navigation = useNavigation();
  return (
    <Section title="Terms as applied">
      {!job && <Banner quiet tone="gray" message="This job is not available." />}
      {job?.status === 'closed' && <Banner quiet tone="gray" message="This job has closed." />}
      {compareTerms(terms, job ?? terms).map(({ label, was, now }) => (
        <View key={label} style={styles.term}>
          <Text variant="small" color={colors.caption} style={styles.label}>
            {label}
          </Text>
          <View style={styles.value}>
            <Text variant="small" weight="600">
              {wrapAtDots(was)}
            </Text>
            {now !== null && <Badge tone="amber" icon="alert-circle" label={`Now ${now}`} />}
          </View>
        </View>
      ))}
      {job && (
        <Button
          label="View job"
          variant="secondary"
          onPress={() => navigation.navigate('JobDetail', { id: job.id })}
        />
      )}
    </Section>
  );
}

const styles = StyleSheet.create({
  term: { flexDirection: 'row', gap: space.md },
  label: { minWidth: 48 },
  value: { flex: 1, alignItems: 'flex-start', gap: space.xs },
});
