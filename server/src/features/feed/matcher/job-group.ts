import type { Box, Point } from '@hjs/domain/rules/distance';

export interface Posting extends Point {
  id: string;
  postedMs: number;
}

/** A group's jobs, newest first, one array per field: a scan then reads memory in order. */
export interface Columns extends Box {
  newestMs: number;
  ids: string[];
  postedMs: number[];
  lats: number[];
  lngs: number[];
}

function toColumns(postings: Posting[]) {
  postings.sort((one, other) => other.postedMs - one.postedMs);
  const columns: Columns = {
    south: Infinity,
    north: -Infinity,
    west: Infinity,
    east: -Infinity,
    newestMs: postings[0]?.postedMs ?? -Infinity,
    ids: postings.map(({ id }) => id),
    postedMs: postings.map(({ postedMs }) => postedMs),
    lats: postings.map(({ lat }) => lat),
    lngs: postings.map(({ lng }) => lng),
  };
  for (const { lat, lng } of postings) {
    columns.south = Math.min(columns.south, lat);
    columns.north = Math.max(columns.north, lat);
    columns.west = Math.min(columns.west, lng);
    columns.east = Math.max(columns.east, lng);
  }
  return columns;
}

/** Open jobs that differ only in place and age, so that one bound holds for all of them. */
export class JobGroup {
  private readonly postings = new Map<string, Posting>();
  private sorted: Columns | null = null;

  add(posting: Posting) {
    this.postings.set(posting.id, posting);
    this.sorted = null;
  }

  remove(id: string) {
    this.postings.delete(id);
    this.sorted = null;
  }

  get columns() {
    return (this.sorted ??= toColumns([...this.postings.values()]));
  }
}
