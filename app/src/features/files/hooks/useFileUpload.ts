import type { StoredFile } from '@hjs/domain/schemas/file';
import { useIsMutating, useMutation, useQueryClient } from '@tanstack/react-query';
import { useEffect, useRef, useState } from 'react';

import { fileDetailsQuery } from '@/api/files';
import { pickFile } from '@/device/file-picker';
import type { FileSource, PickedFile } from '@/device/picked-file';

import { uploadFile } from '../transfer';

const mutationKey = ['upload'];

/** Whether a file is on its way, which a form must wait for. */
export const useIsUploading = () => useIsMutating({ mutationKey }) > 0;

/** Picks a file, uploads it and hands it to `onUploaded`. Leaving the screen cancels it. */
export function useFileUpload(pdfOnly: boolean, onUploaded: (file: StoredFile) => unknown) {
  const queryClient = useQueryClient();
  const [progress, setProgress] = useState(0);
  const [error, setError] = useState<unknown>(null);
  const transfer = useRef<AbortController>(undefined);
  useEffect(() => () => transfer.current?.abort(), []);

  const upload = useMutation({
    mutationKey,
    mutationFn: ({ picked, signal }: { picked: PickedFile; signal: AbortSignal }) =>
      uploadFile(picked, { pdfOnly, signal, onProgress: setProgress }),
    onSuccess: (file) => {
      queryClient.setQueryData(fileDetailsQuery(file.id).queryKey, file);
      return onUploaded(file);
    },
  });

  async function pickAndUpload(source: FileSource) {
    const { signal } = (transfer.current = new AbortController());
    setError(null);
    setProgress(0);
    try {
      const picked = await pickFile(source, pdfOnly);
      if (picked) await upload.mutateAsync({ picked, signal });
    } catch (failure) {
      if (!signal.aborted) setError(failure);
    }
  }

  return {
    start: (source: FileSource) => void pickAndUpload(source),
    cancel: () => transfer.current?.abort(),
    /** From 0 to 1, or null while nothing is being sent. */
    progress: upload.isPending ? progress : null,
    error,
  };
}
