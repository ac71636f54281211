import {
  CREDENTIAL_STATUS_TONES,
  credentialTitle,
  expiryPhrase,
} from '@hjs/domain/format/credential';
import { mostUrgent } from '@hjs/domain/rules/credential-status';
import { useNavigation } from '@react-navigation/native';

import { Banner } from '@/components/feedback/Banner';
import { useToday } from '@/hooks/useToday';

import { useCredentials } from '../hooks/useCredentials';
import { STATUS_ICONS } from './StatusBadge';

/** The most urgent credential, until it is renewed or deleted. Nothing when all are valid. */
export function ExpiryBanner() {
  const navigation = useNavigation();
  const today = useToday();
  const urgent = mostUrgent(useCredentials().data ?? [], today);
  if (!urgent) return null;
  return (
    <Banner
      tone={CREDENTIAL_STATUS_TONES[urgent.status]}
      icon={STATUS_ICONS[urgent.status]}
      message={`${credentialTitle(urgent)} ${expiryPhrase(urgent.expiresOn, today)}`}
      action={{
        label: 'Renew',
        onPress: () => navigation.navigate('RenewCredential', { id: urgent.id }),
      }}
    />
  );
}
