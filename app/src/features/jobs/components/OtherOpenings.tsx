import { formatAge, formatHours, formatPay } from '@hjs/domain/format/job';
import { joinWithDots } from '@hjs/domain/format/words';
import type { Job } from '@hjs/domain/schemas/job';
import { StackActions, useNavigation } from '@react-navigation/native';

import { useOtherOpenings } from '@/api/feed';
import { pagedItems } from '@/api/paging';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { colors } from '@/theme/tokens';

/** The job's look-alikes, which lists show as one card. */
export function OtherOpenings({ job }: { job: Job }) {
  const navigation = useNavigation();
  const query = useOtherOpenings(job.id);
  const others = pagedItems(query.data);
  if (!others?.length) return null;
  return (
    <Card>
      <Text heading={2} variant="title">
        Other openings
      </Text>
      <Text variant="detail" color={colors.secondary}>
        The same title, place and shift. Pay and hours can differ.
      </Text>
      {others.map((other) => (
        <Row
          key={other.id}
          icon="copy"
          title={`Posted ${formatAge(other, new Date())}`}
          subtitle={joinWithDots([formatPay(other), formatHours(other)])}
          onPress={() => navigation.dispatch(StackActions.replace('JobDetail', { id: other.id }))}
        />
      ))}
      {query.hasNextPage && (
        <Button
          label="Show more"
          variant="plain"
          loading={query.isFetchingNextPage}
          onPress={() => void query.fetchNextPage()}
        />
      )}
    </Card>
  );
}
