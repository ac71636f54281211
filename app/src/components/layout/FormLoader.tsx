import type { UseQueryResult } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';

import { hasCode } from '@/api/errors';
import { MissingData } from '@/components/feedback/QueryView';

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

/** Holds a form back until its record is up to date, and then keeps those starting values. */
export function FormLoader<Data>({ query, title, gone, children }: FormLoaderProps<Data>) {
  const [record, setRecord] = useState<Data>();
  if (record) return children(record);
  const isCurrent = query.isSuccess && !query.isFetching;
  if (isCurrent && query.data) setRecord(query.data);
  const isGone = (isCurrent && !query.data) || hasCode(query.error, 'not_found');
  return (
    <Screen header={<DetailHeader title={title} />}>
      {isGone && gone ? gone : <MissingData query={query} />}
    </Screen>
  );
}
