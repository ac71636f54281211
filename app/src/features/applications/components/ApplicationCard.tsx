import { applicationPay, applicationPlace, applicationTitle } from '@hjs/domain/format/application';
import type { Application } from '@hjs/domain/schemas/application';
import { StyleSheet, View } from 'react-native';

import { Badge } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { Identity } from '@/components/ui/Identity';
import { Text } from '@/components/ui/Text';
import { useOpenTab } from '@/routes/useOpenTab';
import { colors, space } from '@/theme/tokens';

import { StatusLine } from './StatusLine';

export function ApplicationCard({ application }: { application: Application }) {
  const openTab = useOpenTab();
  const { id, terms, externalEmployer, isJobClosed, hasInvite } = application;
  const pay = applicationPay(application);
  const title = applicationTitle(application);
  return (
    <Card onPress={() => openTab('Application', { id })} contentStyle={styles.card}>
      <Identity
        name={terms?.facility ?? externalEmployer ?? title}
        title={title}
        subtitle={applicationPlace(application)}
      />
      {pay !== null && (
        <View style={styles.news}>
          <Text variant="strong" color={colors.brandDeep} style={styles.pay}>
            {pay}
          </Text>
          {hasInvite && <Badge label="Invite waiting" tone="blue" icon="chatbubbles" />}
          {isJobClosed && <Badge label="Job closed" tone="gray" icon="lock-closed" />}
        </View>
      )}
      <StatusLine {...application} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.sm },
  news: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: space.sm },
  pay: { flexGrow: 1, flexShrink: 1 },
});
