import { toast } from '@/components/feedback/toast';
import { shareUrl } from '@/device/share-sheet';

export async function offerLink(url: string) {
  try {
    if ((await shareUrl(url)) === 'copied') toast.success('Link copied');
  } catch {
    toast.error('The link could not be sent. You can copy it from Share links.');
  }
}
