import type { Feature } from '@/navigation/feature';

import { notifications } from './notifications/feature';
import { onboarding } from './onboarding/feature';

/** Every feature of the app, one to a line. */
// prettier-ignore
export const FEATURES: readonly Feature[] = [
  onboarding,
  notifications,
];
