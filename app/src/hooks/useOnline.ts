import { onlineManager } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';

const isOnline = () => onlineManager.isOnline();

/** Whether the server can be reached, as far as the app knows. */
export const useOnline = (): boolean => useSyncExternalStore(onlineManager.subscribe, isOnline);
