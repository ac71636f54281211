import type { Role } from '@hjs/domain/schemas/user';

export interface UserRow {
  id: string;
  role: Role;
  email: string;
  phone: string | null;
  name: string | null;
  organization: string | null;
  timeZone: string;
  createdAt: Date;
  deletedAt: Date | null;
  /** Only a recruiter is ever suspended. */
  suspendedAt: Date | null;
}

export const USER_COLUMNS = `
  users.id, role, users.email, phone, name, organization, time_zone, users.created_at, deleted_at,
  suspended_at`;

export interface SignInCodeRow {
  id: string;
  emailHash: string;
  codeHash: string;
  /** Counts up per address. */
  serial: number;
  isLong: boolean;
  createdAt: Date;
  /** When a request last gave it more time, in place of another email. */
  renewedAt: Date | null;
  usedAt: Date | null;
  wrongGuesses: number;
  lastWrongAt: Date | null;
}

/** Why a session was ended from elsewhere. Its device then clears the account's data. */
export type EndCause = 'account_gone' | 'signed_out';

declare module 'knex/types/tables' {
  interface Tables {
    users: UserRow & { applicantsEmailedAt: Date | null };
    sessions: { id: string; userId: string; tokenHash: string; lastUsedAt: Date };
    orphanedSessions: { tokenHash: string; lastUsedAt: Date; cause: EndCause };
    signInCodes: SignInCodeRow;
    rateCounters: { key: string; hits: number; resetsAt: Date };
    secrets: { name: string; value: string };
  }
}
