import type { Role } from '@hjs/domain/schemas/user';
import {
  DefaultTheme,
  NavigationContainer,
  useNavigationContainerRef,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useState } from 'react';

import { PhoneScreen } from '@/features/account/screens/PhoneScreen';
import {
  EditExternalScreen,
  NewExternalScreen,
} from '@/features/applications/screens/ExternalScreens';
import { InterviewScreen } from '@/features/applications/screens/InterviewScreen';
import { NotesScreen } from '@/features/applications/screens/NotesScreen';
import { ConversationScreen } from '@/features/conversations/screens/ConversationScreen';
import { CourseScreen } from '@/features/credentials/screens/CourseScreen';
import { CoursesScreen } from '@/features/credentials/screens/CoursesScreen';
import {
  AddCredentialScreen,
  EditCredentialScreen,
} from '@/features/credentials/screens/CredentialFormScreens';
import { CredentialScreen } from '@/features/credentials/screens/CredentialScreen';
import { RenewCredentialScreen } from '@/features/credentials/screens/RenewCredentialScreen';
import { BriefRulesScreen } from '@/features/feed/screens/BriefRulesScreen';
import { InviteCandidateScreen } from '@/features/invites/screens/InviteCandidateScreen';
import { InviteScreen } from '@/features/invites/screens/InviteScreen';
import { EditJobScreen } from '@/features/jobs/screens/EditJobScreen';
import { JobDetailScreen } from '@/features/jobs/screens/JobDetailScreen';
import { PostJobScreen } from '@/features/jobs/screens/PostJobScreen';
import { BlockedScreen } from '@/features/moderation/screens/BlockedScreen';
import { ReportScreen } from '@/features/moderation/screens/ReportScreen';
import { NotificationSettingsScreen } from '@/features/notifications/screens/NotificationSettingsScreen';
import { ExperienceScreen } from '@/features/profile/screens/ExperienceScreen';
import { PreferencesScreen } from '@/features/profile/screens/PreferencesScreen';
import { ProfileScreen } from '@/features/profile/screens/ProfileScreen';
import type { RootRoutes } from '@/routes/routes';
import { colors } from '@/theme/tokens';

import { linking, usePendingPathOpener } from './linking';
import { screenLayout, useSlideFrom } from './screen-options';
import { SignedInEffects } from './SignedInEffects';
import { TabNavigator } from './TabNavigator';

const Stack = createNativeStackNavigator<RootRoutes>();

const theme = {
  ...DefaultTheme,
  colors: { ...DefaultTheme.colors, primary: colors.brand, background: colors.page },
};
const documentTitle = { formatter: () => 'Healthcare Job Search' };

/** The signed-in app: the role's tabs, and the screens that cover them. */
export function AppNavigator({ role }: { role: Role }) {
  const navigation = useNavigationContainerRef<RootRoutes>();
  const [ready, setReady] = useState(false);
  usePendingPathOpener(navigation, ready);
  const detail = useSlideFrom('right');
  const form = useSlideFrom('bottom');

  return (
    <NavigationContainer
      ref={navigation}
      linking={linking}
      theme={theme}
      documentTitle={documentTitle}
      onReady={() => setReady(true)}
    >
      <Stack.Navigator screenOptions={detail} screenLayout={screenLayout}>
        <Stack.Screen name="Tabs" component={TabNavigator} />
        <Stack.Screen name="Conversation" component={ConversationScreen} />
        <Stack.Screen name="Invite" component={InviteScreen} />
        <Stack.Screen name="Profile" component={ProfileScreen} />
        <Stack.Screen name="NotificationSettings" component={NotificationSettingsScreen} />
        {role === 'candidate' ? (
          <>
            <Stack.Screen name="JobDetail" component={JobDetailScreen} />
            <Stack.Screen name="BriefRules" component={BriefRulesScreen} />
            <Stack.Screen name="Credential" component={CredentialScreen} />
            <Stack.Screen name="Courses" component={CoursesScreen} />
            <Stack.Screen name="Blocked" component={BlockedScreen} />
            <Stack.Group screenOptions={form}>
              <Stack.Screen name="Preferences" component={PreferencesScreen} />
              <Stack.Screen name="Experience" component={ExperienceScreen} />
              <Stack.Screen name="Phone" component={PhoneScreen} />
              <Stack.Screen name="Report" component={ReportScreen} />
              <Stack.Screen name="AddCredential" component={AddCredentialScreen} />
              <Stack.Screen name="EditCredential" component={EditCredentialScreen} />
              <Stack.Screen name="RenewCredential" component={RenewCredentialScreen} />
              <Stack.Screen name="Course" component={CourseScreen} />
              <Stack.Screen name="NewExternal" component={NewExternalScreen} />
              <Stack.Screen name="EditExternal" component={EditExternalScreen} />
              <Stack.Screen name="ApplicationNotes" component={NotesScreen} />
              <Stack.Screen name="Interview" component={InterviewScreen} />
            </Stack.Group>
          </>
        ) : (
          <Stack.Group screenOptions={form}>
            <Stack.Screen name="PostJob" component={PostJobScreen} />
            <Stack.Screen name="EditJob" component={EditJobScreen} />
            <Stack.Screen name="InviteCandidate" component={InviteCandidateScreen} />
          </Stack.Group>
        )}
      </Stack.Navigator>
      <SignedInEffects role={role} />
    </NavigationContainer>
  );
}
