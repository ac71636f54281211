import type { Feature } from '@/navigation/feature';

import { FeedScreen } from './screens/FeedScreen';

export const feed: Feature = { tabs: { Feed: { component: FeedScreen } } };
