import { jobTypeLabel } from '@hjs/domain/catalog/work';
import { formatDay } from '@hjs/domain/format/dates';
import { formatPay, formatPlace, formatShifts } from '@hjs/domain/format/job';
import { countOf, joinWithDots } from '@hjs/domain/format/words';
import type { ClosedBy, RecruiterJob } from '@hjs/domain/schemas/job';
import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import { Badge } from '@/components/ui/Badge';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { IconButton } from '@/components/ui/IconButton';
import { Identity } from '@/components/ui/Identity';
import { Text } from '@/components/ui/Text';
import { useOpenTab } from '@/routes/useOpenTab';
import { colors, space } from '@/theme/tokens';

function statusBadgeOf({ status, closesOn }: RecruiterJob) {
  if (status === 'closed') return { label: 'Closed', tone: 'gray', icon: 'lock-closed' } as const;
  if (closesOn)
    return { label: `Closes ${formatDay(closesOn)}`, tone: 'amber', icon: 'time' } as const;
  return { label: 'Open', tone: 'green', icon: 'checkmark-circle' } as const;
}

const REASONS: Record<ClosedBy, string> = {
  person: 'You closed it.',
  import: 'An import left it out or marked it closed.',
  age: 'It went too long without being edited, imported or kept open.',
  expiry: 'Its last day to apply has passed.',
};

const closingReason = ({ closedBy }: RecruiterJob) => closedBy && REASONS[closedBy];

export function RecruiterJobCard({ job, onMore }: { job: RecruiterJob; onMore: () => void }) {
  const navigation = useNavigation();
  const openTab = useOpenTab();
  const { id, title, applicantCount } = job;
  const reason = closingReason(job);
  const terms = [jobTypeLabel(job.jobType), formatShifts(job.shifts)];

  const footer = (
    <View style={styles.row}>
      <Text
        variant="strong"
        color={applicantCount > 0 ? colors.brand : colors.caption}
        style={styles.fill}
      >
        {countOf(applicantCount, 'applicant')}
      </Text>
      <Button
        label="Edit"
        aria-label={`Edit ${title}`}
        variant="secondary"
        size="small"
        onPress={() => navigation.navigate('EditJob', { id })}
      />
      <IconButton icon="ellipsis-horizontal" label={`More for ${title}`} onPress={onMore} />
    </View>
  );

  return (
    <Card onPress={() => openTab('JobApplicants', { id })} footer={footer}>
      <Identity name={job.facility ?? title} title={title} subtitle={formatPlace(job)} />
      <View style={[styles.row, styles.wrap]}>
        <Badge {...statusBadgeOf(job)} />
        <Text variant="detail" color={colors.secondary}>
          {joinWithDots(terms)}
        </Text>
        <Text variant="detail" weight="600" color={colors.brand}>
          {formatPay(job)}
        </Text>
      </View>
      {reason ? (
        <Text variant="detail" color={colors.secondary}>
          {reason}
        </Text>
      ) : null}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  wrap: { flexWrap: 'wrap', rowGap: space.xs },
  fill: { flex: 1 },
});
