import type { Migration } from '../migrate';

export const credentials: Migration = {
  name: '005-credentials',
  sql: `
    create table credentials (
      id uuid primary key default gen_random_uuid(),
      user_id uuid not null references users on delete cascade,
      kind text not null,
      name text not null,
      number text not null,
      issuer text not null,
      state text,
      issued_on date,
      expires_on date not null,
      expiry_saved_on date not null,
      file_id uuid references files,
      check (issued_on <= expires_on)
    );
    create index credentials_user on credentials (user_id);
    create index credentials_expiry on credentials (expires_on);
    create index credentials_file on credentials (file_id) where file_id is not null;
  `,
};
