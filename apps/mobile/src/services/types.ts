import type { ComponentType } from "react";

import type { AdsService } from "./ads/types";
import type { ConnectivityService } from "./connectivity/types";
import type { LocationService } from "./location/types";
import type { MapViewProps } from "./map/types";
import type { NotificationService } from "./notifications/types";
import type { SignInButtonsProps } from "./signIn/types";

/** Everything that differs between production, development and tests. An entry point hands it in. */
export interface Services {
  /** Origin of the API, without a trailing slash. */
  apiUrl: string;
  /** Origin of shared links, without a trailing slash. */
  webUrl: string;
  fetch: (request: Request, init: RequestInit) => Promise<Response>;
  createSocket: (url: string) => WebSocket;
  connectivity: ConnectivityService;
  location: LocationService;
  notifications: NotificationService;
  ads: AdsService;
  MapView: ComponentType<MapViewProps>;
  SignInButtons: ComponentType<SignInButtonsProps>;
}
