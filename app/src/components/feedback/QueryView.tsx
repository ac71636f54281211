import type { ReactNode } from 'react';

import { isGone } from '@/api/errors';
import { useOnline } from '@/hooks/useOnline';
import { useRefetchOnFocus, type Refetchable } from '@/hooks/useRefetchOnFocus';

import { Banner } from './Banner';
import { ErrorState } from './ErrorState';
import { CardSkeletons } from './Skeleton';

/** The part of a TanStack query, plain or infinite, that decides what to draw. */
export interface QueryState<Data> extends Refetchable {
  data: Data | undefined;
  error: Error | null;
  isFetching: boolean;
}

/** An old answer no longer counts once the server has said that the record is gone. */
export function usableData<Data>(query: QueryState<Data>): Data | undefined {
  return isGone(query.error) ? undefined : query.data;
}

interface QueryProps<Data> {
  query: QueryState<Data>;
  /** Shown while loading; a few cards by default. */
  skeleton?: ReactNode;
}

/** Draws a query's data, or its loading, error or offline state, and refetches it on focus. */
export function QueryView<Data>({
  children,
  ...props
}: QueryProps<Data> & { children: (data: Data) => ReactNode }) {
  useRefetchOnFocus(props.query);
  const data = usableData(props.query);
  if (data === undefined) return <MissingData {...props} />;
  return (
    <>
      <StaleNotice query={props.query} />
      {children(data)}
    </>
  );
}

export function MissingData({ query, skeleton = <CardSkeletons /> }: QueryProps<unknown>) {
  if (!query.error || query.isFetching) return skeleton;
  return <ErrorState error={query.error} onRetry={() => void query.refetch()} />;
}

/** Owns up to old data after a failed refresh. Offline, the strip at the top says it already. */
export function StaleNotice({ query }: { query: QueryState<unknown> }) {
  const online = useOnline();
  if (!online || !query.error || query.isFetching) return null;
  return (
    <Banner
      tone="gray"
      icon="refresh"
      message="Couldn't refresh. This may be out of date."
      action={{ label: 'Try again', onPress: () => void query.refetch() }}
    />
  );
}
