import type { Migration } from '../migrate';

export const searchIndex: Migration = {
  name: '025-search-index',
  sql: String.raw`
    -- Searches are answered from memory, so these have no reader.
    drop index jobs_by_position, jobs_newest, jobs_newest_by_role, jobs_by_edition;
    drop trigger list_new_job on jobs;
    drop trigger list_changed_job on jobs;
    drop function list_job;

    -- The description's words move to job_words, as stored jobs are read again.
    alter table jobs
      alter column search_terms set statistics -1,
      alter column search_terms type tsvector using regexp_replace(
        regexp_replace(search_terms::text, '''[^_'' ]+''', '', 'g'),
        '''(?:title|place)_([^'']+)''', '\& \1', 'g'
      )::tsvector;

    -- Apart from the job, and mostly out of line, so that listing many matches reads few pages.
    create table job_words (
      job_id uuid primary key references jobs on delete cascade,
      words text collate "C" not null
    );
    alter table job_words alter column words set storage external;
    create index job_words_by_word on job_words using gin (string_to_array(words, ' '))
      with (gin_pending_list_limit = 2048);
    alter index job_words_by_word alter column 1 set statistics 0;

    -- Versions number the states of the job list, so that one number says all that a saved search
    -- has seen. This row holds the version that is still taking changes.
    alter table open_edition rename to job_list_version;
    alter table job_list_version rename column edition to version;
    alter table saved_searches rename column seen_edition to seen_version;
    alter table jobs rename column listed_in to list_version;

    -- Terms of the old kind cannot tell what a search now matches, so an edited job counts as old.
    update jobs set list_version = first.version
    from (select job_id, min(listed_in) as version from past_listings group by job_id) as first
    where id = first.job_id;
    drop table past_listings;

    -- What searches found before a job was edited, from list_version to before replaced_in.
    create table job_history (
      job_id uuid not null references jobs on delete cascade,
      list_version bigint not null,
      replaced_in bigint not null,
      search_terms tsvector not null,
      lat double precision not null,
      lng double precision not null,
      pay_min numeric(9, 2),
      pay_max numeric(9, 2),
      primary key (job_id, list_version)
    );
    create index job_history_replaced on job_history (replaced_in);

    create function version_job() returns trigger language plpgsql as $$
      begin
        -- A job that gets a new release's terms is no news, and its old terms tell nothing.
        if tg_op = 'UPDATE' and exists (
          select from job_reading where next_job_id is not null or version = '0.1.0'
        ) then return new; end if;
        -- Held until the write commits, so a version cannot close with a change still unseen.
        perform pg_advisory_xact_lock_shared(hashtextextended('job-list-version', 0));
        select version into new.list_version from job_list_version;
        if old.list_version < new.list_version then
          insert into job_history values (
            old.id, old.list_version, new.list_version, old.search_terms, old.lat, old.lng,
            old.pay_min, old.pay_max
          );
        end if;
        return new;
      end
    $$;
    -- A restored job brings its version along.
    create trigger version_new_job before insert on jobs for each row
      when (new.list_version is null) execute function version_job();
    -- Closing and reopening make no new version of a job.
    create trigger version_changed_job before update on jobs for each row when (
      (old.search_terms, old.lat, old.lng, old.pay_min, old.pay_max)
        is distinct from (new.search_terms, new.lat, new.lng, new.pay_min, new.pay_max)
    ) execute function version_job();
  `,
};
