import NetInfo from '@react-native-community/netinfo';
import { backendOrigin } from '../api';

/** Reports whether our backend can be reached. Until that is known, it is assumed. */
export function watchConnection(listener: (online: boolean) => void) {
  const origin = backendOrigin();
  // Left alone, netinfo would check the connection against a third party's server.
  NetInfo.configure({
    reachabilityUrl: `${origin}/health`,
    reachabilityMethod: 'GET',
    reachabilityTest: async ({ status }) => status < 500,
    reachabilityShouldRun: () => !!origin,
    reachabilityLongTimeout: 10 * 60_000,
    useNativeReachability: false,
  });
  NetInfo.addEventListener(({ isConnected, isInternetReachable }) =>
    listener(isConnected !== false && isInternetReachable !== false),
  );
}
