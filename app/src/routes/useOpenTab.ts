import { CommonActions, useNavigation } from '@react-navigation/native';

import { TAB_PATHS, type TabName, type TabRoutes } from './routes';

/** Closes what covers the tabs and shows `screen` in its tab, with the tab's first screen behind. */
export function tabAction(screen: string, params?: object) {
  const tab = (Object.keys(TAB_PATHS) as TabName[]).find((name) => screen in TAB_PATHS[name]);
  const initial = tab !== undefined && Object.keys(TAB_PATHS[tab])[0] === screen;
  const inStack = { screen, params, initial, pop: true };
  return CommonActions.navigate('Tabs', { screen: tab, params: inStack }, { pop: true });
}

type ParamsOf<Name extends keyof TabRoutes> = undefined extends TabRoutes[Name]
  ? [params?: TabRoutes[Name]]
  : [params: TabRoutes[Name]];

/** A function that opens a tab, or a screen in a tab's stack, from anywhere. */
export function useOpenTab() {
  const navigation = useNavigation();
  return <Name extends keyof TabRoutes>(screen: Name, ...[params]: ParamsOf<Name>) =>
    navigation.dispatch(tabAction(screen, params));
}
