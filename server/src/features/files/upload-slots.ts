import { LIMITS } from '@hjs/domain/limits';
import pLimit from 'p-limit';
import type { Context } from '../../context';
import { tooManyRequests } from '../../http/api-error';
import { limitPerKey } from '../../limit-per-key';
import { perContext } from '../../per-context';

const READ_AT_ONCE = { perUser: 2, large: 16 };

/** Smaller ones, such as most resumes, never wait for other people's uploads. */
const LARGE_BYTES = 1024 * 1024;

const slotsOf = perContext(() => ({
  underWay: new Map<string, number>(),
  perUser: limitPerKey(READ_AT_ONCE.perUser),
  large: pLimit(READ_AT_ONCE.large),
}));

/** An upload is held in memory, so only a few are read at once. The others wait, unread. */
export async function inUploadSlot<Result>(
  ctx: Context,
  { userId, bytes }: { userId: string; bytes: number },
  upload: () => Promise<Result>,
) {
  const { underWay, perUser, large } = slotsOf(ctx);
  const count = () => underWay.get(userId) ?? 0;
  if (count() >= LIMITS.uploadsAtOnce)
    throw tooManyRequests('Wait for your other uploads to finish.');
  underWay.set(userId, count() + 1);
  try {
    return await perUser(userId, () => (bytes < LARGE_BYTES ? upload() : large(upload)));
  } finally {
    if (count() > 1) underWay.set(userId, count() - 1);
    else underWay.delete(userId);
  }
}
