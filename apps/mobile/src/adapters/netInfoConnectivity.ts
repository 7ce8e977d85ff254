import NetInfo from '@react-native-community/netinfo';
import type { Connectivity } from '@/services/Connectivity';

export function createNetInfoConnectivity(apiUrl: string): Connectivity {
  // The default reachability check calls a third party, which some countries block.
  NetInfo.configure({
    reachabilityUrl: `${apiUrl}/health`,
    reachabilityTest: async () => true,
    useNativeReachability: false,
  });
  return {
    subscribe: (listener) =>
      NetInfo.addEventListener(({ isConnected, isInternetReachable }) =>
        listener(isConnected !== false && isInternetReachable !== false),
      ),
  };
}
