import { useIsFocused } from "expo-router";
import { useEffect, useEffectEvent, useRef } from "react";

import { useMapFocusStore } from "@/stores/mapStore";
import type { DistanceLimit } from "@/utilities/filters/filterContent";
import { calculateCircleBounds, listCorners } from "@/utilities/map/bounds";

import { useDistanceLimit } from "./useActiveFilters";
import type { ViewportController } from "./useMapViewport";

/**
 * Moves the camera when another screen asks, and to the distance filter's circle whenever that changes.
 * Both wait for the screen's focus, because a native map is detached while another screen covers it.
 */
export function useCameraRequests({ viewport, moveCamera, fitPositions }: ViewportController): void {
  const requestedCamera = useMapFocusStore((state) => state.requestedCamera);
  const distanceLimit = useDistanceLimit();
  const fittedLimitRef = useRef<DistanceLimit | null>(null);
  const isFocused = useIsFocused();
  const isOpen = viewport !== null;

  const applyRequests = useEffectEvent(() => {
    if (requestedCamera) {
      moveCamera(requestedCamera);
      useMapFocusStore.setState({ requestedCamera: null });
    }
    if (!isOpen || distanceLimit === fittedLimitRef.current) return;
    fittedLimitRef.current = distanceLimit;
    if (distanceLimit)
      fitPositions(listCorners(calculateCircleBounds(distanceLimit.center, distanceLimit.radiusKm)));
  });

  useEffect(() => {
    if (isFocused) applyRequests();
  }, [distanceLimit, isFocused, isOpen, requestedCamera]);
}
