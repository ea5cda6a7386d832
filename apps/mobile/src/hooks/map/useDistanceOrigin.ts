import { useMemo } from "react";
import { useTranslation } from "react-i18next";

import { useDevicePositionStore } from "@/stores/devicePositionStore";
import { useSelectedPlace } from "@/stores/savedPlacesStore";
import type { Coordinates } from "@/utilities/geo/coordinates";

export interface DistanceOrigin {
  coordinates: Coordinates;
  /** Completes "1.2 km from …". */
  label: string;
}

/** The selected saved place, else the device's position, else null. */
export function useDistanceOrigin(): DistanceOrigin | null {
  const { t } = useTranslation("map");
  const place = useSelectedPlace();
  const position = useDevicePositionStore((state) => state.position);
  return useMemo(() => {
    if (place) return { coordinates: { lat: place.lat, lng: place.lng }, label: place.label };
    return position && { coordinates: position, label: t("origin.devicePosition") };
  }, [place, position, t]);
}
