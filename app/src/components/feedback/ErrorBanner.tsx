import { errorMessage } from '@/api/errors';
import { useAnnouncement } from '@/hooks/useAnnouncement';

import { Banner } from './Banner';

/** Says why a save failed. It draws nothing without an error, so pass `mutation.error` as it is. */
export function ErrorBanner({ error }: { error: unknown }) {
  const message = error ? errorMessage(error) : undefined;
  useAnnouncement(message);
  return message ? <Banner tone="red" message={message} /> : null;
}
