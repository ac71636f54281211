import { StyleSheet, View } from 'react-native';

import { Button, type Action } from '@/components/ui/Button';
import { Icon, type IconName } from '@/components/ui/Icon';
import { colors, space } from '@/theme/tokens';

import { CenteredMessage } from './CenteredMessage';

interface EmptyStateProps {
  icon: IconName;
  title: string;
  message?: string;
  action?: Action & { loading?: boolean };
}

export function EmptyState({ icon, title, message, action }: EmptyStateProps) {
  return (
    <View style={styles.state}>
      <Icon name={icon} size={64} color={colors.muted} />
      <CenteredMessage title={title} message={message} />
      {action && <Button {...action} style={styles.action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  state: {
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.huge,
  },
  action: { maxWidth: '100%', marginTop: space.sm },
});
