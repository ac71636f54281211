import type { ExpoConfig } from 'expo/config';
import { withEntitlementsPlist, withMainActivity } from 'expo/config-plugins';

const APP_ID = 'app.healthcarejobs';
const BRAND = '#2563A8';

// Invite links open the app itself only when they are served over HTTPS.
const server = URL.parse(process.env.EXPO_PUBLIC_API_URL ?? '');
const inviteHosts = server?.protocol === 'https:' ? [server.hostname] : [];

const config: ExpoConfig = {
  name: 'Healthcare Jobs',
  slug: 'healthcare-job-search',
  version: '0.2.0',
  scheme: 'healthcarejobs',
  orientation: 'portrait',
  userInterfaceStyle: 'light',
  icon: './assets/icon.png',
  ios: {
    bundleIdentifier: APP_ID,
    // A free Apple team cannot sign this entitlement, and it does nothing until the server names
    // the app under the same setting.
    ...(process.env.IOS_APP_ID && {
      associatedDomains: inviteHosts.map((host) => `applinks:${host}`),
    }),
  },
  android: {
    package: APP_ID,
    // A backup would carry one account's cached records to another phone.
    allowBackup: false,
    adaptiveIcon: { foregroundImage: './assets/mark.png', backgroundColor: BRAND },
    blockedPermissions: [
      'android.permission.RECORD_AUDIO',
      'android.permission.SYSTEM_ALERT_WINDOW',
    ],
    intentFilters: inviteHosts.map((host) => ({
      action: 'VIEW',
      autoVerify: true,
      category: ['BROWSABLE', 'DEFAULT'],
      data: [{ scheme: 'https', host, pathPrefix: '/i/' }],
    })),
  },
  web: {
    name: 'Healthcare Job Search',
    output: 'single',
    favicon: './assets/icon.png',
    themeColor: BRAND,
  },
  experiments: { baseUrl: '/app' },
  plugins: [
    'expo-background-task',
    // Built with the iOS 27 SDK, an app without the scene life cycle dies at launch.
    ['expo-build-properties', { ios: { enableSceneSupport: true } }],
    'expo-localization',
    ['expo-splash-screen', { image: './assets/mark.png', imageWidth: 200, backgroundColor: BRAND }],
    ['expo-notifications', { icon: './assets/notification.png', color: BRAND }],
    ['expo-secure-store', { faceIDPermission: false }],
    [
      'expo-image-picker',
      {
        photosPermission: 'Choose a photo of a license or certification to keep with it.',
        cameraPermission: 'Take a photo of a license or certification to keep with it.',
        microphonePermission: false,
      },
    ],
    [
      'expo-location',
      {
        locationWhenInUsePermission: 'Find jobs near where you are now.',
        locationAlwaysPermission: false,
        locationAlwaysAndWhenInUsePermission: false,
        // expo-location links the motion API, and Apple refuses an upload that does not explain it.
        motionUsagePermission: 'This app does not read your motion or fitness activity.',
      },
    ],
  ],
};

// Android starts an activity with its first link again whenever it rebuilds it or reopens it from
// Recents. Only native code can tell that from a new tap.
const FORGET_OLD_LINK = `
    val fromRecents = (intent.flags and android.content.Intent.FLAG_ACTIVITY_LAUNCHED_FROM_HISTORY) != 0
    if (savedInstanceState != null || fromRecents) intent.data = null`;

const withFreshLinks = withMainActivity(config, (project) => {
  const activity = project.modResults;
  activity.contents = activity.contents
    .replace(FORGET_OLD_LINK, '')
    .replace(/fun onCreate\(savedInstanceState: Bundle\?\) \{/, `$&${FORGET_OLD_LINK}`);
  return project;
});

// expo-notifications always adds the push entitlement. Every notification here is local, and a free
// Apple team cannot sign it.
export default withEntitlementsPlist(withFreshLinks, (project) => {
  delete project.modResults['aps-environment'];
  return project;
});
