import { accountApi } from '@hjs/domain/api/account';
import { useMutation } from '@tanstack/react-query';

import { signOut } from './auth';
import { call } from './client';

/** Deletes the account on the server, and only then forgets it on this phone. */
export const useDeleteAccount = () =>
  useMutation({
    mutationFn: async () => {
      await call(accountApi.delete);
      await signOut();
    },
  });
