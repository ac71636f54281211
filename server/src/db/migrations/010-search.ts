import type { Migration } from '../migrate';

export const search: Migration = {
  name: '010-search',
  sql: `
    -- Written with the job, by searchTermsOf.
    alter table jobs add column search_terms tsvector not null default '';
    alter table jobs alter column search_terms set statistics 1000;
    -- Every search reads the whole pending list, so it is kept short.
    create index jobs_by_term on jobs using gin (search_terms)
      with (gin_pending_list_limit = 512) where status = 'open';
    -- These three answer a search by place alone without reading the table.
    create index jobs_by_position on jobs (lat, lng)
      include (profession, posted_at, id) where status = 'open';
    create index jobs_newest on jobs (posted_at desc, id)
      include (profession, lat, lng) where status = 'open';
    create index jobs_newest_by_role on jobs (profession, posted_at desc, id)
      include (lat, lng) where status = 'open';

    -- Editions number the states of the job list, so that one number says all that a saved search
    -- has seen. This row holds the edition that is still taking changes.
    create table open_edition (
      singleton boolean primary key default true check (singleton),
      edition bigint not null
    );
    insert into open_edition (edition) values (1);

    -- The edition since which searches have found the job as it is now.
    alter table jobs add column listed_in bigint;
    create index jobs_by_edition on jobs (listed_in) where status = 'open';

    -- What searches found before a job was edited or closed, from listed_in to before replaced_in.
    create table past_listings (
      job_id uuid not null references jobs on delete cascade,
      listed_in bigint not null,
      replaced_in bigint not null,
      search_terms tsvector not null,
      lat double precision not null,
      lng double precision not null,
      posted_at timestamptz not null,
      primary key (job_id, listed_in)
    );
    create index past_listings_replaced on past_listings (replaced_in);

    create function list_job() returns trigger language plpgsql as $$
      begin
        -- Held until the write commits, so an edition cannot close with a change still unseen.
        perform pg_advisory_xact_lock_shared(hashtextextended('editions', 0));
        select edition into new.listed_in from open_edition;
        if old.status = 'open' and old.listed_in < new.listed_in then
          insert into past_listings values (
            old.id, old.listed_in, new.listed_in, old.search_terms, old.lat, old.lng, old.posted_at
          );
        end if;
        return new;
      end
    $$;
    -- A restored job brings its edition along.
    create trigger list_new_job before insert on jobs for each row
      when (new.listed_in is null) execute function list_job();
    create trigger list_changed_job before update on jobs for each row when (
      (old.status, old.search_terms, old.lat, old.lng)
      is distinct from (new.status, new.search_terms, new.lat, new.lng)
    ) execute function list_job();

    create table saved_searches (
      id uuid primary key default gen_random_uuid(),
      user_id uuid not null references users on delete cascade,
      name text not null,
      frequency text not null,
      query jsonb not null,
      place text,
      seen_edition bigint not null,
      new_job_ids uuid[] not null default '{}',
      -- The latest local date whose digest is done.
      served_on date not null,
      -- When the scheduler next looks at it.
      due_at timestamptz not null,
      last_run_at timestamptz not null,
      created_at timestamptz not null
    );
    create index saved_searches_user on saved_searches (user_id);
    create index saved_searches_due on saved_searches (due_at);
    create index saved_searches_seen on saved_searches (seen_edition);

    -- 06:00 has moved, so the scheduler works the time out again.
    create function review_digests() returns trigger language plpgsql as $$
      begin
        update saved_searches set due_at = last_run_at where user_id = new.id;
        return null;
      end
    $$;
    create trigger review_digests after update of time_zone on users for each row
      when (old.time_zone <> new.time_zone) execute function review_digests();
  `,
};
