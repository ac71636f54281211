import { useNavigation } from '@react-navigation/native';

import type { Routes, TabRoutes } from './routes';
import type { TabName } from './tabs';

/** A function that closes the screens above the tabs and shows one tab. */
export function useOpenTab() {
  const navigation = useNavigation();
  return <Name extends TabName>(screen: Name, params?: TabRoutes[Name]) =>
    navigation.navigate('Tabs', { screen, params } as Routes['Tabs'], { pop: true });
}
