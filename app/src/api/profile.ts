import { profileApi } from '@hjs/domain/api/profile';
import type { Profile, ProfileChanges, ProfileInput } from '@hjs/domain/schemas/profile';
import { useMutation, useQueryClient } from '@tanstack/react-query';

import { meQuery, useMe } from './account';
import { call } from './client';

/** The candidate's profile. For screens that only candidates reach. */
export function useProfile(): Profile {
  const { profile } = useMe();
  if (!profile) throw new Error('useProfile is for screens of an onboarded candidate.');
  return profile;
}

function useProfileMutation<Body>(mutationFn: (body: Body) => Promise<Profile>) {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn,
    // Quick taps reach the server in the order in which they were made.
    scope: { id: 'profile' },
    onSuccess: async (profile) => {
      // An answer that is still on its way predates this save.
      await queryClient.cancelQueries(meQuery);
      queryClient.setQueryData(meQuery.queryKey, (me) => me && { ...me, profile });
      // The brief, search results, previews and reminders all follow the profile.
      void queryClient.invalidateQueries();
    },
  });
}

export const useSaveProfile = () =>
  useProfileMutation((body: ProfileInput) => call(profileApi.save, { body }));

/** Changes only the given fields. */
export const useUpdateProfile = () =>
  useProfileMutation((body: ProfileChanges) => call(profileApi.update, { body }));
