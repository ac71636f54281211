import type { Migration } from '../migrate';

export const files: Migration = {
  name: '002-files',
  sql: `
    create table files (
      id uuid primary key default gen_random_uuid(),
      owner_id uuid not null references users on delete cascade,
      path text not null,
      name text not null,
      mime text not null,
      bytes integer not null,
      created_at timestamptz not null,
      seen_attached_at timestamptz
    );
    create index files_owner on files (owner_id);
    create index files_last_seen on files (coalesce(seen_attached_at, created_at));

    -- Stored bytes that have no row in files: an upload under way, or a deleted file.
    create table file_trash (
      path text primary key,
      remove_at timestamptz not null
    );

    -- However a row goes, with its owner's account too, its bytes follow.
    create function trash_file() returns trigger language plpgsql as $$
      begin
        insert into file_trash values (old.path, 'epoch') on conflict do nothing;
        return null;
      end
    $$;
    create trigger files_trash after delete on files for each row execute function trash_file();
  `,
};
