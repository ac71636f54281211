import { isDeepStrictEqual } from 'node:util';
import { LIMITS } from '@hjs/domain/limits';
import { savedSearchPath } from '@hjs/domain/links';
import { digestDate, nextDigestAt } from '@hjs/domain/rules/digests';
import {
  completeQuery,
  type DigestFrequency,
  type SavedSearch,
  type SavedSearchChanges,
  type SavedSearchInput,
} from '@hjs/domain/schemas/search';
import type { Context } from '../../context';
import type { Db } from '../../db/database';
import { withLock } from '../../db/locks';
import type { UserRow } from '../../db/tables/accounts';
import type { SavedSearchRow } from '../../db/tables/search';
import { found, limitReached, notFound } from '../../http/api-error';
import { withdrawNotices } from '../notifications/notify';
import { closeVersion } from './list-versions';

export const searchesOf = (db: Db, userId: string) => db('savedSearches').where({ userId });

export const requireSavedSearch = async (db: Db, userId: string, id: string) =>
  found(await searchesOf(db, userId).where({ id }).first(), 'saved search');

export const presentSavedSearch = (row: SavedSearchRow): SavedSearch => ({
  id: row.id,
  userId: row.userId,
  name: row.name,
  frequency: row.frequency,
  query: completeQuery(row.query),
  place: row.place,
  lastRunAt: row.lastRunAt.toISOString(),
});

type Owner = Pick<UserRow, 'id' | 'timeZone'>;

/** For a search that owes nothing up to `now`. */
export function scheduleFrom(now: Date, frequency: DigestFrequency, timeZone: string) {
  const servedOn = digestDate(now, timeZone);
  return { servedOn, dueAt: nextDigestAt(servedOn, frequency, timeZone) };
}

const withAllSeen = async (trx: Db, now: Date) => ({
  seenVersion: await closeVersion(trx),
  newJobIds: [],
  lastRunAt: now,
});

export const saveSearch = (ctx: Context, owner: Owner, input: SavedSearchInput) =>
  withLock(ctx.db, `saved-searches:${owner.id}`, async (trx) => {
    const saved = await searchesOf(trx, owner.id).pluck('id');
    if (saved.length >= LIMITS.savedSearches) {
      throw limitReached(`You can save up to ${LIMITS.savedSearches} searches. Delete one first.`);
    }
    const now = ctx.clock.now();
    const [row] = await trx('savedSearches').insert(
      {
        ...input,
        ...scheduleFrom(now, input.frequency, owner.timeZone),
        ...(await withAllSeen(trx, now)),
        query: completeQuery(input.query),
        userId: owner.id,
        createdAt: now,
      },
      '*',
    );
    return found(row, 'saved search');
  });

export const editSearch = (ctx: Context, owner: Owner, id: string, changes: SavedSearchChanges) =>
  ctx.db.transaction(async (trx) => {
    const own = () => searchesOf(trx, owner.id).where({ id });
    const old = found(await own().forUpdate().first(), 'saved search');
    const { name = old.name, frequency = old.frequency } = changes;
    const before = completeQuery(old.query);
    const query = completeQuery(changes.query ?? before);
    const hasMoved = query.lat !== before.lat || query.lng !== before.lng;
    const { place = hasMoved ? null : old.place } = changes;
    const now = ctx.clock.now();
    const [row] = await own().update(
      {
        name,
        frequency,
        query,
        place,
        ...(frequency !== old.frequency && scheduleFrom(now, frequency, owner.timeZone)),
        ...(!isDeepStrictEqual(query, before) && (await withAllSeen(trx, now))),
      },
      '*',
    );
    return found(row, 'saved search');
  });

export const deleteSearch = (ctx: Context, userId: string, id: string) =>
  ctx.db.transaction(async (trx) => {
    const deleted = await searchesOf(trx, userId).where({ id }).delete();
    if (deleted === 0) throw notFound('saved search');
    await withdrawNotices(trx, { userId, url: savedSearchPath(id) });
  });

/** Jobs that a digest has announced since these were shown stay new. */
export async function markSeen(db: Db, userId: string, id: string, jobIds: string[]) {
  const left = 'array(select id from unnest(new_job_ids) as id where id <> all(?::uuid[]))';
  const changed = await searchesOf(db, userId)
    .where({ id })
    .update({ newJobIds: db.raw(left, [jobIds]) });
  if (changed === 0) throw notFound('saved search');
}
