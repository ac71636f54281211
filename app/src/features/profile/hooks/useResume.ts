import { useQuery } from '@tanstack/react-query';

import { fileDetailsQuery } from '@/api/files';
import { useProfile, useUpdateProfile } from '@/api/profile';

/** The profile's resume. `name` is known offline too, once it has been loaded. */
export function useResume() {
  const { resumeFileId: fileId } = useProfile();
  const update = useUpdateProfile();
  const details = useQuery({
    ...fileDetailsQuery(fileId ?? ''),
    enabled: fileId !== null,
    meta: { persist: true },
  });
  return {
    fileId,
    name: details.data?.name ?? 'Resume',
    save: (resumeFileId: string | null) => update.mutateAsync({ resumeFileId }),
  };
}
