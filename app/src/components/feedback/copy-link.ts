import { setStringAsync } from 'expo-clipboard';

import { toast } from './toast';

/** For a link that is also on the screen, as selectable text. */
export async function copyLink(url: string) {
  if (await setStringAsync(url).catch(() => false)) toast.success('Link copied');
  else toast.error('The link could not be copied. Select it and copy it by hand.');
}
