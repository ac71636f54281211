import { certificationsNamed } from '@hjs/domain/catalog/find-certifications';
import { firstCredentials, knownCredential } from '@hjs/domain/catalog/find-credentials';
import { stateName } from '@hjs/domain/catalog/states';
import { credentialTitle } from '@hjs/domain/format/credential';
import { formatNumber } from '@hjs/domain/format/words';
import { licensedState } from '@hjs/domain/rules/license-backing';
import { useNavigation } from '@react-navigation/native';

import { useCredentialDemand, type WalletCredential } from '@/api/credentials';
import { useProfile } from '@/api/profile';
import { Card } from '@/components/ui/Card';
import { Row } from '@/components/ui/Row';
import { SectionLabel } from '@/components/ui/SectionLabel';
import { useRefetchOnFocus } from '@/hooks/useRefetchOnFocus';

/** The usual ones stay on offer until the wallet holds this many. */
const STARTED_AT = 3;

/** What the wallet could hold: the usual first credentials, and what her matches require. */
export function WalletOffers({ wallet }: { wallet: WalletCredential[] }) {
  const navigation = useNavigation();
  const profile = useProfile();
  const demand = useCredentialDemand();
  useRefetchOnFocus(demand);
  const lacking = demand.data?.lacking ?? [];

  const named = new Set([
    ...wallet.flatMap(({ name }) => [knownCredential(name)?.name, ...certificationsNamed(name)]),
    ...lacking.map(({ name }) => name),
  ]);
  const usual = (wallet.length < STARTED_AT ? firstCredentials(profile) : []).filter(
    ({ name, state }) =>
      state ? !wallet.some((one) => licensedState(one) === state) : !named.has(name),
  );

  return (
    <>
      {usual.length > 0 && (
        <>
          <SectionLabel>{wallet.length === 0 ? 'Start with these' : 'Add next'}</SectionLabel>
          <Card contentStyle={{ gap: 0 }}>
            {usual.map(({ name, state }) => (
              <Row
                key={name + (state ?? '')}
                icon="add"
                title={`Add ${credentialTitle({ name, state })}`}
                subtitle={state ? stateName(state) : knownCredential(name)?.fullName}
                onPress={() =>
                  navigation.navigate('AddCredential', { name, ...(state && { state }) })
                }
              />
            ))}
          </Card>
        </>
      )}
      {lacking.length > 0 && (
        <>
          <SectionLabel>Your matches ask for</SectionLabel>
          <Card contentStyle={{ gap: 0 }}>
            {lacking.map(({ name, matches, credentialId: id }) => (
              <Row
                key={name}
                icon={id ? 'alert-circle' : 'add'}
                tone={id ? 'red' : 'amber'}
                title={id ? `Your ${name} has expired` : `Add ${name}`}
                subtitle={`Required by ${formatNumber(matches)} of your matches`}
                onPress={() =>
                  id
                    ? navigation.navigate('Credential', { id })
                    : navigation.navigate('AddCredential', { name })
                }
              />
            ))}
          </Card>
        </>
      )}
    </>
  );
}
