import { useEffect } from 'react';
import { BackHandler, Platform } from 'react-native';

/** Gives Android's back button to `onBack`, for steps that are not screens of the navigator. */
export function useHardwareBack(onBack: (() => void) | undefined) {
  useEffect(() => {
    if (!onBack || Platform.OS !== 'android') return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      onBack();
      return true;
    });
    return () => subscription.remove();
  }, [onBack]);
}
