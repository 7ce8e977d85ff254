import NetInfo, { type NetInfoState } from '@react-native-community/netinfo';
import { Platform } from 'react-native';
import type { Connectivity } from '@/services/Connectivity';

function isOnline({ isConnected, isInternetReachable }: NetInfoState): boolean {
  // On Android, `isInternetReachable` is the system's check against Google, which some countries block.
  // NetInfo's own check cannot replace it: it retries on a timer, and Android pauses those in the background.
  if (Platform.OS === 'android') return isConnected !== false;
  return isConnected !== false && isInternetReachable !== false;
}

export function createNetInfoConnectivity(apiUrl: string): Connectivity {
  // On iOS, the default check also calls Google. Any answer from the API proves a connection.
  NetInfo.configure({ reachabilityUrl: `${apiUrl}/health`, reachabilityTest: async () => true });
  return { subscribe: (listener) => NetInfo.addEventListener((state) => listener(isOnline(state))) };
}
