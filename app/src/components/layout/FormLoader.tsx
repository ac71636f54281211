import type { UseQueryResult } from '@tanstack/react-query';
import { useEffect, useState, type ReactNode } from 'react';

import { hasCode } from '@/api/errors';
import { MissingData, usableData } from '@/components/feedback/QueryView';

import { DetailHeader } from './DetailHeader';
import { Screen } from './Screen';

interface FormLoaderProps<Data> {
  /** Its data is `null` for a record that no longer exists. */
  query: UseQueryResult<Data | null>;
  /** Shown until the record has loaded. */
  title: string;
  /** Shown for a record that no longer exists, instead of the server's message. */
  gone?: ReactNode;
  children: (record: Data) => ReactNode;
}

/**
 * Holds a form back until its record has been read again, and then keeps those starting values.
 * Where the server cannot be reached, the form opens on what was last seen.
 */
export function FormLoader<Data>({ query, title, gone, children }: FormLoaderProps<Data>) {
  const [record, setRecord] = useState<Data>();
  const { refetch, isFetching, isFetchedAfterMount } = query;
  useEffect(() => void refetch({ cancelRefetch: false }), [refetch]);
  if (record) return children(record);

  const isSettled = isFetchedAfterMount && !isFetching;
  const latest = usableData(query);
  if (isSettled && latest) setRecord(latest);
  const isGone = isSettled && (latest === null || hasCode(query.error, 'not_found'));

  return (
    <Screen header={<DetailHeader title={title} />}>
      {isGone && gone ? gone : <MissingData query={query} />}
    </Screen>
  );
}
