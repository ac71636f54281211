import type { Migration } from '../migrate';

export const jobReadings: Migration = {
  name: '020-job-readings',
  sql: `
    -- What the job's row said when it was last imported: as a whole, and part by part.
    alter table jobs add column import_hash text, add column import_digests jsonb;

    -- The reading that stored jobs have had, or are being given in the order of their ids.
    create table job_reading (
      singleton boolean primary key default true check (singleton),
      -- Null in a new installation, whose jobs need no second reading.
      version text,
      -- Null once every job has been read.
      next_job_id uuid
    );
    insert into job_reading (version) select case when exists (select from jobs) then '0.1.0' end;
  `,
};
