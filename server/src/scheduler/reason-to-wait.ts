import type { Context } from '../context';

/** Why background work must not start now, if there is a reason. */
export function reasonToWait({ disk, clock }: Context) {
  if (disk.isLow()) return 'The disk is nearly full';
  if (clock.isInDoubt?.()) return 'The clock has jumped ahead';
  return undefined;
}
