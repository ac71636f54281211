import type { Role } from '@hjs/domain/schemas/user';
import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import {
  DefaultTheme,
  NavigationContainer,
  useNavigationContainerRef,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useMemo, useState, type ReactElement } from 'react';
import { Platform } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { ErrorBoundary } from '@/components/feedback/ErrorBoundary';
import { colors } from '@/theme/tokens';

import type { Feature } from './feature';
import { routeTable, type RouteTable } from './route-table';
import type { Routes, TabRoutes } from './routes';
import { TabBar } from './TabBar';
import { usePendingPathOpener } from './usePendingPathOpener';

const Stack = createNativeStackNavigator<Routes>();
const Tabs = createBottomTabNavigator<TabRoutes>();

const theme = {
  ...DefaultTheme,
  colors: { ...DefaultTheme.colors, primary: colors.brand, background: colors.page },
};
const documentTitle = { formatter: () => 'Healthcare Job Search' };

const guarded = ({ children }: { children: ReactElement }) => (
  <ErrorBoundary>{children}</ErrorBoundary>
);

/** The signed-in app: a role's tabs, and one stack above them that any tab can reach. */
export function AppNavigator({ features, role }: { features: readonly Feature[]; role: Role }) {
  const { tabs, screens, effects, links } = useMemo(
    () => routeTable(features, role),
    [features, role],
  );
  // On a phone, links arrive through `openPath`, so that they can wait for sign-in.
  const linking = useMemo(
    () => ({ enabled: Platform.OS === 'web', prefixes: [], config: links }),
    [links],
  );
  const navigation = useNavigationContainerRef<Routes>();
  const [ready, setReady] = useState(false);
  usePendingPathOpener(navigation, links, ready);
  const still = useReducedMotion();

  return (
    <NavigationContainer
      ref={navigation}
      linking={linking}
      theme={theme}
      documentTitle={documentTitle}
      onReady={() => setReady(true)}
    >
      <Stack.Navigator screenOptions={{ headerShown: false }} screenLayout={guarded}>
        <Stack.Screen name="Tabs">{() => <TabNavigator tabs={tabs} />}</Stack.Screen>
        {screens.map(({ name, component, form }) => (
          <Stack.Screen
            key={name}
            name={name}
            component={component}
            options={{
              animation: still ? 'fade' : form ? 'slide_from_bottom' : 'slide_from_right',
            }}
          />
        ))}
      </Stack.Navigator>
      {effects.map(({ component: Effect }, index) => (
        <Effect key={index} />
      ))}
    </NavigationContainer>
  );
}

function TabNavigator({ tabs }: Pick<RouteTable, 'tabs'>) {
  return (
    <Tabs.Navigator
      backBehavior={Platform.OS === 'web' ? 'fullHistory' : 'firstRoute'}
      screenOptions={{ headerShown: false }}
      screenLayout={guarded}
      tabBar={(props) => <TabBar {...props} tabs={tabs} />}
    >
      {tabs.map(({ name, component }) => (
        <Tabs.Screen key={name} name={name} component={component} />
      ))}
    </Tabs.Navigator>
  );
}
