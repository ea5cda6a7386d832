import type { Services } from "@/services/types";

import { createFakeAds } from "../../dev/ads/createFakeAds";
import type { InMemoryApi } from "../../dev/inMemoryApi/createInMemoryApi";
import { FakeMapView } from "../../dev/map/FakeMapView";
import { createFakeNotifications } from "../../dev/notifications/createFakeNotifications";
import { TestSignInButtons } from "../../dev/signIn/TestSignInButtons";

/** The services of a device that has refused its location. */
export function createTestServices(api: InMemoryApi, overrides: Partial<Services> = {}): Services {
  return {
    apiUrl: "https://cochonnet.example",
    webUrl: "https://cochonnet.example",
    fetch: api.fetch,
    createSocket: api.createSocket,
    connectivity: api.connectivity,
    location: { requestPermission: async () => false, getPosition: async () => null },
    notifications: createFakeNotifications(),
    ads: createFakeAds(),
    MapView: FakeMapView,
    SignInButtons: TestSignInButtons,
    ...overrides
  };
}
