import { accountApi } from '@hjs/domain/api/account';
import { receiptCleanUp } from '../../http/receipts';
import { route } from '../../http/route';
import type { Feature } from '../feature';
import { deleteAccount } from './deletion';
import { accountPurge } from './purge';
import { readAccount, updateAccount } from './service';

export const account: Feature = {
  routes: [
    route(accountApi.me, ({ ctx, user }) => readAccount(ctx, user)),
    route(accountApi.update, ({ ctx, user, body }) => updateAccount(ctx, user, body)),
    route(accountApi.remove, ({ ctx, user }) => deleteAccount(ctx, user)),
  ],
  dueWork: [accountPurge, receiptCleanUp],
};
