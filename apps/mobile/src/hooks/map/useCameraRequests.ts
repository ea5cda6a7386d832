import { useEffect, useEffectEvent } from "react";

import { useMapFocusStore } from "@/stores/mapStore";
import { calculateCircleBounds, listCorners } from "@/utilities/map/bounds";

import { useDistanceLimit } from "./useActiveFilters";
import type { ViewportController } from "./useMapViewport";

/** Moves the camera when another screen asks, and to the distance filter's circle whenever that changes. */
export function useCameraRequests({ viewport, moveCamera, fitPositions }: ViewportController): void {
  const requestedCamera = useMapFocusStore((state) => state.requestedCamera);
  const distanceLimit = useDistanceLimit();
  const isOpen = viewport !== null;

  const applyRequest = useEffectEvent(() => {
    if (!requestedCamera) return;
    moveCamera(requestedCamera);
    useMapFocusStore.setState({ requestedCamera: null });
  });
  const fitCircle = useEffectEvent(() => {
    if (isOpen && distanceLimit) {
      fitPositions(listCorners(calculateCircleBounds(distanceLimit.center, distanceLimit.radiusKm)));
    }
  });

  useEffect(() => applyRequest(), [requestedCamera]);
  useEffect(() => fitCircle(), [distanceLimit, isOpen]);
}
