import type { User } from '@hjs/domain/schemas/user';
import type { UserRow } from '../../db/tables/accounts';

/** For the account's owner alone: it holds the email and the phone. */
export const presentUser = (row: UserRow): User => ({
  id: row.id,
  role: row.role,
  email: row.email,
  phone: row.phone,
  name: row.name,
  organization: row.organization,
  timeZone: row.timeZone,
  createdAt: row.createdAt.toISOString(),
});
