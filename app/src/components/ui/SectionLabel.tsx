import { StyleSheet } from 'react-native';

import { colors, space } from '@/theme/tokens';

import { Text } from './Text';

export function SectionLabel({ children }: { children: string }) {
  return (
    <Text heading={2} variant="caption" weight="700" color={colors.caption} style={styles.label}>
      {children}
    </Text>
  );
}

const styles = StyleSheet.create({
  label: { marginTop: space.xs, letterSpacing: 0.4, textTransform: 'uppercase' },
});
