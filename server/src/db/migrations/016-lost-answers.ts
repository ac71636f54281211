import type { Migration } from '../migrate';

export const lostAnswers: Migration = {
  name: '016-lost-answers',
  sql: `
    -- Recent creates that came with an idempotency key. Without the key, a row tells nothing.
    create table receipts (
      user_id uuid not null references users on delete cascade,
      key_hash text not null,
      request_hash text not null,
      created_at timestamptz not null,
      -- Encrypted under the key. Null until the request is done.
      answer text,
      primary key (user_id, key_hash)
    );
    create index on receipts (created_at);

    -- Tokens of deleted accounts, so that each phone learns why its session ended. They name nobody.
    create table orphaned_sessions (
      token_hash text primary key,
      last_used_at timestamptz not null
    );
  `,
};
