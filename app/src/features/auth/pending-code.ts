import { MINUTE_MS } from '@hjs/domain/rules/calendar';
import type { SentCode } from '@hjs/domain/schemas/sign-in';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { useEffect, useState } from 'react';
import { z } from 'zod';

const KEY = 'pending-code';

const pendingCode = z.object({
  email: z.string(),
  digits: z.int(),
  emailed: z.boolean(),
  expiresAt: z.number(),
});
export type PendingCode = z.infer<typeof pendingCode>;

// Where storage fails, the step still lasts while the app is open.
const ignore = () => null;

export const forgetPendingCode = () => void AsyncStorage.removeItem(KEY).catch(ignore);

async function readPendingCode() {
  const stored = pendingCode.safeParse(JSON.parse((await AsyncStorage.getItem(KEY)) ?? 'null'));
  if (stored.data && stored.data.expiresAt > Date.now()) return stored.data;
  forgetPendingCode();
  return null;
}

/** The code that was asked for, kept while it works: people close the app to read their mail. */
export function usePendingCode() {
  /** Undefined until storage has been read. */
  const [pending, setPending] = useState<PendingCode | null>();
  useEffect(() => void readPendingCode().catch(ignore).then(setPending), []);

  return {
    pending,
    remember: (email: string, { digits, emailed, expiresInMinutes }: SentCode) => {
      const next = { email, digits, emailed, expiresAt: Date.now() + expiresInMinutes * MINUTE_MS };
      setPending(next);
      AsyncStorage.setItem(KEY, JSON.stringify(next)).catch(ignore);
    },
    forget: () => {
      setPending(null);
      forgetPendingCode();
    },
  };
}
