import type { Migration } from '../migrate';

export const applying: Migration = {
  name: '022-applying',
  sql: `
    alter table applications
      add column cover_note text,
      add column external_pay text,
      add column last_shared_profile jsonb,
      add column awaits_email boolean not null default false;
    create index applications_by_status on applications (job_id, status, created_at desc, id)
      include (user_id);
    create index applications_awaiting_email on applications (job_id) where awaits_email;

    update applications set last_shared_profile = jsonb_build_object(
      'displayName', display_name, 'profession', profession, 'licenseStates', license_states,
      'multistateFrom', multistate_from, 'specialties', specialties, 'shifts', shifts
    ) from profiles
    where profiles.user_id = applications.user_id and job_id is not null
      and (status in ('withdrawn', 'saved') or hidden_from_status is not null);

    alter table users add column applicants_emailed_at timestamptz;
  `,
};
