import { useNavigation } from '@react-navigation/native';

import { Banner } from '@/components/feedback/Banner';

export function RemindersOffBanner() {
  const navigation = useNavigation();
  return (
    <Banner
      tone="amber"
      icon="notifications-off"
      message="Expiry reminders are off"
      action={{ label: 'Change', onPress: () => navigation.navigate('NotificationSettings') }}
    />
  );
}
