import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { space } from '@/theme/tokens';

export function Section({ title, children }: { title: string; children: ReactNode }) {
  return (
    <Card contentStyle={styles.section}>
      <Text heading={2} variant="title">
        {title}
      </Text>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({ section: { gap: space.sm } });
