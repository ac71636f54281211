import { formatNumber } from '@hjs/domain/format/words';
import { LIMITS } from '@hjs/domain/limits';
import { messageLength, messageText } from '@hjs/domain/schemas/conversation';
import { useState } from 'react';
import { Platform, StyleSheet, View } from 'react-native';

import { toast } from '@/components/feedback/toast';
import { inputStyles } from '@/components/ui/Field';
import { IconButton } from '@/components/ui/IconButton';
import { Input } from '@/components/ui/Input';
import { Text } from '@/components/ui/Text';
import { ShareCredentialsSheet } from '@/features/share-links/components/ShareCredentialsSheet';
import { useRole } from '@/store/session';
import { colors, sizes, space } from '@/theme/tokens';

import { changeDraft, useDrafts } from '../drafts';
import { enqueue } from '../outbox';

const COUNT_FROM = LIMITS.messageLength - 200;

// A phone's input grows with its text. A browser's must be asked to.
const GROWING: object = Platform.OS === 'web' ? { fieldSizing: 'content' } : {};

const joined = (...lines: string[]) => lines.filter(Boolean).join('\n');

export function Composer({ conversationId }: { conversationId: string }) {
  const draft = useDrafts((drafts) => drafts[conversationId] ?? '');
  const [sharing, setSharing] = useState(false);
  const [focused, setFocused] = useState(false);
  const canShare = useRole() === 'candidate';
  const text = draft.trim();
  const fault = text === '' ? undefined : messageText.safeParse(text).error?.issues[0]?.message;
  const length = messageLength(text);

  function send() {
    changeDraft(conversationId, () => '');
    enqueue(conversationId, text).catch((error: unknown) => {
      changeDraft(conversationId, (typedSince) => joined(text, typedSince));
      toast.error(error);
    });
  }

  return (
    <>
      {(fault !== undefined || length >= COUNT_FROM) && (
        <Text
          role={fault ? 'alert' : undefined}
          variant="caption"
          color={fault ? colors.danger : colors.caption}
        >
          {fault} {formatNumber(length)} of {formatNumber(LIMITS.messageLength)}
        </Text>
      )}
      <View style={styles.row}>
        {canShare && (
          <IconButton
            icon="ribbon"
            label="Share credentials"
            variant="tint"
            onPress={() => setSharing(true)}
          />
        )}
        <Input
          multiline
          aria-label="Message"
          placeholder="Message"
          value={draft}
          onChangeText={(typed) => changeDraft(conversationId, () => typed)}
          onFocus={() => setFocused(true)}
          onBlur={() => setFocused(false)}
          style={[
            inputStyles.box,
            styles.input,
            GROWING,
            focused && inputStyles.focused,
            fault !== undefined && inputStyles.invalid,
          ]}
        />
        <IconButton
          icon="arrow-up"
          label="Send"
          variant="solid"
          disabled={text === '' || fault !== undefined}
          onPress={send}
        />
      </View>
      <ShareCredentialsSheet
        open={sharing}
        submitLabel="Insert link"
        onClose={() => setSharing(false)}
        onCreated={(url) =>
          changeDraft(conversationId, (typed) => joined(typed.trimEnd(), `My credentials: ${url} `))
        }
      />
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-end', gap: space.sm },
  input: { flex: 1, minWidth: 0, minHeight: sizes.target, maxHeight: 132, paddingVertical: 10 },
});
