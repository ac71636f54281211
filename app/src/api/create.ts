import type { Endpoint } from '@hjs/domain/api/endpoint';
import { useRef } from 'react';

import { randomId } from '@/device/random-id';

import { call, type CallInput } from './client';
import { hasCode } from './errors';

type TakesKey = Endpoint & ({ status: 201 } | { worksOnce: true });

/**
 * `call` for a mutation that creates a record. Every try of one submission carries the same key, so
 * trying again after a lost answer stores no second copy.
 */
export function useCreate() {
  const key = useRef<string>(undefined);

  function onFailure(error: unknown): never {
    if (hasCode(error, 'key_used')) key.current = undefined;
    throw error;
  }

  return <E extends TakesKey>(endpoint: E, input: CallInput<E>) => {
    key.current ??= randomId();
    return call(endpoint, { ...input, idempotencyKey: key.current }).then((answer) => {
      key.current = undefined;
      return answer;
    }, onFailure);
  };
}
