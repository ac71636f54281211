import type { Notice } from '@hjs/domain/schemas/notification';
import { useEffect, useEffectEvent } from 'react';

import { pushService } from '../push-service';

/** Calls `listener` when news reaches the app, whether or not it may be shown. */
export function useNotificationArrival(listener: (notice: Notice) => void) {
  const hear = useEffectEvent(listener);
  useEffect(() => pushService.onReceive((notice) => hear(notice)), []);
}
