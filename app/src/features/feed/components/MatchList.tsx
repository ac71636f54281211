import type { PayUnit } from '@hjs/domain/catalog/work';
import type { Feed, MatchSort } from '@hjs/domain/schemas/feed';
import { useState } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { useMatches } from '@/api/feed';
import { pagedItemsBy } from '@/api/paging';
import { EmptyState } from '@/components/feedback/EmptyState';
import { QueryList } from '@/components/feedback/QueryList';
import { Chip } from '@/components/ui/Chip';
import { space } from '@/theme/tokens';

import { noNewsSince } from '../wording';
import { FeedCard } from './FeedCard';

interface Order {
  sort: MatchSort;
  payUnit?: PayUnit;
}

const PAY_ORDERS: Record<PayUnit, string> = {
  hour: 'Hourly pay',
  week: 'Weekly pay',
  year: 'Yearly pay',
};

/** Every match in an order of the user's choice, or only the new ones. */
export function MatchList({ feed, only }: { feed: Feed; only?: 'new' }) {
  const [order, setOrder] = useState<Order>({ sort: 'score' });
  const query = useMatches({ only, ...order });
  // Remembered, so that the choices stay while another order loads.
  const [payUnits, setPayUnits] = useState<PayUnit[]>([]);
  const loadedUnits = query.data?.pages[0]?.payUnits;
  if (loadedUnits && loadedUnits !== payUnits) setPayUnits(loadedUnits);

  const orders: [string, Order][] = [
    ['Best match', { sort: 'score' }],
    ['Newest', { sort: 'newest' }],
    ...payUnits.map((payUnit): [string, Order] => [PAY_ORDERS[payUnit], { sort: 'pay', payUnit }]),
  ];
  return (
    <QueryList
      query={query}
      items={pagedItemsBy(query.data, ({ job }) => job.id)}
      keyOf={({ job }) => job.id}
      renderItem={(item) => <FeedCard item={item} />}
      header={
        !only && (
          <ScrollView
            horizontal
            showsHorizontalScrollIndicator={false}
            role="radiogroup"
            aria-label="Sort by"
            style={styles.bar}
            contentContainerStyle={styles.orders}
          >
            {orders.map(([label, one]) => (
              <Chip
                key={label}
                kind="radio"
                label={label}
                selected={one.sort === order.sort && one.payUnit === order.payUnit}
                onPress={() => setOrder(one)}
              />
            ))}
          </ScrollView>
        )
      }
      empty={
        <EmptyState
          icon="checkmark-done-outline"
          title={only ? noNewsSince(feed) : 'No matches left'}
          message="A match shows here as soon as it is posted."
        />
      }
    />
  );
}

const styles = StyleSheet.create({
  bar: { marginHorizontal: -space.lg, marginTop: -space.md, marginBottom: -space.xs },
  orders: { gap: space.xs, paddingHorizontal: space.lg },
});
