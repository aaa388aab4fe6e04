import { addEventListener, configure } from '@react-native-community/netinfo';

import type { Connectivity } from '../services/AppServices';

export function createNetInfoConnectivity(apiUrl: string): Connectivity {
  // The default reachability probe calls a third-party host. Failed API requests already detect
  // an unreachable server, so only the state of the network interface is needed here.
  configure({ reachabilityUrl: `${apiUrl}/health`, reachabilityShouldRun: () => false });
  return {
    subscribe: (listener) =>
      addEventListener((state) => {
        listener(state.isConnected !== false);
      }),
  };
}
