import type { Migration } from '../migrate';

export const purges: Migration = {
  name: '015-purges',
  sql: `
    -- Deleted accounts whose data has yet to be erased.
    create table purges (
      user_id uuid primary key references users on delete cascade,
      -- The length of mail.log at the deletion. Later mail to the address is a new account's.
      mail_log_end bigint not null
    );

    -- A deleted job leaves no row for a match index to follow, so indexes watch this count.
    create table job_removals (
      singleton boolean primary key default true check (singleton),
      count integer not null
    );
  `,
};
