import { StyleSheet } from 'react-native';

import { useShareLinks } from '@/api/share-links';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { useOpenTab } from '@/routes/useOpenTab';
import { colors, space } from '@/theme/tokens';

export function ShareLinksRow() {
  const openTab = useOpenTab();
  const active = useShareLinks().data?.filter(({ status }) => status === 'active').length ?? 0;
  return (
    <Card onPress={() => openTab('ShareLinks')} contentStyle={styles.row}>
      <Icon name="link" size={20} color={colors.brand} />
      <Text variant="strong" style={styles.title}>
        Share links
      </Text>
      {active > 0 && (
        <Text variant="caption" color={colors.caption}>
          {active} active
        </Text>
      )}
      <Icon name="chevron-forward" size={18} color={colors.caption} />
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.md, paddingVertical: 14 },
  title: { flex: 1 },
});
