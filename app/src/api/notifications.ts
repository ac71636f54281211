import { notificationsApi } from '@hjs/domain/api/notifications';
import {
  withSettingsChanges,
  type NotificationSettingsChanges,
} from '@hjs/domain/schemas/notification';
import { useMutation, useMutationState, useQuery, useQueryClient } from '@tanstack/react-query';

import { toast } from '@/components/feedback/toast';

import { call } from './client';

const KEY = ['notification-settings'];

export const useNotificationSettings = () =>
  useQuery({
    queryKey: KEY,
    queryFn: ({ signal }) => call(notificationsApi.settings, { signal }),
    meta: { persist: true },
  });

/** The settings as the user has just set them. A change that fails is undone, with a message. */
export function useEditableNotificationSettings() {
  const queryClient = useQueryClient();
  const query = useNotificationSettings();
  const { mutate } = useMutation({
    mutationKey: KEY,
    // Quick taps reach the server in the order in which they were made.
    scope: { id: 'notification-settings' },
    mutationFn: (body: NotificationSettingsChanges) =>
      call(notificationsApi.updateSettings, { body }),
    async onSuccess(saved) {
      await queryClient.cancelQueries({ queryKey: KEY });
      queryClient.setQueryData(KEY, saved);
    },
    onError: toast.error,
  });
  const unsaved = useMutationState({
    filters: { mutationKey: KEY, status: 'pending' },
    select: ({ state }) => state.variables as NotificationSettingsChanges,
  });
  const data = query.data && unsaved.reduce(withSettingsChanges, query.data);
  return { query: { ...query, data }, change: mutate };
}
