import type { Migration } from '../migrate';

export const applications: Migration = {
  name: '008-applications',
  sql: `
    create table applications (
      id uuid primary key default gen_random_uuid(),
      user_id uuid not null references users on delete cascade,
      -- Null for an application made outside the app.
      job_id uuid references jobs,
      client_id uuid,
      external_title text,
      external_employer text,
      external_source text,
      status text not null,
      history jsonb not null,
      applied_at date not null,
      notes text not null default '',
      terms jsonb,
      include_experience boolean not null default false,
      resume_file_id uuid references files,
      shared_credential_ids uuid[] not null default '{}',
      created_at timestamptz not null,
      -- Set while the candidate has deleted it. The row stays, so that a second one is refused.
      hidden_from_status text,
      unique (user_id, job_id),
      check ((job_id is null) = (external_title is not null))
    );
    create index applications_by_job on applications (job_id, created_at desc, id);
    create index applications_resume on applications (resume_file_id)
      where resume_file_id is not null;

    create table interviews (
      id uuid primary key default gen_random_uuid(),
      application_id uuid not null references applications on delete cascade,
      starts_at timestamptz not null,
      type text not null,
      "where" text,
      notes text
    );
    create index interviews_by_application on interviews (application_id, starts_at);

    create table apply_preferences (
      user_id uuid primary key references users on delete cascade,
      include_experience boolean not null,
      include_resume boolean not null,
      declined_credential_ids uuid[] not null
    );
  `,
};
