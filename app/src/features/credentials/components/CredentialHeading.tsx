import { CREDENTIAL_STATUS_TONES, credentialTitle } from '@hjs/domain/format/credential';
import { StyleSheet, View } from 'react-native';

import type { WalletCredential } from '@/api/credentials';
import { IconTile } from '@/components/ui/IconTile';
import { Text } from '@/components/ui/Text';
import { colors, space, splitRow } from '@/theme/tokens';

import { StatusBadge } from './StatusBadge';

interface CredentialHeadingProps {
  credential: WalletCredential;
  detail: string;
}

export function CredentialHeading({ credential, detail }: CredentialHeadingProps) {
  return (
    <View style={styles.row}>
      <IconTile icon="ribbon" tone={CREDENTIAL_STATUS_TONES[credential.status]} />
      <View style={styles.text}>
        <View style={styles.titleRow}>
          <Text variant="title" style={styles.title}>
            {credentialTitle(credential)}
          </Text>
          <StatusBadge status={credential.status} />
        </View>
        {detail ? (
          <Text variant="caption" color={colors.caption}>
            {detail}
          </Text>
        ) : null}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  text: { flex: 1, gap: 2 },
  titleRow: { ...splitRow, columnGap: space.sm },
  title: { maxWidth: '100%' },
});
