import type { Migration } from '../migrate';

export const moderation: Migration = {
  name: '019-moderation',
  sql: `
    alter table users add column suspended_at timestamptz;
    create index users_suspended on users (id) where suspended_at is not null;

    create table blocks (
      candidate_id uuid not null references users on delete cascade,
      recruiter_id uuid not null references users on delete cascade,
      created_at timestamptz not null,
      primary key (candidate_id, recruiter_id)
    );
    create index blocks_recruiter on blocks (recruiter_id);

    create table reports (
      id uuid primary key default gen_random_uuid(),
      candidate_id uuid not null references users on delete cascade,
      recruiter_id uuid not null references users on delete cascade,
      job_id uuid references jobs on delete set null,
      -- The job's title or the recruiter's latest messages, as they were when reported.
      excerpts text[] not null,
      conversation_id uuid references conversations on delete set null,
      reason text not null,
      created_at timestamptz not null
    );
    create index reports_candidate on reports (candidate_id, created_at);
    create index reports_recruiter on reports (recruiter_id);
    create index reports_job on reports (job_id) where job_id is not null;
    create index reports_conversation on reports (conversation_id) where conversation_id is not null;

    alter table sign_in_codes
      add column is_long boolean not null default false,
      add column renewed_at timestamptz;
    create index sign_in_codes_age on sign_in_codes (created_at);

    alter table orphaned_sessions add column cause text not null default 'account_gone';
  `,
};
