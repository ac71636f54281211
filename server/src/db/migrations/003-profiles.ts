import type { Migration } from '../migrate';

export const profiles: Migration = {
  name: '003-profiles',
  sql: `
    create table profiles (
      user_id uuid primary key references users on delete cascade,
      display_name text not null,
      profession text not null,
      license_states text[] not null,
      multistate_from text,
      specialties text[] not null,
      shifts text[] not null,
      travel_pref text not null,
      max_commute_miles integer not null,
      home_lat double precision,
      home_lng double precision,
      home_city text,
      resume_file_id uuid references files,
      visibility jsonb not null,
      check ((home_lat is null) = (home_lng is null))
    );
    create index profiles_resume on profiles (resume_file_id) where resume_file_id is not null;
  `,
};
