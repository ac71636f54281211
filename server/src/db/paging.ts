import { LIMITS } from '@hjs/domain/limits';
import type { List } from '@hjs/domain/schemas/fields';

interface Pageable<Row> {
  limit(count: number): { offset(count: number): PromiseLike<Row[]> };
}

/** One page of an ordered query. It reads one row more instead of counting them all. */
export async function readPage<Row>(
  query: Pageable<Row>,
  page: number,
  size: number = LIMITS.pageSize,
): Promise<List<Row>> {
  const rows = await query.limit(size + 1).offset((page - 1) * size);
  const more = rows.length > size && page < LIMITS.lastPage;
  return { items: rows.slice(0, size), ...(more && { nextPage: page + 1 }) };
}
