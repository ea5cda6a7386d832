import type { PlatformOSType } from "react-native";

import type { Coordinates } from "@/utilities/geo/coordinates";

/** Omits the origin, so that the maps app uses a position that Cochonnet never transmits. */
export function buildDirectionsUrl({ lat, lng }: Coordinates, platform: PlatformOSType): string {
  const destination = `${lat.toFixed(6)},${lng.toFixed(6)}`;
  return platform === "ios"
    ? `https://maps.apple.com/?daddr=${destination}`
    : `https://www.google.com/maps/dir/?api=1&destination=${destination}`;
}

/** iOS expects `&` before `body` and Android expects `?`; browsers on both accept `?&`. */
export function buildTextMessageUrl(message: string, platform: PlatformOSType): string {
  const separators: Partial<Record<PlatformOSType, string>> = { ios: "&", android: "?" };
  return `sms:${separators[platform] ?? "?&"}body=${encodeURIComponent(message)}`;
}

export function buildWhatsAppUrl(message: string): string {
  return `https://wa.me/?text=${encodeURIComponent(message)}`;
}
