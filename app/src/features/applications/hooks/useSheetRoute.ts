import { useNavigation, type NavigationContainerRef } from '@react-navigation/native';
import { useEffect } from 'react';

import type { RootRoutes } from '@/routes/routes';

import { useApplyStore } from '../apply-store';

const CREDENTIAL_FORMS: (string | undefined)[] = ['AddCredential', 'RenewCredential'];

/** The sheet is drawn outside every screen, where `useNavigation` gives the container. */
const useContainer = () => useNavigation<NavigationContainerRef<RootRoutes>>();

/** A function to call before opening a credential's form from the sheet, which would cover it. */
export function useLeaveSheet() {
  const container = useContainer();
  return () =>
    useApplyStore.setState({ isOpen: false, reopensOn: container.getCurrentRoute()?.key ?? null });
}

/**
 * Opens the sheet again on coming back from that form. Any other move, such as a browser's Back or
 * a tapped notification, closes it, so that it never stands over another screen.
 */
export function useSheetFollowsRoute() {
  const container = useContainer();
  useEffect(
    () =>
      container.addListener('state', () => {
        const route = container.getCurrentRoute();
        useApplyStore.setState(({ reopensOn }) => ({
          isOpen: route?.key === reopensOn,
          reopensOn: CREDENTIAL_FORMS.includes(route?.name) ? reopensOn : null,
        }));
      }),
    [container],
  );
}
