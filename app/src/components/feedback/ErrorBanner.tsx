import { errorMessage } from '@/api/errors';

import { Banner } from './Banner';

/** Says why a save failed. It draws nothing without an error, so pass `mutation.error` as it is. */
export function ErrorBanner({ error }: { error: unknown }) {
  return error ? <Banner tone="red" message={errorMessage(error)} /> : null;
}
