import NetInfo from "@react-native-community/netinfo";

import type { ConnectivityService } from "./types";

export function createNetInfoConnectivity(apiUrl: string): ConnectivityService {
  // The defaults probe a Google host, and trust the system's own reachability flag.
  NetInfo.configure({
    reachabilityUrl: `${apiUrl}/health/ready`,
    reachabilityMethod: "GET",
    reachabilityTest: (response) => Promise.resolve(response.ok),
    reachabilityRequestTimeout: 10_000,
    reachabilityShortTimeout: 3_000,
    reachabilityLongTimeout: 60_000,
    useNativeReachability: false
  });
  return {
    subscribe: (listener) =>
      NetInfo.addEventListener(({ isInternetReachable }) => {
        // Null means that a probe is under way: the previous answer stands until it ends.
        if (isInternetReachable !== null) listener(isInternetReachable);
      }),
    recheck: () => void NetInfo.refresh()
  };
}
