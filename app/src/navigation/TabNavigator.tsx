import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactNode } from 'react';
import { Platform } from 'react-native';

import {
  JobApplicantsScreen,
  LatestApplicantsScreen,
} from '@/features/applications/screens/ApplicantsScreens';
import { ApplicationScreen } from '@/features/applications/screens/ApplicationScreen';
import { TrackerScreen } from '@/features/applications/screens/TrackerScreen';
import { InboxScreen } from '@/features/conversations/screens/InboxScreen';
import { CredentialsScreen } from '@/features/credentials/screens/CredentialsScreen';
import { FeedScreen } from '@/features/feed/screens/FeedScreen';
import { NearbyScreen } from '@/features/feed/screens/NearbyScreen';
import { RecruiterJobsScreen } from '@/features/jobs/screens/RecruiterJobsScreen';
import { DiscoverScreen } from '@/features/search/screens/DiscoverScreen';
import { SavedScreen } from '@/features/search/screens/SavedScreen';
import { SavedSearchScreen } from '@/features/search/screens/SavedSearchScreen';
import { ShareLinksScreen } from '@/features/share-links/screens/ShareLinksScreen';
import type { TabName, TabRoutes } from '@/routes/routes';
import { useRole } from '@/store/session';

import { screenLayout, useSlideFrom } from './screen-options';
import { TabBar } from './TabBar';

const Tabs = createBottomTabNavigator<Record<TabName, undefined>>();
const Stack = createNativeStackNavigator<TabRoutes>();

/** Another record opens on top of the one that is shown, and not in its place. */
const byId = ({ params }: { params: { id: string } }) => params.id;

const TabStack = ({ children }: { children: ReactNode }) => (
  <Stack.Navigator screenOptions={useSlideFrom('right')} screenLayout={screenLayout}>
    {children}
  </Stack.Navigator>
);

const FeedStack = () => (
  <TabStack>
    <Stack.Screen name="Feed" component={FeedScreen} />
    <Stack.Screen name="Nearby" component={NearbyScreen} />
  </TabStack>
);

const DiscoverStack = () => (
  <TabStack>
    <Stack.Screen name="Discover" component={DiscoverScreen} />
    <Stack.Screen name="Saved" component={SavedScreen} />
    <Stack.Screen name="SavedSearch" component={SavedSearchScreen} getId={byId} />
  </TabStack>
);

const InboxStack = () => (
  <TabStack>
    <Stack.Screen name="Inbox" component={InboxScreen} />
  </TabStack>
);

const TrackerStack = () => (
  <TabStack>
    <Stack.Screen name="Tracker" component={TrackerScreen} />
    <Stack.Screen name="Application" component={ApplicationScreen} getId={byId} />
  </TabStack>
);

const CredentialsStack = () => (
  <TabStack>
    <Stack.Screen name="Credentials" component={CredentialsScreen} />
    <Stack.Screen name="ShareLinks" component={ShareLinksScreen} />
  </TabStack>
);

const JobsStack = () => (
  <TabStack>
    <Stack.Screen name="Jobs" component={RecruiterJobsScreen} />
    <Stack.Screen name="JobApplicants" component={JobApplicantsScreen} getId={byId} />
  </TabStack>
);

const ApplicantsStack = () => (
  <TabStack>
    <Stack.Screen name="Applicants" component={LatestApplicantsScreen} />
  </TabStack>
);

export function TabNavigator() {
  return (
    <Tabs.Navigator
      backBehavior={Platform.OS === 'web' ? 'fullHistory' : 'firstRoute'}
      screenOptions={{ headerShown: false }}
      tabBar={(props) => <TabBar {...props} />}
    >
      {useRole() === 'recruiter' ? (
        <>
          <Tabs.Screen name="JobsTab" component={JobsStack} />
          <Tabs.Screen name="ApplicantsTab" component={ApplicantsStack} />
          <Tabs.Screen name="InboxTab" component={InboxStack} />
        </>
      ) : (
        <>
          <Tabs.Screen name="FeedTab" component={FeedStack} />
          <Tabs.Screen name="DiscoverTab" component={DiscoverStack} />
          <Tabs.Screen name="InboxTab" component={InboxStack} />
          <Tabs.Screen name="TrackerTab" component={TrackerStack} />
          <Tabs.Screen name="CredentialsTab" component={CredentialsStack} />
        </>
      )}
    </Tabs.Navigator>
  );
}
