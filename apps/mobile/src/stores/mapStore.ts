import * as v from "valibot";
import { create } from "zustand";

import type { Coordinates } from "@/utilities/geo/coordinates";
import { type MapCamera, ZOOM } from "@/utilities/map/viewport";

import { createDeviceStore } from "./createDeviceStore";

const cameraSchema = v.object({ center: v.object({ lat: v.number(), lng: v.number() }), zoom: v.number() });

export const useMapStore = createDeviceStore({
  name: "map",
  version: 1,
  schema: v.object({ lastCamera: v.fallback(v.nullable(cameraSchema), null) })
});

/** Holds a request from another screen until the Map screen has applied it. */
export const useMapFocusStore = create<{ requestedCamera: MapCamera | null }>(() => ({
  requestedCamera: null
}));

export function focusMapOn({ lat, lng }: Coordinates, zoom: number = ZOOM.town): void {
  useMapFocusStore.setState({ requestedCamera: { center: { lat, lng }, zoom } });
}
