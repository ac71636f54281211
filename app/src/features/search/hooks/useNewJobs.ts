import type { FoundJob } from '@hjs/domain/schemas/search';
import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';

import { useMarkSeen } from '@/api/saved-searches';

/**
 * Tells the server that a saved search's new jobs have been shown, and keeps them as new for the
 * rest of this visit. `latest` is undefined until the server has answered.
 */
export function useNewJobs(searchId: string, latest: FoundJob[] | undefined) {
  const [shown, setShown] = useState<FoundJob[]>([]);
  const more = latest?.filter((job) => !shown.some(({ id }) => id === job.id)) ?? [];
  if (more.length > 0) setShown([...more, ...shown]);

  const { mutate: markSeen } = useMarkSeen(searchId);
  const isFocused = useIsFocused();
  useEffect(() => {
    if (isFocused && latest?.length) markSeen(latest.map(({ id }) => id));
  }, [isFocused, latest, markSeen]);
  return shown;
}
