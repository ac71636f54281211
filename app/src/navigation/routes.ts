import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

import type { TabName } from './tabs';

/** Every screen above the tabs, with its params. Each feature adds its own in its `feature.ts`. */
export interface ScreenParams {
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
}

/** The params of the tabs that take any; extended in the same way. */
export interface TabParams {
  Feed: undefined;
}

export type Routes = { [Name in keyof ScreenParams]: ScreenParams[Name] };

export type TabRoutes = {
  [Name in TabName]: Name extends keyof TabParams ? TabParams[Name] | undefined : undefined;
};

export type ScreenProps<Name extends keyof Routes> = NativeStackScreenProps<Routes, Name>;

declare global {
  // eslint-disable-next-line @typescript-eslint/no-namespace -- how `useNavigation` learns the routes
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type
    interface RootParamList extends Routes {}
  }
}
