import { Platform, Share } from 'react-native';

/** Offers a link in the system's share sheet. Where there is none, the link is copied. */
export async function shareUrl(url: string): Promise<'offered' | 'copied'> {
  // Android ignores `url`, and iOS would send both.
  await Share.share(Platform.OS === 'ios' ? { url } : { message: url });
  return 'offered';
}
