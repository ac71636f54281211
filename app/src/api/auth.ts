import { authApi } from '@hjs/domain/api/auth';
import { useMutation } from '@tanstack/react-query';

import { forgetPath } from '@/navigation/open-path';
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

/** Signs out on this phone at once, also offline, and tells the server as soon as it can be reached. */
export function signOut(): Promise<void> {
  const token = currentSession()?.token;
  if (token) reportSignOut(token);
  forgetPath();
  return endSession();
}
