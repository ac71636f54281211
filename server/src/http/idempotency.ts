import { createCipheriv, createDecipheriv, createHmac, randomBytes } from 'node:crypto';
import { IDEMPOTENCY_HEADER } from '@hjs/domain/api/endpoint';
import { LIMITS } from '@hjs/domain/limits';
import { HOUR_MS, MINUTE_MS } from '@hjs/domain/rules/calendar';
import { id } from '@hjs/domain/schemas/fields';
import type { Request } from 'express';
import type { Context } from '../context';
import type { DueWork } from '../scheduler/due-work';
import { ApiError, invalidField } from './api-error';

const CIPHER = 'aes-256-gcm';

/** A first try with no answer after this long was cut short, and nobody knows how far it got. */
const LONGEST_RUN_MS = MINUTE_MS;

const derive = (key: string, ...parts: unknown[]) =>
  createHmac('sha256', key).update(JSON.stringify(parts)).digest();

// An answer can hold an invite's token, which is stored nowhere else.
function encrypt(key: string, answer: unknown) {
  const nonce = randomBytes(12);
  const cipher = createCipheriv(CIPHER, derive(key, 'answer'), nonce);
  const text = Buffer.concat([cipher.update(JSON.stringify(answer)), cipher.final()]);
  return Buffer.concat([nonce, cipher.getAuthTag(), text]).toString('base64');
}

function decrypt(key: string, encrypted: string): unknown {
  const bytes = Buffer.from(encrypted, 'base64');
  const cipher = createDecipheriv(CIPHER, derive(key, 'answer'), bytes.subarray(0, 12));
  cipher.setAuthTag(bytes.subarray(12, 28));
  return JSON.parse(Buffer.concat([cipher.update(bytes.subarray(28)), cipher.final()]).toString());
}

const keyUsed = (outcome: string) =>
  new ApiError(409, 'key_used', `${outcome} Check before you send this again.`);

export function idempotencyKeyOf(req: Request) {
  const key = id.optional().safeParse(req.get(IDEMPOTENCY_HEADER));
  if (!key.success) throw invalidField(IDEMPOTENCY_HEADER, 'Send a random UUID.');
  return key.data;
}

/** Runs `create` at most once for each idempotency key, and gives a repeat the first answer. */
export async function createOnce(
  ctx: Context,
  req: Request,
  { userId, checkedBody }: { userId: string; checkedBody: unknown },
  create: () => unknown,
) {
  const key = idempotencyKeyOf(req);
  if (key === undefined) return create();

  const createdAt = ctx.clock.now();
  const mine = { userId, keyHash: derive(key, 'key').toString('base64') };
  const requestHash = derive(key, 'request', req.path, checkedBody).toString('base64');
  const stored = () => ctx.db('receipts').where(mine);
  const claimed = await ctx
    .db('receipts')
    .insert({ ...mine, requestHash, createdAt }, 'userId')
    .onConflict()
    .ignore();

  if (claimed.length === 0) {
    const first = await stored().first();
    if (!first?.answer) {
      throw first && createdAt.getTime() - first.createdAt.getTime() > LONGEST_RUN_MS
        ? keyUsed('Your earlier try may have been saved.')
        : new ApiError(409, 'in_progress', 'This is still being saved. Try again in a moment.');
    }
    if (first.requestHash === requestHash) return decrypt(key, first.answer);
    throw keyUsed('Your earlier try was saved after all, without your latest changes.');
  }

  let answer: unknown;
  try {
    answer = await create();
  } catch (error) {
    await stored().delete();
    throw error;
  }
  await stored().update({ answer: encrypt(key, answer ?? null) });
  return answer;
}

export const idempotencyKeyCleanUp: DueWork = {
  name: 'idempotency key clean-up',
  async run({ db, clock }) {
    const oldest = new Date(clock.now().getTime() - LIMITS.idempotencyKeyHours * HOUR_MS);
    await db('receipts').where('createdAt', '<', oldest).delete();
  },
};
