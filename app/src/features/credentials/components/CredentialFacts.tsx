import { stateName } from '@hjs/domain/catalog/states';
import { CREDENTIAL_KIND_LABELS } from '@hjs/domain/format/credential';
import { formatDate } from '@hjs/domain/format/dates';
import { StyleSheet, View } from 'react-native';

import type { WalletCredential } from '@/api/credentials';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { FileRow } from '@/features/files/components/FileRow';
import { colors, space } from '@/theme/tokens';

interface CredentialFactsProps {
  credential: WalletCredential;
  /** Missing until it has loaded, and offline. */
  fullNumber: string | undefined;
}

export function CredentialFacts({ credential, fullNumber }: CredentialFactsProps) {
  const { kind, issuer, state, issuedOn, expiresOn, maskedNumber } = credential;
  const facts = Object.entries({
    Type: CREDENTIAL_KIND_LABELS[kind],
    Number: fullNumber ?? maskedNumber,
    Issuer: issuer,
    State: state && stateName(state),
    'Issue date': issuedOn && formatDate(issuedOn),
    'Expiry date': formatDate(expiresOn),
  }).filter(([, value]) => value);
  return (
    <Card>
      <View style={styles.facts}>
        {facts.map(([label, value]) => (
          <View key={label} style={styles.fact}>
            <Text variant="caption" color={colors.caption}>
              {label}
            </Text>
            <Text variant="strong" selectable>
              {value}
            </Text>
          </View>
        ))}
      </View>
      {credential.fileId && <FileRow fileId={credential.fileId} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  facts: { flexDirection: 'row', flexWrap: 'wrap', rowGap: space.md },
  fact: { minWidth: '50%', maxWidth: '100%', paddingRight: space.md },
});
