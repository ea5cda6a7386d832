import NetInfo from "@react-native-community/netinfo";

import { createNetInfoConnectivity } from "@/services/connectivity/createNetInfoConnectivity";

jest.mock("@react-native-community/netinfo", () =>
  jest.requireActual("@react-native-community/netinfo/jest/netinfo-mock")
);

it("probes our own server only", () => {
  createNetInfoConnectivity("https://cochonnet.example");

  expect(NetInfo.configure).toHaveBeenCalledWith(
    expect.objectContaining({
      reachabilityUrl: "https://cochonnet.example/health/ready",
      useNativeReachability: false
    })
  );
});

it.each([
  [true, [[true]]],
  [false, [[false]]],
  [null, []]
])("turns isInternetReachable=%s into the calls %j", (isInternetReachable, expectedCalls) => {
  const listener = jest.fn();
  createNetInfoConnectivity("https://cochonnet.example").subscribe(listener);

  NetInfo.addEventListener.mock.lastCall[0]({ isConnected: true, isInternetReachable });

  expect(listener.mock.calls).toEqual(expectedCalls);
});
