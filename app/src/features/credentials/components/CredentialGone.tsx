import { useNavigation } from '@react-navigation/native';

import { EmptyState } from '@/components/feedback/EmptyState';

/** What an old notification or link leads to. */
export function CredentialGone() {
  const navigation = useNavigation();
  return (
    <EmptyState
      icon="ribbon-outline"
      title="This credential is not in your wallet"
      message="It was deleted, or it belongs to another account."
      action={{ label: 'Go back', onPress: () => navigation.goBack() }}
    />
  );
}
