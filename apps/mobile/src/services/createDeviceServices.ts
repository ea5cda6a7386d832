import { createNetInfoConnectivity } from "./connectivity/createNetInfoConnectivity";
import { deviceLocation } from "./location/deviceLocation";
import { deviceNotifications } from "./notifications/deviceNotifications";
import type { Services } from "./types";

type DeviceServices = Omit<Services, "ads" | "MapView" | "SignInButtons">;

/** The services that need no key or outside account, and so are real in development too. */
export function createDeviceServices(urls: Pick<Services, "apiUrl" | "webUrl">): DeviceServices {
  return {
    ...urls,
    fetch: (request, init) => fetch(request, init),
    createSocket: (url) => new WebSocket(url),
    connectivity: createNetInfoConnectivity(urls.apiUrl),
    location: deviceLocation,
    notifications: deviceNotifications
  };
}
