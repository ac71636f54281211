import { LIMITS } from '@hjs/domain/limits';
import type { Context } from '../../context';
import { tooManyRequests } from '../../http/api-error';
import { perContext } from '../../per-context';

const uploadsUnderWay = perContext(() => new Map<string, number>());

/** An upload is held in memory, so each user gets a fixed number of them in one process. */
export async function inUploadSlot<Result>(
  ctx: Context,
  userId: string,
  upload: () => Promise<Result>,
) {
  const counts = uploadsUnderWay(ctx);
  const count = () => counts.get(userId) ?? 0;
  if (count() >= LIMITS.uploadsAtOnce)
    throw tooManyRequests('Wait for your other uploads to finish.');
  counts.set(userId, count() + 1);
  try {
    return await upload();
  } finally {
    if (count() > 1) counts.set(userId, count() - 1);
    else counts.delete(userId);
  }
}
