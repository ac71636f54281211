export interface ShareLinkRow {
  id: string;
  userId: string;
  /** Kept as it is, so that the owner can send the same link again. */
  token: string;
  credentialIds: string[];
  createdAt: Date;
  expiresAt: Date | null;
  revokedAt: Date | null;
  viewCount: number;
}

declare module 'knex/types/tables' {
  interface Tables {
    shareLinks: ShareLinkRow;
    calendarLinks: Pick<ShareLinkRow, 'id' | 'userId' | 'token'>;
    pausedShares: { id: string; userId: string };
  }
}
