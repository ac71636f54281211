import type { StoredFile } from '@hjs/domain/schemas/file';
import { useIsMutating, useMutation, useQueryClient } from '@tanstack/react-query';
import { useEffect, useRef, useState } from 'react';

import { errorMessage } from '@/api/errors';
import { fileDetailsQuery } from '@/api/files';
import { toast } from '@/components/feedback/toast';
import { pickFile } from '@/device/file-picker';
import type { FileSource, PickedFile } from '@/device/picked-file';
import { useUnloadWarning } from '@/device/page';
import { onSessionEnd } from '@/store/session';

import { uploadFile } from '../transfer';

const mutationKey = ['upload'];

/** Whether a file is on its way, which a form must wait for. */
export const useIsUploading = () => useIsMutating({ mutationKey }) > 0;

interface UploadOptions {
  pdfOnly: boolean;
  /** For a form, which has asked before it is left, and has no use for the file afterwards. */
  cancelOnLeave?: boolean;
}

/**
 * Picks a file, uploads it and hands it to `onUploaded`. It carries on after the screen is left,
 * until sign-out, and a toast then tells how it ended.
 */
export function useFileUpload(
  { pdfOnly, cancelOnLeave }: UploadOptions,
  onUploaded: (file: StoredFile) => unknown,
) {
  const queryClient = useQueryClient();
  const [progress, setProgress] = useState(0);
  const [error, setError] = useState<unknown>(null);
  const transfer = useRef<AbortController>(undefined);
  const hasLeft = useRef(false);
  useEffect(() => {
    hasLeft.current = false;
    return () => {
      hasLeft.current = true;
      if (cancelOnLeave) transfer.current?.abort();
    };
  }, [cancelOnLeave]);

  const upload = useMutation({
    mutationKey,
    mutationFn: ({ picked, signal }: { picked: PickedFile; signal: AbortSignal }) =>
      uploadFile(picked, { pdfOnly, signal, onProgress: setProgress }),
    onSuccess: (file) => {
      queryClient.setQueryData(fileDetailsQuery(file.id).queryKey, file);
      return onUploaded(file);
    },
  });

  useUnloadWarning(upload.isPending);

  async function pickAndUpload(source: FileSource) {
    const controller = (transfer.current = new AbortController());
    const { signal } = controller;
    const stopWatching = onSessionEnd(() => controller.abort());
    setError(null);
    setProgress(0);
    try {
      const picked = await pickFile(source, pdfOnly);
      const file = picked && (await upload.mutateAsync({ picked, signal }));
      if (file && hasLeft.current) toast.success(`${file.name} uploaded`);
    } catch (failure) {
      if (signal.aborted) return;
      if (hasLeft.current) toast.error(`Your file was not saved. ${errorMessage(failure)}`);
      else setError(failure);
    } finally {
      stopWatching();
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
