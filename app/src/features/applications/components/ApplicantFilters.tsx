import { formatNumber } from '@hjs/domain/format/words';
import { APPLICATION_STATUSES, applicationStatusLabel } from '@hjs/domain/rules/application-status';
import type { ApplicantList } from '@hjs/domain/schemas/application';
import { StyleSheet, View } from 'react-native';

import type { ApplicantFilter } from '@/api/applicants';
import { Chip } from '@/components/ui/Chip';
import { space } from '@/theme/tokens';

interface ApplicantFiltersProps {
  filter: ApplicantFilter;
  counts: ApplicantList['counts'];
  /** For a list that mixes jobs. */
  namesJob: boolean;
  onChange: (filter: ApplicantFilter) => void;
}

export function ApplicantFilters({ filter, counts, namesJob, onChange }: ApplicantFiltersProps) {
  const total = Object.values(counts ?? {}).reduce((sum, count) => sum + count, 0);
  if (total === 0 && !filter.coversState && !filter.status) return null;
  const statuses = APPLICATION_STATUSES.filter((one) => counts?.[one] ?? one === filter.status);
  return (
    <View style={styles.chips}>
      <View role="radiogroup" aria-label="Status" style={styles.chips}>
        {[undefined, ...statuses].map((status) => {
          const name = status ? applicationStatusLabel(status) : 'All';
          const count = status ? (counts?.[status] ?? 0) : total;
          return (
            <Chip
              key={name}
              kind="radio"
              label={counts ? `${name} ${formatNumber(count)}` : name}
              selected={status === filter.status}
              onPress={() => onChange({ ...filter, status })}
            />
          );
        })}
      </View>
      <Chip
        kind="checkbox"
        icon="ribbon-outline"
        label={namesJob ? 'Covers the job’s state' : 'Covers this state'}
        selected={filter.coversState}
        onPress={() => onChange({ ...filter, coversState: !filter.coversState })}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  chips: { flexShrink: 1, flexDirection: 'row', flexWrap: 'wrap', columnGap: space.sm },
});
