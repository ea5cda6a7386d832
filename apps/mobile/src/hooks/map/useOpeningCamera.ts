import { getLocales } from "expo-localization";
import { useEffect, useEffectEvent } from "react";

import { fetchCallerArea } from "@/api/callerArea";
import { useServices } from "@/providers/ServicesProvider";
import { refreshDevicePosition } from "@/stores/devicePositionStore";
import { useMapStore } from "@/stores/mapStore";
import { useSelectedPlace } from "@/stores/savedPlacesStore";
import { WORLD_CAMERA, ZOOM, type MapCamera } from "@/utilities/map/viewport";

/** A first fix can take far longer indoors. It still sets the distance origin when it arrives. */
const POSITION_TIMEOUT_MS = 3_000;

/** Calls `onResolve` once: the device's position, the selected place, the last area, or the server's guess. */
export function useOpeningCamera(onResolve: (camera: MapCamera) => void): void {
  const { api, location } = useServices();
  const selectedPlace = useSelectedPlace();

  async function resolveCamera(): Promise<MapCamera> {
    const timeout = new Promise<null>((resolve) => setTimeout(() => resolve(null), POSITION_TIMEOUT_MS));
    const center = (await Promise.race([refreshDevicePosition(location), timeout])) ?? selectedPlace;
    if (center) return { center: { lat: center.lat, lng: center.lng }, zoom: ZOOM.town };

    const { lastCamera } = useMapStore.getState();
    if (lastCamera) return lastCamera;

    const area = await fetchCallerArea(api, getLocales()[0].regionCode ?? undefined).catch(() => null);
    return area ? { center: area, zoom: ZOOM.town } : WORLD_CAMERA;
  }

  const openMap = useEffectEvent(() => void resolveCamera().then(onResolve));
  useEffect(() => openMap(), []);
}
