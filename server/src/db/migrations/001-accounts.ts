import type { Migration } from '../migrate';

export const accounts: Migration = {
  name: '001-accounts',
  sql: `
    create table users (
      id uuid primary key default gen_random_uuid(),
      role text not null,
      email text not null,
      phone text,
      name text,
      organization text,
      time_zone text not null default 'America/New_York',
      created_at timestamptz not null,
      deleted_at timestamptz
    );
    -- A deleted account frees its address at once, before the purge.
    create unique index users_email on users (email) where deleted_at is null;
    create index users_deleted on users (id) where deleted_at is not null;

    create table sessions (
      id uuid primary key default gen_random_uuid(),
      user_id uuid not null references users on delete cascade,
      token_hash text not null unique,
      last_used_at timestamptz not null
    );
    create index sessions_user on sessions (user_id);
    create index sessions_idle on sessions (last_used_at);

    create table sign_in_codes (
      id uuid primary key default gen_random_uuid(),
      email_hash text not null,
      code_hash text not null,
      serial integer not null,
      created_at timestamptz not null,
      used_at timestamptz,
      wrong_guesses integer not null default 0,
      last_wrong_at timestamptz,
      unique (email_hash, serial)
    );

    create table rate_counters (
      key text primary key,
      hits integer not null,
      resets_at timestamptz not null
    );

    create table secrets (
      name text primary key,
      value text not null
    );
    -- gen_random_uuid draws on the strong random source: 244 bits in all.
    insert into secrets values ('hash_key', gen_random_uuid()::text || gen_random_uuid()::text);
  `,
};
