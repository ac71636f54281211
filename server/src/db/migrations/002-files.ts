import type { Migration } from '../migrate';

export const files: Migration = {
  name: '002-files',
  sql: `
    create table files (
      id uuid primary key default gen_random_uuid(),
      owner_id uuid not null references users on delete cascade,
      path text not null,
      name text not null,
      mime text not null,
      bytes integer not null,
      created_at timestamptz not null
    );
    create index files_owner on files (owner_id);
  `,
};
