import { useNavigation } from '@react-navigation/native';

import { EmptyState } from '@/components/feedback/EmptyState';

/** What an old notification or link leads to. */
export function CredentialGone() {
  const navigation = useNavigation();
  return (
    <EmptyState
      icon="ribbon-outline"
      title="This credential was deleted"
      action={{ label: 'Go back', onPress: () => navigation.goBack() }}
    />
  );
}
