import {
  getStateFromPath,
  StackActions,
  type NavigationContainerRef,
} from '@react-navigation/native';
import { useEffect } from 'react';

import { BASE_PATH, usePendingPath } from './open-path';
import type { RouteTable } from './route-table';
import type { Routes } from './routes';

/** Opens what `openPath` asked for, once. A path that this role has no screen for is dropped. */
export function usePendingPathOpener(
  navigation: NavigationContainerRef<Routes>,
  links: RouteTable['links'],
  ready: boolean,
) {
  const path = usePendingPath();
  useEffect(() => {
    if (!ready || path === null) return;
    usePendingPath.setState(null, true);

    const route = getStateFromPath(`/${BASE_PATH}${path}`, links)?.routes.at(-1);
    if (!route) return;
    const tab = route.state?.routes.at(-1);
    if (tab) {
      navigation.dispatch(StackActions.popTo('Tabs', { screen: tab.name, params: tab.params }));
      return;
    }
    const shown = navigation.getCurrentRoute();
    const isShown =
      shown?.name === route.name && JSON.stringify(shown.params) === JSON.stringify(route.params);
    if (!isShown) navigation.dispatch(StackActions.push(route.name, route.params));
  }, [navigation, links, ready, path]);
}
