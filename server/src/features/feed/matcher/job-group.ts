import { outranks } from '@hjs/domain/rules/brief';
import type { Box, Point } from '@hjs/domain/rules/distance';
import { emptyBox, stretch } from './boxes';

export interface Posting extends Point {
  id: string;
  postedMs: number;
}

/** A group's jobs in the order of a brief, packed so that a scan reads memory in sequence. */
export interface PackedJobs {
  extent: Box;
  ids: string[];
  /** Three numbers for each id: when it was posted, its latitude and its longitude. */
  facts: number[];
}

const newestFirst = (one: Posting, other: Posting) =>
  outranks(one.postedMs, one.id, other.postedMs, other.id) ? -1 : 1;

function pack(postings: Posting[]) {
  const packed: PackedJobs = { extent: emptyBox(), ids: [], facts: [] };
  for (const posting of postings.sort(newestFirst)) {
    packed.ids.push(posting.id);
    packed.facts.push(posting.postedMs, posting.lat, posting.lng);
    stretch(packed.extent, posting);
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
