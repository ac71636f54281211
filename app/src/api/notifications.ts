import { notificationsApi } from '@hjs/domain/api/notifications';
import {
  withSettingsChanges,
  type NotificationSettingsChanges,
} from '@hjs/domain/schemas/notification';
import { useMutation, useMutationState, useQuery, useQueryClient } from '@tanstack/react-query';

import { call } from './client';
import { queryKeys } from './query-keys';

export const useNotificationSettings = () =>
  useQuery({
    queryKey: queryKeys.notificationSettings,
    queryFn: ({ signal }) => call(notificationsApi.settings, { signal }),
    meta: { persist: true },
  });

/** The settings as the user has just set them. A change that fails is undone. */
export function useEditableNotificationSettings(onError: (error: unknown) => void) {
  const queryClient = useQueryClient();
  const query = useNotificationSettings();
  const { mutate } = useMutation({
    mutationKey: queryKeys.notificationSettings,
    // Quick taps reach the server in the order in which they were made.
    scope: { id: 'notification-settings' },
    mutationFn: (body: NotificationSettingsChanges) =>
      call(notificationsApi.updateSettings, { body }),
    async onSuccess(saved) {
      await queryClient.cancelQueries({ queryKey: queryKeys.notificationSettings });
      queryClient.setQueryData(queryKeys.notificationSettings, saved);
    },
    onError,
  });
  const unsaved = useMutationState({
    filters: { mutationKey: queryKeys.notificationSettings, status: 'pending' },
    select: ({ state }) => state.variables as NotificationSettingsChanges,
  });
  const data = query.data && unsaved.reduce(withSettingsChanges, query.data);
  return { query: { ...query, data }, change: mutate };
}
