import type { List } from '@hjs/domain/schemas/fields';
import type { InfiniteData } from '@tanstack/react-query';

/** Spread into `useInfiniteQuery` for an endpoint that answers `{items, nextPage}`. */
export const paging = {
  initialPageParam: 1,
  getNextPageParam: (last: { nextPage?: number }) => last.nextPage,
};

/** The items of all loaded pages. One that a change has pushed onto the next page is kept once. */
export function pagedItemsBy<Item>(
  data: InfiniteData<List<Item>> | undefined,
  idOf: (item: Item) => string,
): Item[] | undefined {
  const items = data?.pages.flatMap((page) => page.items);
  return items && [...new Map(items.map((item) => [idOf(item), item])).values()];
}

export const pagedItems = <Item extends { id: string }>(
  data: InfiniteData<List<Item>> | undefined,
) => pagedItemsBy(data, ({ id }) => id);
