/** The server serves the web build itself. Only the development bundler is somewhere else. */
export const SERVER_URL = __DEV__
  ? (process.env.EXPO_PUBLIC_API_URL ?? 'http://localhost:3000').replace(/\/+$/, '')
  : window.location.origin;
