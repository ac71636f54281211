import type { Profile } from '@hjs/domain/schemas/profile';

export type ProfileRow = Omit<Profile, 'compactStates'>;

declare module 'knex/types/tables' {
  interface Tables {
    profiles: ProfileRow;
  }
}
