import { NavigationContext } from '@react-navigation/native';
import { useContext, useEffect, useEffectEvent } from 'react';

export interface Refetchable {
  isEnabled?: boolean;
  refetch: (options?: { cancelRefetch: boolean }) => Promise<unknown>;
}

/** Asks again each time the screen is shown: it stays mounted behind others, so nothing else would. */
export function useRefetchOnFocus(query: Refetchable) {
  const screen = useContext(NavigationContext);
  const refetch = useEffectEvent(() => {
    if (query.isEnabled !== false) void query.refetch({ cancelRefetch: false });
  });

  useEffect(() => {
    if (screen?.isFocused()) refetch();
    return screen?.addListener('focus', () => refetch());
  }, [screen]);
}
