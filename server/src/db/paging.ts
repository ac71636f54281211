import { LIMITS } from '@hjs/domain/limits';
import type { List } from '@hjs/domain/schemas/fields';

/** Sorts before every id, so a walk in the order of ids starts from it. */
export const FIRST_ID = '00000000-0000-0000-0000-000000000000';

interface Pageable<Row> {
  limit(count: number): { offset(count: number): PromiseLike<Row[]> };
}

/** Takes the rows from a page's first to one past its last. */
function toPage<Row>(rows: Row[], page: number, size: number): List<Row> {
  const more = rows.length > size && page < LIMITS.lastPage;
  return { items: rows.slice(0, size), ...(more && { nextPage: page + 1 }) };
}

/** One page of an ordered query. It reads one row more instead of counting them all. */
export const readPage = async <Row>(
  query: Pageable<Row>,
  page: number,
  size: number = LIMITS.pageSize,
) => toPage(await query.limit(size + 1).offset((page - 1) * size), page, size);

/** One page of a list that is in memory. */
export const pageOf = <Row>(rows: readonly Row[], page: number, size: number = LIMITS.pageSize) =>
  toPage(rows.slice((page - 1) * size, page * size + 1), page, size);
