import { authApi } from '@hjs/domain/api/auth';
import type { Issuer } from '@hjs/domain/schemas/sign-in';
import { useMutation } from '@tanstack/react-query';

import { proveIdentity } from '@/device/identity';
import { forgetPath } from '@/routes/open-path';
import { currentSession, endSession, startSession } from '@/store/session';

import { call } from './client';
import { reportSignOut } from './sign-out-report';

export const useRequestCode = () =>
  useMutation({ mutationFn: (email: string) => call(authApi.requestCode, { body: { email } }) });

export const useVerifyCode = () =>
  useMutation({
    mutationFn: async (body: { email: string; code: string }) =>
      startSession(await call(authApi.verify, { body })),
  });

export const usePlatformSignIn = () =>
  useMutation({
    mutationFn: async (issuer: Issuer) => {
      const body = await proveIdentity(issuer);
      if (!body) return;
      const answer =
        'code' in body ? call(authApi.platformCode, { body }) : call(authApi.platform, { body });
      await startSession(await answer);
    },
  });

export const useSignOutOthers = () =>
  useMutation({ mutationFn: () => call(authApi.signOutOthers) });

/** Signs out on this phone at once, also offline, and tells the server as soon as it can be reached. */
export function signOut(): Promise<void> {
  const token = currentSession()?.token;
  if (token) reportSignOut(token);
  forgetPath();
  return endSession();
}
