import type { Migration } from '../migrate';

export const briefs: Migration = {
  name: '009-briefs',
  sql: `
    -- The transaction that last wrote the job: each process's match index follows changes by it.
    alter table jobs add column changed_in xid8;
    create function stamp_job() returns trigger language plpgsql as $$
      begin new.changed_in := pg_current_xact_id(); return new; end
    $$;
    create trigger stamp_job before insert or update on jobs
      for each row execute function stamp_job();
    -- Also during a restore, whose stamps would be those of another cluster.
    alter table jobs enable always trigger stamp_job;
    create index jobs_by_change on jobs (changed_in, id) include (
      status, profession, license_state_required, specialty, shift, job_type, lat, lng, posted_at
    );

    -- Counts the changes that affect matching. A brief built for another count is out of date.
    alter table profiles add column match_version integer not null default 1;
    create function count_match_change() returns trigger language plpgsql as $$
      begin new.match_version := old.match_version + 1; return new; end
    $$;
    create trigger count_match_change before update on profiles for each row when (
      (old.profession, old.license_states, old.multistate_from, old.specialties, old.shifts,
        old.travel_pref, old.max_commute_miles, old.home_lat, old.home_lng)
      is distinct from
      (new.profession, new.license_states, new.multistate_from, new.specialties, new.shifts,
        new.travel_pref, new.max_commute_miles, new.home_lat, new.home_lng)
    ) execute function count_match_change();

    create table briefs (
      user_id uuid not null references users on delete cascade,
      date date not null,
      built_at timestamptz not null,
      -- Built at or after 06:00 on its date, so the scheduled build leaves it alone.
      is_daily boolean not null,
      match_version integer not null,
      job_ids uuid[] not null,
      scores smallint[] not null,
      primary key (user_id, date)
    );

    -- The latest date whose build was queued, per time zone.
    create table brief_runs (
      time_zone text primary key,
      date date not null
    );
    create index candidates_by_zone on users (time_zone, id)
      where role = 'candidate' and deleted_at is null;

    create table hidden_jobs (
      user_id uuid not null references users on delete cascade,
      job_id uuid not null references jobs on delete cascade,
      marked_at timestamptz not null,
      primary key (user_id, job_id)
    );
    create index hidden_jobs_job on hidden_jobs (job_id);

    create table saved_jobs (
      user_id uuid not null references users on delete cascade,
      job_id uuid not null references jobs on delete cascade,
      marked_at timestamptz not null,
      primary key (user_id, job_id)
    );
    create index saved_jobs_job on saved_jobs (job_id);
  `,
};
