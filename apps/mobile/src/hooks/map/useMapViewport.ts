import { type RefObject, useEffect, useMemo, useRef, useState } from "react";
import { type LayoutChangeEvent, useWindowDimensions } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import type { MapHandle } from "@/services/map/types";
import { useMapStore } from "@/stores/mapStore";
import { useIsWideLayout } from "@/theme";
import type { Coordinates } from "@/utilities/geo/coordinates";
import { wrapLongitude } from "@/utilities/map/mercator";
import { fitCamera, type MapCamera, type Viewport, ZOOM } from "@/utilities/map/viewport";

import { useOpeningCamera } from "./useOpeningCamera";

/** Keep a pin clear of the edges, of the search bar and chips, and of the buttons. */
const PIN_MARGIN = 44;
const TOP_CONTROLS_HEIGHT = 112;
const BOTTOM_CONTROLS_HEIGHT = 56;

export interface ViewportController {
  /** Null until the opening position is known. */
  viewport: Viewport | null;
  mapRef: RefObject<MapHandle | null>;
  handleLayout: (event: LayoutChangeEvent) => void;
  handleCameraSettle: (camera: MapCamera) => void;
  moveCamera: (camera: MapCamera) => void;
  fitPositions: (positions: Coordinates[], maxZoom?: number) => void;
}

/** The viewport is computed here, not read from the map, so the results still follow it if the map fails. */
export function useMapViewport(): ViewportController {
  const mapRef = useRef<MapHandle>(null);
  const { width, height } = useWindowDimensions();
  const [size, setSize] = useState({ width, height });
  const [camera, setCamera] = useState<MapCamera | null>(null);
  const safeAreaTop = useSafeAreaInsets().top;
  const topControlsHeight = useIsWideLayout() ? 0 : safeAreaTop + TOP_CONTROLS_HEIGHT;

  useOpeningCamera((openingCamera) => setCamera((currentCamera) => currentCamera ?? openingCamera));

  useEffect(() => {
    if (camera && camera.zoom > ZOOM.world) useMapStore.setState({ lastCamera: camera });
  }, [camera]);

  function moveCamera(nextCamera: MapCamera): void {
    setCamera(nextCamera);
    mapRef.current?.moveCamera(nextCamera);
  }

  function handleCameraSettle({ center, zoom }: MapCamera): void {
    setCamera({ center: { lat: center.lat, lng: wrapLongitude(center.lng) }, zoom });
  }

  function fitPositions(positions: Coordinates[], maxZoom: number = ZOOM.district): void {
    const insets = {
      top: topControlsHeight + PIN_MARGIN,
      bottom: BOTTOM_CONTROLS_HEIGHT + PIN_MARGIN,
      horizontal: PIN_MARGIN
    };
    if (positions.length > 0) moveCamera(fitCamera(positions, { size, insets, maxZoom }));
  }

  function handleLayout({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    // On the web, a hidden screen measures zero.
    if (layout.height > 0) setSize({ width: layout.width, height: layout.height });
  }

  const viewport = useMemo(() => camera && { camera, size }, [camera, size]);
  return { viewport, mapRef, handleLayout, handleCameraSettle, moveCamera, fitPositions };
}
