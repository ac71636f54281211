import { ApiError, errorMessage } from '@/api/errors';

import { EmptyState } from './EmptyState';

interface ErrorStateProps {
  error: unknown;
  onRetry: () => void;
}

/** Stands in for content that could not be loaded. */
export function ErrorState({ error, onRetry }: ErrorStateProps) {
  const known = error instanceof ApiError ? error : undefined;
  if (known?.status === 404) {
    return (
      <EmptyState
        icon="search-outline"
        title="This is no longer here"
        message="It may have been removed. Go back to continue."
      />
    );
  }
  const offline = known?.kind === 'offline';
  return (
    <EmptyState
      icon={offline ? 'cloud-offline-outline' : 'alert-circle-outline'}
      title={offline ? 'No connection' : "This didn't load"}
      message={offline ? 'This loads by itself once you are back online.' : errorMessage(error)}
      action={{ label: 'Try again', onPress: onRetry }}
    />
  );
}
