import { StatusBar } from 'expo-status-bar';
import { useEffect } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { watchConnection } from '@/api/connection';
import { watchUnreportedSignOut } from '@/api/sign-out-report';
import { watchLinks } from '@/device/page';
import type { Feature } from '@/navigation/feature';
import { openPath } from '@/navigation/open-path';
import { registerFeatureData } from '@/store/local-data';
import { restoreSession, useSessionStore, useUserId } from '@/store/session';

import { QueryProvider } from './QueryProvider';
import { SessionGate } from './SessionGate';

export function AppRoot({ features }: { features: readonly Feature[] }) {
  const restoring = useSessionStore((now) => now.status === 'restoring');
  const userId = useUserId();

  useEffect(() => {
    registerFeatureData(features);
    void restoreSession();
  }, [features]);
  useEffect(() => watchConnection(), []);
  useEffect(() => (restoring ? undefined : watchUnreportedSignOut()), [restoring]);
  useEffect(() => watchLinks(openPath), []);

  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <StatusBar style="light" />
        {!restoring && (
          <QueryProvider key={userId} userId={userId}>
            <SessionGate features={features} />
          </QueryProvider>
        )}
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
