export const READER_VERSION = '1';
