import type { Migration } from '../migrate';

export const notifications: Migration = {
  name: '006-notifications',
  sql: `
    -- A user without a row has the defaults.
    create table notification_settings (
      user_id uuid primary key references users on delete cascade,
      reminder_hour integer,
      email boolean not null,
      muted_kinds text[] not null
    );

    create table devices (
      id uuid primary key default gen_random_uuid(),
      user_id uuid not null references users on delete cascade,
      token text not null unique,
      platform text not null,
      -- Signing out of this session removes the device; the session merely expiring does not.
      session_id uuid references sessions on delete set null,
      registered_at timestamptz not null
    );
    create index devices_user on devices (user_id);
    create index devices_session on devices (session_id);

    create table notifications (
      id uuid primary key default gen_random_uuid(),
      user_id uuid not null references users on delete cascade,
      kind text not null,
      key text not null,
      title text not null,
      body text not null,
      url text not null,
      reminder_ids text[] not null,
      withdrawn boolean not null default false,
      created_at timestamptz not null,
      unique (user_id, key)
    );
    create index notifications_about on notifications (user_id, url);
    create index notifications_age on notifications (created_at);

    -- What each device has yet to take. A cursor would skip a row that commits late.
    create table deliveries (
      device_id uuid not null references devices on delete cascade,
      notification_id uuid not null references notifications on delete cascade,
      primary key (device_id, notification_id)
    );
    create index deliveries_notification on deliveries (notification_id);
  `,
};
