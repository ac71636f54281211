import type { Db } from '../db/database';

/** Each way in which a candidate shares with others. Its reader must ask `pausedShares`. */
const SHARES = [
  `select id, user_id from share_links
   where revoked_at is null and (expires_at is null or expires_at > :now)`,
  'select id, user_id from calendar_links',
  `select id, user_id from applications
   where job_id is not null and status <> 'withdrawn' and hidden_from_status is null`,
];

const STATEMENTS = [
  'delete from sessions',
  'update sign_in_codes set used_at = :now where used_at is null',
  'update invites set expires_at = :now where used_at is null and expires_at > :now',
  ...SHARES.map((shares) => `insert into paused_shares ${shares} on conflict do nothing`),
];

/** A backup cannot know what was revoked after it, so nothing that could have been stays open. */
export async function endRevocableAccess(trx: Db, now: Date) {
  for (const statement of STATEMENTS) await trx.raw(statement, { now });
}
