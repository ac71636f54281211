import { outranks } from '@hjs/domain/rules/brief';
import type { Box, Point } from '@hjs/domain/rules/distance';

export interface Posting extends Point {
  id: string;
  postedMs: number;
}

/** A group's jobs in the order of a brief, packed so that a scan reads memory in sequence. */
export interface PackedJobs extends Box {
  ids: string[];
  /** Three numbers for each id: when it was posted, its latitude and its longitude. */
  facts: number[];
}

const newestFirst = (one: Posting, other: Posting) =>
  outranks(one.postedMs, one.id, other.postedMs, other.id) ? -1 : 1;

function pack(postings: Posting[]) {
  const packed: PackedJobs = { south: 90, north: -90, west: 180, east: -180, ids: [], facts: [] };
  for (const { id, postedMs, lat, lng } of postings.sort(newestFirst)) {
    packed.ids.push(id);
    packed.facts.push(postedMs, lat, lng);
    packed.south = Math.min(packed.south, lat);
    packed.north = Math.max(packed.north, lat);
    packed.west = Math.min(packed.west, lng);
    packed.east = Math.max(packed.east, lng);
  }
  return packed;
}

/** Open jobs that differ only in place and age, so that one bound holds for all of them. */
export class JobGroup {
  private readonly postings = new Map<string, Posting>();
  private packed: PackedJobs | null = null;

  add(posting: Posting) {
    this.postings.set(posting.id, posting);
    this.packed = null;
  }

  remove(id: string) {
    this.postings.delete(id);
    this.packed = null;
  }

  get jobs() {
    return (this.packed ??= pack([...this.postings.values()]));
  }
}
