import { StyleSheet, View } from 'react-native';

import { colors, space } from '@/theme/tokens';

import { Avatar } from './Avatar';
import { Text } from './Text';
import { wrapAtDots } from './wrap-at-dots';

interface IdentityProps {
  /** Whose initials the disc shows. */
  name: string;
  title: string;
  subtitle: string;
}

/** The top of an application's card, on either side. */
export function Identity({ name, title, subtitle }: IdentityProps) {
  return (
    <View style={styles.row}>
      <Avatar name={name} />
      <View style={styles.text}>
        <Text variant="title">{title}</Text>
        <Text variant="detail" color={colors.secondary}>
          {wrapAtDots(subtitle)}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  text: { flex: 1 },
});
