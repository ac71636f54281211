import {
  CREDENTIAL_STATUS_TONES,
  credentialTitle,
  expiryPhrase,
} from '@hjs/domain/format/credential';
import { mostUrgent } from '@hjs/domain/rules/credential-status';
import { statesBackedBy } from '@hjs/domain/rules/license-backing';
import { useNavigation } from '@react-navigation/native';

import { useCredentials, type WalletCredential } from '@/api/credentials';
import { useProfile } from '@/api/profile';
import { Banner } from '@/components/feedback/Banner';
import { useToday } from '@/hooks/useToday';

import { STATUS_ICONS } from './StatusBadge';

/** The most urgent credential, and each lapsed license that the brief's states rest on. */
export function ExpiryBanner() {
  const navigation = useNavigation();
  const today = useToday();
  const profile = useProfile();
  const wallet = useCredentials().data ?? [];
  const urgent = mostUrgent(wallet, today);
  if (!urgent) return null;

  const lapsedStates = (one: WalletCredential) =>
    one.status === 'expired' ? statesBackedBy(one, profile) : [];
  const others = wallet.filter(
    (one) =>
      one !== urgent && lapsedStates(one).some((state) => profile.licenseStates.includes(state)),
  );

  return [urgent, ...others].map((one) => {
    const news = `${credentialTitle(one)} ${expiryPhrase(one.expiresOn, today)}`;
    return (
      <Banner
        key={one.id}
        tone={CREDENTIAL_STATUS_TONES[one.status]}
        icon={STATUS_ICONS[one.status]}
        message={lapsedStates(one).length > 1 ? `${news}. This affects every compact state.` : news}
        action={{
          label: 'Renew',
          onPress: () => navigation.navigate('RenewCredential', { id: one.id }),
        }}
      />
    );
  });
}
