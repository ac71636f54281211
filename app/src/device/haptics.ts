import * as Haptics from 'expo-haptics';

// A phone without a haptic engine rejects; the tap itself must still work.
const ignore = () => undefined;

export const haptics = {
  tap: () => void Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Light).catch(ignore),
  success: () =>
    void Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success).catch(ignore),
};
