import Constants from 'expo-constants';

// In development the server usually runs on the machine that serves the bundle.
const bundleHost = Constants.expoConfig?.hostUri?.split(':')[0] ?? 'localhost';

/** The API's address, with no slash at the end. */
export const SERVER_URL = (process.env.EXPO_PUBLIC_API_URL ?? `http://${bundleHost}:3000`).replace(
  /\/+$/,
  '',
);
