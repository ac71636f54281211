import type { Migration } from '../migrate';

export const education: Migration = {
  name: '023-education',
  sql: `
    -- ce_hours_logged is a sum over courses, kept up by each change to a wallet.
    alter table credentials
      add ce_hours_required numeric(6, 2),
      add ce_hours_logged numeric(10, 2) not null default 0,
      add renewal_url text,
      add notes text not null default '',
      add earlier_terms jsonb not null default '[]';

    create table courses (
      id uuid primary key default gen_random_uuid(),
      user_id uuid not null references users on delete cascade,
      title text not null,
      completed_on date not null,
      hours numeric(6, 2) not null,
      credential_ids uuid[] not null,
      file_id uuid references files
    );
    create index courses_user on courses (user_id);
    create index courses_file on courses (file_id) where file_id is not null;

    create table calendar_links (
      id uuid primary key default gen_random_uuid(),
      user_id uuid not null unique references users on delete cascade,
      token text not null unique
    );
  `,
};
