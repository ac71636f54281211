import NetInfo from '@react-native-community/netinfo';

/** Calls `listener` whenever the phone gains or loses a network. Returns a function that stops. */
export function watchNetwork(healthUrl: string, listener: (connected: boolean) => void) {
  // NetInfo would otherwise test each network against a Google host.
  NetInfo.configure({
    reachabilityUrl: healthUrl,
    reachabilityTest: (response) => Promise.resolve(response.ok),
  });
  return NetInfo.addEventListener(({ isConnected }) => listener(isConnected !== false));
}
