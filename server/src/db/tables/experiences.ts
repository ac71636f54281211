import type { Experience } from '@hjs/domain/schemas/profile';

export interface ExperienceRow extends Experience {
  userId: string;
}

declare module 'knex/types/tables' {
  interface Tables {
    experiences: ExperienceRow;
  }
}
