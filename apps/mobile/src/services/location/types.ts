import type { Coordinates } from "@/utilities/geo/coordinates";

/** The position is used on the device only: no caller may send it to the server. */
export interface LocationService {
  /** Shows the system prompt if the system still allows it. Resolves to whether access is granted. */
  requestPermission: () => Promise<boolean>;
  /** Never prompts. Resolves to null without permission or without a fix. */
  getPosition: () => Promise<Coordinates | null>;
}
