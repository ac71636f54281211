import { authApi } from '@hjs/domain/api/auth';
import { useMutation } from '@tanstack/react-query';

import { forgetPath } from '@/navigation/open-path';
import { currentSession, endSession, startSession } from '@/store/session';

import { call } from './client';

export const useRequestCode = () =>
  useMutation({ mutationFn: (email: string) => call(authApi.requestCode, { body: { email } }) });

export const useVerifyCode = () =>
  useMutation({
    mutationFn: async (body: { email: string; code: string }) =>
      startSession(await call(authApi.verify, { body })),
  });

export type Farewell = (token: string) => Promise<unknown>;

const farewells = new Set<Farewell>();

/** Has `farewell` make its last call with the token of a session that is being signed out. */
export function registerFarewell(farewell: Farewell) {
  farewells.add(farewell);
}

/** Signs out on this phone at once, also offline, and tells the server if it can be reached. */
export function signOut(): Promise<void> {
  const token = currentSession()?.token;
  if (token) {
    void Promise.allSettled([...farewells].map((farewell) => farewell(token)))
      .then(() => call(authApi.signOut, { token }))
      .catch(() => undefined);
  }
  forgetPath();
  return endSession();
}
