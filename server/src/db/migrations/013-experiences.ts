import type { Migration } from '../migrate';

export const experiences: Migration = {
  name: '013-experiences',
  sql: `
    create table experiences (
      id uuid primary key default gen_random_uuid(),
      user_id uuid not null references users on delete cascade,
      employer text not null,
      title text not null,
      unit text,
      start_date date not null,
      end_date date
    );
    create index experiences_user on experiences (user_id);
  `,
};
