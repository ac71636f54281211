import type { Course, Credential } from '@hjs/domain/schemas/credential';

export type CredentialRow = Omit<Credential, 'status'>;

export type CourseRow = Course & { userId: string };

declare module 'knex/types/tables' {
  interface Tables {
    credentials: CredentialRow;
    courses: CourseRow;
  }
}
