import type { Migration } from '../migrate';

export const chat: Migration = {
  name: '012-chat',
  sql: `
    create table conversations (
      id uuid primary key default gen_random_uuid(),
      candidate_id uuid not null references users on delete cascade,
      recruiter_id uuid not null references users on delete cascade,
      job_id uuid references jobs on delete set null,
      last_seq integer not null default 0,
      last_message_at timestamptz not null,
      unique (candidate_id, recruiter_id)
    );
    create index conversations_recruiter on conversations (recruiter_id);
    create index conversations_job on conversations (job_id) where job_id is not null;

    -- One row for each of a conversation's two people.
    create table conversation_members (
      conversation_id uuid not null references conversations on delete cascade,
      user_id uuid not null references users on delete cascade,
      partner_id uuid not null,
      read_seq integer not null default 0,
      unread_count integer not null default 0,
      push_due_at timestamptz,
      mail_due_at timestamptz,
      primary key (conversation_id, user_id),
      unique (user_id, partner_id)
    );
    create index members_push_due on conversation_members (push_due_at)
      where push_due_at is not null;
    create index members_mail_due on conversation_members (mail_due_at)
      where mail_due_at is not null;

    create table messages (
      id uuid not null default gen_random_uuid(),
      conversation_id uuid not null references conversations on delete cascade,
      seq integer not null,
      sender_id uuid not null references users on delete cascade,
      client_id text not null,
      text text not null,
      created_at timestamptz not null,
      primary key (conversation_id, seq),
      unique (sender_id, client_id)
    );

    -- The conversation that each socket has on screen.
    create table open_conversations (
      socket_id uuid primary key,
      conversation_id uuid not null references conversations on delete cascade,
      user_id uuid not null,
      expires_at timestamptz not null
    );
    create index open_conversations_member on open_conversations (conversation_id, user_id);

    create table invites (
      id uuid primary key,
      recruiter_id uuid not null references users on delete cascade,
      job_id uuid references jobs on delete set null,
      -- Set when an applicant was invited.
      candidate_id uuid references users on delete cascade,
      token_hash text not null unique,
      -- The address is only ever compared, and its owner may never sign up.
      email_hash text not null,
      created_at timestamptz not null,
      expires_at timestamptz not null,
      used_at timestamptz
    );
    create index invites_recruiter on invites (recruiter_id, created_at);
    create index invites_candidate on invites (candidate_id) where candidate_id is not null;
    create index invites_job on invites (job_id) where job_id is not null;
    create index invites_expiry on invites (expires_at);
  `,
};
