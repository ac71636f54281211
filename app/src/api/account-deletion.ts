import { accountApi } from '@hjs/domain/api/account';
import { useMutation } from '@tanstack/react-query';

import { signOut } from './auth';
import { call } from './client';
import { hasCode, mayHaveArrived } from './errors';

async function deleteAccount() {
  try {
    await call(accountApi.remove);
  } catch (error) {
    // After a lost answer, any call tells whether the account is gone.
    const outcome = mayHaveArrived(error)
      ? await call(accountApi.me).catch((refusal: unknown) => refusal)
      : error;
    if (!hasCode(outcome, 'account_gone')) throw error;
  }
  await signOut();
}

/** Deletes the account on the server, and only then forgets it on this phone. */
export const useDeleteAccount = () => useMutation({ mutationFn: deleteAccount });
