import type { Role } from '@hjs/domain/schemas/user';
import type { LinkingOptions } from '@react-navigation/native';

import type { Feature, ScreenEntry, TabEntry } from './feature';
import { BASE_PATH } from './open-path';
import type { Routes } from './routes';
import { TAB_ORDER, TABS } from './tabs';

/** What the features add up to for one role. */
export function routeTable(features: readonly Feature[], role: Role) {
  const forRole = (entry: { role?: Role }) => (entry.role ?? role) === role;

  const tabs = TAB_ORDER[role].flatMap((name) => {
    const entry = features.find((feature) => feature.tabs?.[name])?.tabs?.[name];
    return entry ? [{ name, ...(entry as TabEntry) }] : [];
  });
  const screens = features
    .flatMap((feature) => Object.entries(feature.screens ?? {}) as [keyof Routes, ScreenEntry][])
    .map(([name, entry]) => ({ name, ...entry }))
    .filter(forRole);
  const effects = features.flatMap((feature) => feature.effects ?? []).filter(forRole);

  const links: NonNullable<LinkingOptions<Routes>['config']> = {
    path: BASE_PATH,
    // A screen that a link opens has the tabs behind it, so Back always leads somewhere.
    initialRouteName: 'Tabs',
    screens: {
      Tabs: { screens: Object.fromEntries(tabs.map(({ name }) => [name, TABS[name].path])) },
      ...Object.fromEntries(screens.map(({ name, path }) => [name, path])),
    },
  };

  return { tabs, screens, effects, links };
}

export type RouteTable = ReturnType<typeof routeTable>;
