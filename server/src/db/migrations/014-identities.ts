import type { Migration } from '../migrate';

export const identities: Migration = {
  name: '014-identities',
  sql: `
    create table identities (
      issuer text not null,
      subject text not null,
      user_id uuid not null references users on delete cascade,
      primary key (issuer, subject)
    );
    create index identities_user on identities (user_id);

    -- Each identity token signs in once. A row is kept until its token has expired.
    create table used_nonces (
      nonce_hash text primary key,
      expires_at timestamptz not null
    );
    create index used_nonces_expiry on used_nonces (expires_at);
  `,
};
