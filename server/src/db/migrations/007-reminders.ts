import type { Migration } from '../migrate';

export const reminders: Migration = {
  name: '007-reminders',
  sql: `
    -- The ledger: a row is written with the notification that it stands for.
    create table sent_reminders (
      credential_id uuid not null references credentials on delete cascade,
      expires_on date not null,
      threshold integer not null,
      sent_at timestamptz not null,
      primary key (credential_id, expires_on, threshold)
    );

    -- When to look at a user's plan again. A spare row costs one look, and sends nothing.
    create table reminder_checks (
      id uuid primary key default gen_random_uuid(),
      user_id uuid not null references users on delete cascade,
      due_at timestamptz not null
    );
    create index reminder_checks_due on reminder_checks (due_at);
    create index reminder_checks_user on reminder_checks (user_id);

    -- Triggers, so that no writer of the plan's inputs can forget. They only add rows, so they
    -- never wait for a check under way, and that check cannot overwrite them.
    create function check_reminders_soon() returns trigger language plpgsql as $$
    begin
      insert into reminder_checks (user_id, due_at)
      select user_id, 'epoch' from credentials
      where user_id = (to_jsonb(new) ->> tg_argv[0])::uuid limit 1;
      return null;
    end $$;

    create trigger replan after insert or update of expires_on on credentials
      for each row execute function check_reminders_soon('user_id');
    create trigger replan after update of time_zone on users
      for each row when (old.time_zone <> new.time_zone)
      execute function check_reminders_soon('id');
    create trigger replan after insert or update of shifts on profiles
      for each row execute function check_reminders_soon('user_id');
    create trigger replan after insert or update of reminder_hour on notification_settings
      for each row execute function check_reminders_soon('user_id');
  `,
};
