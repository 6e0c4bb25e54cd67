import { configure, refresh } from '@react-native-community/netinfo';
import type { Network } from '@/lib/services/device';

export function createNetwork(): Network {
  // By default NetInfo polls a Google server to test reachability.
  configure({ reachabilityShouldRun: () => false });
  return {
    // An unknown state (null) counts as online, so the store gets to answer.
    isOnline: async () => (await refresh()).isConnected !== false,
  };
}
