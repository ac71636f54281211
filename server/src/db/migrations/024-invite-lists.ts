import type { Migration } from '../migrate';

export const inviteLists: Migration = {
  name: '024-invite-lists',
  sql: `
    alter table invites add column typed_email text, add column dismissed_at timestamptz;
    create index invites_typed on invites (expires_at) where typed_email is not null;
  `,
};
