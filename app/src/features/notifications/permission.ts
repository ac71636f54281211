import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';

import { toast } from '@/components/feedback/toast';
import { notifier } from '@/device/notifications';
import type { NotificationPermission } from '@/device/notifier-types';

const EXPLAINED_KEY = 'notifications-explained';

interface PermissionState {
  /** Null until the system has been asked. */
  permission: NotificationPermission | null;
  explaining: boolean;
}

const UNKNOWN: PermissionState = { permission: null, explaining: false };

export const usePermissionStore = create<PermissionState>(() => UNKNOWN);

export const usePermission = () => usePermissionStore((now) => now.permission);

export async function refreshPermission() {
  const permission = await notifier.permission().catch(() => 'unavailable' as const);
  usePermissionStore.setState({ permission });
  return permission;
}

async function explainOnce() {
  if ((await refreshPermission()) !== 'askable') return;
  if ((await AsyncStorage.getItem(EXPLAINED_KEY)) !== null) return;
  await AsyncStorage.setItem(EXPLAINED_KEY, 'yes');
  usePermissionStore.setState({ explaining: true });
}

/** Call when notifications first matter. It explains them once, and only if the system can ask. */
export function askForNotifications() {
  // The banner makes the same offer, should this fail.
  explainOnce().catch(() => undefined);
}

export const closeExplanation = () => usePermissionStore.setState({ explaining: false });

/** Shows the system's own prompt. */
export function promptForNotifications() {
  closeExplanation();
  notifier.requestPermission().then(refreshPermission, toast.error);
}

export function forgetPermission() {
  usePermissionStore.setState(UNKNOWN);
  return AsyncStorage.removeItem(EXPLAINED_KEY);
}
