import { CREDENTIAL_STATUS_TONES, credentialTitle } from '@hjs/domain/format/credential';
import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import type { WalletCredential } from '@/api/credentials';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { wrapAtDots } from '@/components/ui/wrap-at-dots';
import { useIsReminded } from '@/features/notifications/hooks/useIsReminded';
import { colors, space, tones } from '@/theme/tokens';

import { countdownLine, expiryLine, hoursLine, identityLine } from '../wording';
import { CredentialHeading } from './CredentialHeading';

interface CredentialCardProps {
  credential: WalletCredential;
  today: string;
}

export function CredentialCard({ credential, today }: CredentialCardProps) {
  const navigation = useNavigation();
  const isReminded = useIsReminded();
  const { id, status } = credential;
  return (
    <Card
      onPress={() => navigation.navigate('Credential', { id })}
      contentStyle={styles.content}
      footer={
        <View style={styles.footer}>
          <View style={styles.dates}>
            <Text variant="caption" color={colors.caption}>
              {wrapAtDots(expiryLine(credential))}
            </Text>
            <Text
              variant="caption"
              color={
                status === 'valid' ? colors.caption : tones[CREDENTIAL_STATUS_TONES[status]].text
              }
            >
              {wrapAtDots(countdownLine(credential, today, isReminded))}
            </Text>
            {credential.ceHoursRequired !== null && (
              <Text variant="caption" color={colors.caption}>
                {`Continuing education: ${hoursLine(credential)}`}
              </Text>
            )}
          </View>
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
