import { boxAround, milesBetween, type Point } from '@hjs/domain/rules/distance';
import type { TypedFastBitSet as BitSet } from 'typedfastbitset';
import { entryOf } from '../feed/matcher/job-index';
import type { Area } from '../jobs/terms/conditions';
import { emptyLike } from './postings';

type Position = Point & { slots: number[] };

/** Where the jobs are. They share the positions of towns and ZIP codes, so each is tested once. */
export class Positions {
  private readonly byKey = new Map<string, Position>();
  private readonly byDegreeNorth = new Map<number, Position[]>();

  add({ lat, lng }: Point, slot: number) {
    entryOf(this.byKey, `${lat} ${lng}`, () => {
      const position = { lat, lng, slots: [] };
      entryOf(this.byDegreeNorth, Math.floor(lat), () => []).push(position);
      return position;
    }).slots.push(slot);
  }

  /** A new set of those of `among` that are in the area. */
  within(among: BitSet, area: Area) {
    const { south, north, west, east } = boxAround(area, area.miles);
    const inside = emptyLike(among);
    for (let degree = Math.floor(south); degree <= north; degree++) {
      for (const position of this.byDegreeNorth.get(degree) ?? []) {
        const { lng, slots } = position;
        if (lng < west || lng > east || milesBetween(area, position) > area.miles) continue;
        for (const slot of slots) if (among.has(slot)) inside.add(slot);
      }
    }
    return inside;
  }
}
