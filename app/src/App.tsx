import * as SplashScreen from 'expo-splash-screen';

import { FEATURES } from '@/features/all';
import { AppRoot } from '@/providers/AppRoot';

// The splash screen stays until the stored session and its queries have been read.
void SplashScreen.preventAutoHideAsync();

export function App() {
  return <AppRoot features={FEATURES} />;
}
