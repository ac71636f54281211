import {
  findFocusedRoute,
  getStateFromPath,
  StackActions,
  type LinkingOptions,
  type NavigationContainerRef,
} from '@react-navigation/native';
import { useEffect } from 'react';
import { Platform } from 'react-native';

import { BASE_PATH, usePendingPath } from '@/routes/open-path';
import { ROOT_PATHS, TAB_PATHS, type RootRoutes } from '@/routes/routes';
import { tabAction } from '@/routes/useOpenTab';

const tabs = Object.entries(TAB_PATHS).map(
  ([tab, screens]) => [tab, { initialRouteName: Object.keys(screens)[0], screens }] as const,
);

export const linking: LinkingOptions<RootRoutes> = {
  // On a phone, links arrive through `openPath`, so that they can wait for sign-in.
  enabled: Platform.OS === 'web',
  prefixes: [],
  config: {
    path: BASE_PATH,
    // A screen that a link opens has the tabs behind it, so Back always leads somewhere.
    initialRouteName: 'Tabs',
    screens: { Tabs: { screens: Object.fromEntries(tabs) }, ...ROOT_PATHS },
  },
};

/** A path that this role has no screen for is dropped. */
function open(navigation: NavigationContainerRef<RootRoutes>, path: string) {
  const state = getStateFromPath(`/${BASE_PATH}${path}`, linking.config);
  const route = state && findFocusedRoute(state);
  const root = navigation.getRootState();
  if (!route || !root) return;
  const tab = state.routes.at(-1)?.state?.routes.at(-1);
  if (tab) {
    const hasTab = root.routes[0]?.state?.routeNames?.includes(tab.name);
    if (hasTab) navigation.dispatch(tabAction(route.name, route.params));
    return;
  }
  const shown = navigation.getCurrentRoute();
  const isShown =
    shown?.name === route.name && JSON.stringify(shown.params) === JSON.stringify(route.params);
  if (isShown || !root.routeNames.includes(route.name)) return;
  navigation.dispatch(StackActions.push(route.name, route.params));
}

/** Opens what `openPath` asked for, once. */
export function usePendingPathOpener(
  navigation: NavigationContainerRef<RootRoutes>,
  ready: boolean,
) {
  const path = usePendingPath();
  useEffect(() => {
    if (!ready || path === null) return;
    usePendingPath.setState(null, true);
    open(navigation, path);
  }, [navigation, ready, path]);
}
