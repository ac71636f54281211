/** Knex skips undefined values in an update, and refuses one that has nothing else. */
export const hasChanges = (changes: object) =>
  Object.values(changes).some((value) => value !== undefined);
