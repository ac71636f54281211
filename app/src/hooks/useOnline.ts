import { onlineManager } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';

const subscribe = (onChange: () => void) => onlineManager.subscribe(onChange);
const isOnline = () => onlineManager.isOnline();

/** Whether the server can be reached, as far as the app knows. */
export const useOnline = (): boolean => useSyncExternalStore(subscribe, isOnline);
