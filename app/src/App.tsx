import * as SplashScreen from 'expo-splash-screen';

import { FEATURES } from '@/features/all';
import { AppRoot } from '@/providers/AppRoot';
import { registerFeatureData } from '@/store/local-data';

// The splash screen stays until the stored session and its queries have been read.
void SplashScreen.preventAutoHideAsync();

// A background task draws nothing, yet may be the first to learn that the account is gone.
registerFeatureData(FEATURES);

export function App() {
  return <AppRoot features={FEATURES} />;
}
