import { PRIVACY_PATH } from '@hjs/domain/links';
import { Linking } from 'react-native';

import { toast } from '@/components/feedback/toast';
import { SERVER_URL } from '@/device/server-url';

export const openPrivacyPage = () =>
  void Linking.openURL(SERVER_URL + PRIVACY_PATH).catch(() =>
    toast.error('The privacy page did not open.'),
  );
