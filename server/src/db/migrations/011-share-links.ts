import type { Migration } from '../migrate';

export const shareLinks: Migration = {
  name: '011-share-links',
  sql: `
    create table share_links (
      id uuid primary key default gen_random_uuid(),
      user_id uuid not null references users on delete cascade,
      token text not null unique,
      credential_ids uuid[] not null,
      created_at timestamptz not null,
      expires_at timestamptz,
      revoked_at timestamptz,
      view_count integer not null default 0
    );
    create index share_links_user on share_links (user_id);
  `,
};
