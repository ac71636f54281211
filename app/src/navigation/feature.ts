import type { Role } from '@hjs/domain/schemas/user';
import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import type { ComponentType } from 'react';

import type { Clear } from '@/store/local-data';

import type { Routes, ScreenProps, TabRoutes } from './routes';
import type { TabName } from './tabs';

export interface TabEntry<Name extends TabName = TabName> {
  component: ComponentType<BottomTabScreenProps<TabRoutes, Name>>;
  /** The number on the tab's red badge; 0 hides it. */
  useBadge?: () => number;
}

export interface ScreenEntry<Name extends keyof Routes = keyof Routes> {
  component: ComponentType<ScreenProps<Name>>;
  /** Its link, such as `jobs/:id`. Params appear in the address, so they are short strings. */
  path: string;
  /** Without one, both roles reach it. */
  role?: Role;
  /** Slides in from the bottom. */
  form?: boolean;
}

/** All that a feature adds to the app. It is declared in the feature's `feature.ts`. */
export interface Feature {
  tabs?: { [Name in TabName]?: TabEntry<Name> };
  screens?: { [Name in Exclude<keyof Routes, 'Tabs'>]?: ScreenEntry<Name> };
  /** Mounted from the end of onboarding to sign-out: a socket, a scheduler, a shared sheet. */
  effects?: { component: ComponentType; role?: Role }[];
  /** Forgets what the feature keeps on the phone: at sign-out, and before another account enters. */
  clearLocalData?: Clear;
}
