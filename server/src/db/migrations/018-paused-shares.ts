import type { Migration } from '../migrate';

export const pausedShares: Migration = {
  name: '018-paused-shares',
  sql: `
    -- The links and applications that a restore paused, by their ids, until their owner resumes them.
    create table paused_shares (
      id uuid primary key,
      user_id uuid not null references users on delete cascade
    );
    create index paused_shares_user on paused_shares (user_id);
  `,
};
