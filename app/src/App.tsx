import { QueryClientProvider } from '@tanstack/react-query';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useState, type ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { watchConnection } from '@/api/connection';
import { keepQueryCache } from '@/api/query-cache';
import { createQueryClient } from '@/api/query-client';
import { watchUnreportedSignOut } from '@/api/sign-out-report';
import { useQuestion } from '@/components/feedback/confirm';
import { toast } from '@/components/feedback/toast';
import { clearDownloads } from '@/device/local-files';
import { notifier } from '@/device/notifications';
import { forgetApplying } from '@/features/applications/apply-store';
import { clearDrafts } from '@/features/conversations/drafts';
import { clearOutbox } from '@/features/conversations/outbox';
import { backgroundRefresh } from '@/features/notifications/background-refresh';
import { forgetPermission } from '@/features/notifications/permission';
import { receive } from '@/features/notifications/push-service';
import { clearTray } from '@/features/notifications/tray';
import { SessionGate } from '@/navigation/SessionGate';
import { followLinks } from '@/routes/follow-links';
import { registerLocalData } from '@/store/local-data';
import { onSessionEnd, restoreSession, useSessionStore, useUserId } from '@/store/session';

// The splash screen stays until the stored session and its queries have been read.
void SplashScreen.preventAutoHideAsync();

// What the features keep on the phone. Not in an effect: a background task draws nothing, yet may
// be the first to learn that the account is gone.
registerLocalData(
  clearDownloads,
  clearDrafts,
  clearOutbox,
  clearTray,
  forgetApplying,
  forgetPermission,
  backgroundRefresh.stop,
);

// Nor this: a reminder must also show over the sign-in screen of an expired session.
notifier.onArrival(receive);

// What was said to one account, or asked of it, is not for whoever holds the phone next.
onSessionEnd(() => {
  toast.hide();
  useQuestion.getState()?.answer(false);
});

export function App() {
  const restoring = useSessionStore((now) => now.status === 'restoring');
  const userId = useUserId();

  useEffect(() => void restoreSession(), []);
  useEffect(() => watchConnection(), []);
  useEffect(() => (restoring ? undefined : watchUnreportedSignOut()), [restoring]);
  useEffect(() => followLinks(), []);

  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <StatusBar style="light" />
        {!restoring && (
          <QueryProvider key={userId} userId={userId}>
            <SessionGate />
          </QueryProvider>
        )}
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

/** One account's queries, restored before anything draws. Give it the user's id as its key. */
function QueryProvider({ userId, children }: { userId?: string; children: ReactNode }) {
  const [queryClient] = useState(createQueryClient);
  const [ready, setReady] = useState(userId === undefined);

  useEffect(() => {
    if (userId === undefined) return;
    const { stop, restored } = keepQueryCache(queryClient, userId);
    void restored.then(() => setReady(true));
    return stop;
  }, [queryClient, userId]);

  return <QueryClientProvider client={queryClient}>{ready && children}</QueryClientProvider>;
}
