import type { Endpoint } from '@hjs/domain/api/endpoint';
import { onlineManager, useQueryClient } from '@tanstack/react-query';
import { useRef } from 'react';

import { randomId } from '@/device/random-id';

import { call, type CallInput } from './client';
import { hasCode, mayHaveArrived } from './errors';

/**
 * `call` for a form that creates a record. Every try of one submission carries the same key, so
 * trying again after a lost answer stores no second copy.
 */
export function useCreate() {
  const queryClient = useQueryClient();
  const key = useRef<string>(undefined);

  function onFailure(error: unknown): never {
    const isSpent = hasCode(error, 'key_used');
    if (isSpent) key.current = undefined;
    // Whoever leaves the form to check must find the record, if it was stored.
    if (isSpent || mayHaveArrived(error)) {
      const refetchType = onlineManager.isOnline() ? 'active' : 'none';
      void queryClient.invalidateQueries({ refetchType });
    }
    throw error;
  }

  return <E extends Endpoint & { status: 201 }>(endpoint: E, input: CallInput<E>) => {
    key.current ??= randomId();
    return call(endpoint, { ...input, idempotencyKey: key.current }).then((answer) => {
      key.current = undefined;
      return answer;
    }, onFailure);
  };
}
