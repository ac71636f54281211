import type { Notice, NotificationKind } from '@hjs/domain/schemas/notification';
import { useEffect, useEffectEvent } from 'react';

import { pushService } from '../push-service';

/** Calls `listener` when news of this kind reaches the app, whether or not it may be shown. */
export function useNotificationArrival(kind: NotificationKind, listener: (notice: Notice) => void) {
  const hear = useEffectEvent(listener);
  useEffect(
    () =>
      pushService.onReceive((notice) => {
        if (notice.kind === kind) hear(notice);
      }),
    [kind],
  );
}
