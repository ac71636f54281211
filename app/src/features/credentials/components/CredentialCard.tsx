import { credentialTitle } from '@hjs/domain/format/credential';
import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { colors, space } from '@/theme/tokens';

import type { WalletCredential } from '../hooks/useCredentials';
import { countdownLine, expiryLine, identityLine } from '../wording';
import { CredentialHeading } from './CredentialHeading';

interface CredentialCardProps {
  credential: WalletCredential;
  today: string;
}

export function CredentialCard({ credential, today }: CredentialCardProps) {
  const navigation = useNavigation();
  const { id, status } = credential;
  return (
    <Card
      onPress={() => navigation.navigate('Credential', { id })}
      contentStyle={styles.content}
      footer={
        <View style={styles.footer}>
          <Text variant="caption" color={colors.caption} style={styles.dates}>
            {`${expiryLine(credential)}\n${countdownLine(credential, today)}`}
          </Text>
          {status !== 'valid' && (
            <Button
              label="Renew"
              aria-label={`Renew ${credentialTitle(credential)}`}
              variant="secondary"
              size="small"
              onPress={() => navigation.navigate('RenewCredential', { id })}
            />
          )}
        </View>
      }
    >
      <CredentialHeading credential={credential} detail={identityLine(credential)} />
    </Card>
  );
}

const styles = StyleSheet.create({
  content: { paddingTop: space.md, paddingBottom: space.xs },
  footer: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  dates: { flex: 1, paddingTop: space.xs },
});
