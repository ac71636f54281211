import { useQuery } from '@tanstack/react-query';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect, type ReactNode } from 'react';

import { meQuery, useTimeZoneSync } from '@/api/account';
import { signOut } from '@/api/auth';
import { useMeta } from '@/api/meta';
import { EmptyState } from '@/components/feedback/EmptyState';
import { ErrorBoundary } from '@/components/feedback/ErrorBoundary';
import { MissingData } from '@/components/feedback/QueryView';
import { AppFrame } from '@/components/layout/AppFrame';
import { HeaderBand, HeaderTitle } from '@/components/layout/HeaderBand';
import { Screen } from '@/components/layout/Screen';
import { Button } from '@/components/ui/Button';
import { SignInScreen } from '@/features/auth/screens/SignInScreen';
import { OnboardingScreen } from '@/features/profile/screens/OnboardingScreen';
import { useForeground } from '@/hooks/useForeground';
import { restoreSession, useSessionStore } from '@/store/session';

import { AppNavigator } from './AppNavigator';

/** Chooses between sign-in, onboarding and the app itself. */
export function SessionGate() {
  const status = useSessionStore((now) => now.status);
  const sampleData = useMeta().data?.sampleData ?? false;
  useEffect(() => SplashScreen.hide(), []);

  return (
    <AppFrame sampleData={sampleData}>
      <ErrorBoundary>
        {status === 'signed-in' ? (
          <Account />
        ) : status === 'unreadable' ? (
          <UnreadableSession />
        ) : (
          <SignInScreen expired={status === 'expired'} />
        )}
      </ErrorBoundary>
    </AppFrame>
  );
}

function Account() {
  const me = useQuery(meQuery);
  useTimeZoneSync();

  const needsOnboarding = me.data?.user.role === 'candidate' && me.data.profile === null;
  // A stored "no profile yet" may be out of date, so it waits for the server's word.
  const unconfirmed = needsOnboarding && me.isFetching && !me.isFetchedAfterMount;
  if (!me.data || unconfirmed) {
    return (
      <Waiting stuck={me.isError}>
        <MissingData query={me} />
      </Waiting>
    );
  }
  if (needsOnboarding) return <OnboardingScreen />;
  return <AppNavigator role={me.data.user.role} />;
}

function UnreadableSession() {
  const retry = () => void restoreSession();
  useForeground(retry);
  return (
    <Waiting stuck>
      <EmptyState
        icon="lock-closed-outline"
        title="Your sign-in couldn't be read"
        message="Unlock your phone and try again. Nothing has been lost."
        action={{ label: 'Try again', onPress: retry }}
      />
    </Waiting>
  );
}

function Waiting({ stuck, children }: { stuck: boolean; children: ReactNode }) {
  return (
    <Screen
      header={
        <HeaderBand radius={24}>
          <HeaderTitle large title="Healthcare Job Search" />
        </HeaderBand>
      }
    >
      {children}
      {stuck && <Button label="Sign out" variant="plain" onPress={() => void signOut()} />}
    </Screen>
  );
}
