import { useEffect, useEffectEvent } from 'react';

import { useMe } from '@/api/account';
import { signOut } from '@/api/auth';
import { ApiError, hasCode, mayHaveArrived } from '@/api/errors';
import { useAcceptInvite } from '@/api/invites';
import { EmptyState } from '@/components/feedback/EmptyState';
import { ErrorState } from '@/components/feedback/ErrorState';
import { CardSkeletons } from '@/components/feedback/Skeleton';
import { DetailHeader } from '@/components/layout/DetailHeader';
import { Screen } from '@/components/layout/Screen';
import { Button } from '@/components/ui/Button';
import { confirmSignOut } from '@/features/account/confirm-sign-out';
import { useOnline } from '@/hooks/useOnline';
import { openPath } from '@/routes/open-path';
import type { ScreenProps } from '@/routes/routes';

const NEW_LINK = 'Ask the recruiter for a new link.';

const DEAD_ENDS: Partial<Record<string, { title: string; message: string }>> = {
  invite_used: {
    title: 'This invite has already been used',
    message: 'If you accepted it, the conversation is in your Inbox.',
  },
  invite_expired: { title: 'This invite has expired', message: NEW_LINK },
  recruiter_blocked: {
    title: 'You have blocked this recruiter',
    message: 'To accept, unblock them in Profile and open the link again.',
  },
  not_found: { title: 'This invite link is not valid', message: NEW_LINK },
  forbidden: {
    title: 'Invites are for candidates',
    message: 'You are signed in as a recruiter, so this link has not been used up.',
  },
};

/** Accepts the invite as it opens, and gives way to the conversation. */
export function InviteScreen({ route, navigation }: ScreenProps<'Invite'>) {
  const { token } = route.params;
  const { email, role } = useMe().user;
  const { mutate: accept, data, error, isIdle, variables } = useAcceptInvite(token);

  const online = useOnline();
  const tryAccepting = () => accept(variables ?? false);
  const acceptIfDue = useEffectEvent(() => {
    if (isIdle || (online && mayHaveArrived(error))) tryAccepting();
  });
  useEffect(() => acceptIfDue(), [online]);
  useEffect(() => {
    if (data) navigation.replace('Conversation', { id: data.conversationId });
  }, [data, navigation]);

  async function switchAccount() {
    if (!(await confirmSignOut(role))) return;
    void signOut();
    openPath(`/invite/${token}`);
  }
  const switchButton = (
    <Button
      label="Use another account"
      variant="secondary"
      size="large"
      onPress={() => void switchAccount()}
    />
  );

  const back = { label: 'Back', onPress: () => navigation.goBack() };
  const deadEnd = error instanceof ApiError ? DEAD_ENDS[error.code] : undefined;
  return (
    <Screen header={<DetailHeader title="Invitation to chat" />}>
      {!error ? (
        <CardSkeletons />
      ) : deadEnd ? (
        <>
          <EmptyState icon="link-outline" {...deadEnd} action={back} />
          {hasCode(error, 'forbidden') && switchButton}
        </>
      ) : hasCode(error, 'confirm_required') ? (
        <>
          <EmptyState
            icon="help-circle-outline"
            title="Is this invite for you?"
            message={`${error.message} You are signed in as ${email}.`}
          />
          <Button label="Accept with this account" size="large" onPress={() => accept(true)} />
          {switchButton}
          <Button label="Not now" variant="plain" onPress={back.onPress} />
        </>
      ) : (
        <ErrorState error={error} onRetry={tryAccepting} />
      )}
    </Screen>
  );
}
