import { ScrollView, StyleSheet, View } from 'react-native';

import { QueuedModal } from '@/components/layout/QueuedModal';
import { Button } from '@/components/ui/Button';
import { colors, radii, space } from '@/theme/tokens';

import { CenteredMessage } from './CenteredMessage';
import { useQuestion } from './confirm';

/** Draws the question that `confirm` asked. */
export function ConfirmDialog() {
  const question = useQuestion();
  if (!question) return null;
  const { title, message, confirmLabel, cancelLabel = 'Cancel', destructive, answer } = question;
  return (
    <QueuedModal kind="dialog" label={title} onRequestClose={() => answer(false)}>
      <ScrollView style={styles.scrim} contentContainerStyle={styles.center}>
        <View style={styles.dialog}>
          <CenteredMessage title={title} message={message} />
          {/* Reversed, so that focus starts on the harmless answer. */}
          <View style={styles.actions}>
            <Button label={cancelLabel} variant="secondary" onPress={() => answer(false)} />
            <Button
              label={confirmLabel}
              variant={destructive ? 'destructive' : 'primary'}
              onPress={() => answer(true)}
            />
          </View>
        </View>
      </ScrollView>
    </QueuedModal>
  );
}

const styles = StyleSheet.create({
  scrim: { backgroundColor: colors.scrim },
  center: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', padding: space.xxl },
  dialog: {
    width: '100%',
    maxWidth: 340,
    gap: space.sm,
    padding: space.xxl,
    borderRadius: radii.xxl,
    backgroundColor: colors.card,
  },
  actions: { flexDirection: 'column-reverse', gap: space.sm, marginTop: space.md },
});
