import type { Feature } from '@/navigation/feature';

import { ApplyHost } from './components/ApplyHost';
import { forgetApplying } from './store';

export const apply: Feature = {
  effects: [{ component: ApplyHost, role: 'candidate' }],
  clearLocalData: forgetApplying,
};
