import { profileApi } from '@hjs/domain/api/profile';
import { withRuleChanges } from '@hjs/domain/rules/brief-rules';
import type { BriefRuleChanges, BriefRules } from '@hjs/domain/schemas/brief-rules';
import type { Profile, ProfileChanges, ProfileInput } from '@hjs/domain/schemas/profile';
import { useMutation, useMutationState, useQueryClient } from '@tanstack/react-query';

import { meQuery, useMe } from './account';
import { call } from './client';

/** The candidate's profile. For screens that only candidates reach. */
export function useProfile(): Profile {
  const { profile } = useMe();
  if (!profile) throw new Error('useProfile is for screens of an onboarded candidate.');
  return profile;
}

const MUTATION_KEY = ['profile'];

function useProfileMutation<Body>(mutationFn: (body: Body) => Promise<Profile>) {
  const queryClient = useQueryClient();
  return useMutation({
    mutationKey: MUTATION_KEY,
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

/** The brief rules as the user has just set them. A change that fails is undone. */
export function useBriefRules(onError: (error: unknown) => void) {
  const { mutateAsync: update } = useUpdateProfile();
  const unsaved = useMutationState({
    filters: { mutationKey: MUTATION_KEY, status: 'pending' },
    select: ({ state }) => (state.variables as ProfileChanges).briefRules,
  });
  return {
    rules: unsaved.reduce<BriefRules>(withRuleChanges, useProfile().briefRules),
    change: (briefRules: BriefRuleChanges) => void update({ briefRules }).catch(onError),
  };
}
