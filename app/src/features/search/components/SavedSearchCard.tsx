import { describeSearch, FREQUENCY_LABELS } from '@hjs/domain/format/search';
import type { SavedSearch } from '@hjs/domain/schemas/search';
import { StyleSheet, View } from 'react-native';

import { Badge } from '@/components/ui/Badge';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { IconButton } from '@/components/ui/IconButton';
import { RowContent, rowStyle } from '@/components/ui/Row';
import { useOpenTab } from '@/routes/useOpenTab';
import { space } from '@/theme/tokens';

interface SavedSearchCardProps {
  search: SavedSearch;
  onEdit: () => void;
  onDelete: () => void;
}

export function SavedSearchCard({ search, onEdit, onDelete }: SavedSearchCardProps) {
  const openTab = useOpenTab();
  const { id, name, frequency } = search;
  const run = () => openTab('SavedSearch', { id });

  const footer = (
    <View style={styles.footer}>
      <Badge label={FREQUENCY_LABELS[frequency]} tone="blue" icon="notifications" />
      <View style={styles.actions}>
        <IconButton
          icon="trash-outline"
          label={`Delete ${name}`}
          variant="danger"
          onPress={onDelete}
        />
        <IconButton icon="create-outline" label={`Edit ${name}`} onPress={onEdit} />
        <Button label="Run" aria-label={`Run ${name}`} variant="secondary" onPress={run} />
      </View>
    </View>
  );
  return (
    <Card onPress={run} footer={footer}>
      <View style={rowStyle}>
        <RowContent icon="search" title={name} subtitle={describeSearch(search)} />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  footer: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center' },
  actions: { flexDirection: 'row', gap: space.xs, marginLeft: 'auto' },
});
