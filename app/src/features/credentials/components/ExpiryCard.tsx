import { StyleSheet, View } from 'react-native';

import { useCredentialDemand, type WalletCredential } from '@/api/credentials';
import { Banner } from '@/components/feedback/Banner';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { wrapAtDots } from '@/components/ui/wrap-at-dots';
import { useIsReminded } from '@/features/notifications/hooks/useIsReminded';
import { useRefetchOnFocus } from '@/hooks/useRefetchOnFocus';
import { useToday } from '@/hooks/useToday';
import { colors, space } from '@/theme/tokens';

import { countdown, datesLine, demandLine } from '../wording';
import { StatusBadge } from './StatusBadge';

function WhatRestsOnIt({ id }: { id: string }) {
  const query = useCredentialDemand();
  useRefetchOnFocus(query);
  const demand = query.data?.items.find(({ credentialId }) => credentialId === id);
  const message = demand && demandLine(demand);
  return message ? <Banner tone="amber" icon="briefcase" message={message} /> : null;
}

/** How long a credential has left and, once that is short, what needs it. */
export function ExpiryCard({ credential }: { credential: WalletCredential }) {
  const today = useToday();
  const isReminded = useIsReminded();
  return (
    <Card>
      <View>
        <View style={styles.row}>
          <Text heading={2} variant="h3" style={styles.title}>
            {countdown(credential)}
          </Text>
          <StatusBadge status={credential.status} />
        </View>
        <Text variant="detail" color={colors.caption}>
          {wrapAtDots(datesLine(credential, today, isReminded))}
        </Text>
      </View>
      {credential.status !== 'valid' && <WhatRestsOnIt id={credential.id} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: space.sm },
  title: { flexGrow: 1, maxWidth: '100%' },
});
