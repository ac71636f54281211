import type { Migration } from '../migrate';

export const briefRules: Migration = {
  name: '021-brief-rules',
  sql: `
    alter table profiles add column brief_rules jsonb not null default '{}';
    create or replace trigger count_match_change before update on profiles for each row when (
      (old.profession, old.license_states, old.multistate_from, old.specialties, old.shifts,
        old.travel_pref, old.max_commute_miles, old.home_lat, old.home_lng, old.brief_rules)
      is distinct from
      (new.profession, new.license_states, new.multistate_from, new.specialties, new.shifts,
        new.travel_pref, new.max_commute_miles, new.home_lat, new.home_lng, new.brief_rules)
    ) execute function count_match_change();

    create table seen_jobs (
      user_id uuid not null references users on delete cascade,
      job_id uuid not null references jobs on delete cascade,
      -- The user's date when a Feed or a list of matches first showed it.
      shown_on date,
      viewed_at timestamptz,
      primary key (user_id, job_id)
    );
    create index seen_jobs_job on seen_jobs (job_id);

    drop index jobs_by_change;
    create index jobs_by_change on jobs (changed_in, id) include (
      status, profession, license_state_required, specialty, shifts, job_type, lat, lng, posted_at,
      recruiter_id, facility, level, pay_min, pay_max, pay_unit, look_alike_key
    );
  `,
};
