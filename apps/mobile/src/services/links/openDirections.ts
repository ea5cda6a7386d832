import { Platform } from "react-native";

import type { Coordinates } from "@/utilities/geo/coordinates";
import { buildDirectionsUrl } from "@/utilities/links/externalUrls";

import { openExternalUrl } from "./openExternalUrl";

export function openDirections(pitch: Coordinates): void {
  openExternalUrl(buildDirectionsUrl(pitch, Platform.OS));
}
