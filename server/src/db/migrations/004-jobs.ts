import type { Migration } from '../migrate';

export const jobs: Migration = {
  name: '004-jobs',
  sql: `
    create table jobs (
      id uuid primary key default gen_random_uuid(),
      recruiter_id uuid not null references users,
      -- What identifies an imported job in its recruiter's files; null for a job posted by hand.
      import_key text,
      title text not null,
      facility text,
      city text not null,
      state text not null,
      lat double precision not null,
      lng double precision not null,
      job_type text not null,
      profession text not null,
      specialty text,
      shift text,
      pay_min numeric(9, 2),
      pay_max numeric(9, 2),
      pay_unit text,
      unit text,
      license_state_required text not null,
      description text,
      status text not null default 'open',
      posted_at timestamptz not null,
      unique (recruiter_id, import_key)
    );
    create index jobs_by_recruiter on jobs (recruiter_id, status, posted_at desc, id);
  `,
};
