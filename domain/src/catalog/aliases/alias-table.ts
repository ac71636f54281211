/**
 * What people type for the ids of one catalog, as comma-separated phrases. Case, hyphens and
 * slashes do not matter, and "&" equals "and". The longest phrase wins, so "cardiac ICU" is not
 * read as "ICU". The tables are model-compiled and have not been reviewed by a clinician.
 */
export interface AliasTable<Id extends string> {
  /** A phrase in capitals ("OR", "PT") is also a word or a state: a title must capitalize it. */
  names: Record<Id, string>;
  /** Phrases that decide a title only when nothing else does. */
  hints: Partial<Record<Id, string>>;
  /** Phrases that hold a name or a hint but mean none of the ids. */
  falseFriends: string;
}
