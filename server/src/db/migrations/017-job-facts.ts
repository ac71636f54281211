import type { Migration } from '../migrate';

export const jobFacts: Migration = {
  name: '017-job-facts',
  sql: String.raw`
    -- Without case, spacing or punctuation. The ranges mean the same in every locale.
    create function comparable(words text) returns text language sql immutable
      return regexp_replace(
        lower(coalesce(words, '')), '[^0-9a-z\u00c0-\u1fff\u2070-\U0010ffff]+', '', 'g'
      );

    alter table jobs
      add column zip text,
      add column level text not null default 'staff',
      add column requirements jsonb not null
        default '{"required": [], "later": [], "preferred": [], "experienceMonths": null}',
      add column weeks integer,
      add column hours_per_week numeric(5, 2),
      add column url text,
      add column expires_on date,
      add column closed_by text,
      add column quotes jsonb not null default '[]',
      add column entered_facts text[] not null default '{}';

    -- A change of type fills a column in the one pass that the key needs, far quicker than an update.
    drop index jobs_by_change;
    alter table jobs rename column shift to shifts;
    alter table jobs
      alter column shifts type text[] using array_remove(array[shifts], null),
      alter column shifts set default '{}',
      alter column shifts set not null,
      -- Nothing tells what a person entered in an imported job, so all that it states is kept.
      alter column entered_facts type text[] using array_remove(array[
        'profession',
        case when specialty is not null then 'specialty' end,
        case when shifts is not null then 'shifts' end,
        case when job_type <> 'staff' or import_key is null then 'jobType' end
      ], null),
      alter column closed_by type text
        using case when status = 'closed' and import_key is null then 'person' end,
      add column look_alike_key uuid not null generated always as (md5(
      comparable(title) || '|' || comparable(facility) || '|' || comparable(city) || '|' || state
      || '|' || comparable(unit) || '|' || coalesce(specialty, '') || '|' || job_type
      || ('day' = any(shifts))::text || ('night' = any(shifts))::text
      || ('evening' = any(shifts))::text || ('rotating' = any(shifts))::text
      || ('weekend' = any(shifts))::text
    )::uuid) stored;
    create index jobs_by_change on jobs (changed_in, id) include (
      status, profession, license_state_required, specialty, shifts, job_type, lat, lng, posted_at,
      recruiter_id
    );
    create index jobs_look_alike on jobs (look_alike_key, recruiter_id);
    create index jobs_expiring on jobs (expires_on) where status = 'open' and expires_on is not null;

    update applications set terms = terms || jsonb_build_object(
      'shifts', array_remove(array[terms ->> 'shift'], null)
    ) where terms is not null;

    -- Apart from the job, so that listing it again rewrites neither its row nor its indexes.
    create table job_listings (
      job_id uuid primary key references jobs on delete cascade,
      listed_at timestamptz not null,
      -- Its days have run out, so it is not looked at again until it is listed.
      has_ended boolean not null default false,
      -- When the recruiter was last told that the job is about to close.
      warned_at timestamptz
    );
    create index job_listings_running on job_listings (listed_at) where not has_ended;
    insert into job_listings (job_id, listed_at, has_ended)
    select id, now(), status = 'closed' from jobs;
  `,
};
