import { useNavigation } from '@react-navigation/native';

import { EmptyState } from '@/components/feedback/EmptyState';
import { DetailHeader } from '@/components/layout/DetailHeader';
import { Screen } from '@/components/layout/Screen';

/** What an old notification or link leads to. */
export function CredentialGone() {
  const navigation = useNavigation();
  return (
    <Screen header={<DetailHeader title="Credential" />}>
      <EmptyState
        icon="ribbon-outline"
        title="This credential was deleted"
        action={{ label: 'Go back', onPress: () => navigation.goBack() }}
      />
    </Screen>
  );
}
