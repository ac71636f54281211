/**
 * A digest of the reader's rules and aliases. Stored jobs are read again when it changes, and its
 * test gives the new value after each edit.
 */
export const READER_VERSION = 'f2ec9acf80d9';
