import { useCallback, useMemo, useState } from "react";

import { getItemKey, type MapContent, type MapItem } from "@/utilities/map/mapItems";
import { isSinglePitch, type MarkerGroup } from "@/utilities/map/markerGroups";
import { measureOffset, offsetCenter, ZOOM } from "@/utilities/map/viewport";

import { useAndroidBackButton } from "./useAndroidBackButton";
import type { ViewportController } from "./useMapViewport";

const ZOOM_STEP = 2;
/** A summary can cover the map below this fraction of its height. */
const UNCOVERED_HEIGHT_RATIO = 0.7;

export interface MapSelection {
  items: MapItem[];
  /** The selected item, when there is only one. */
  summaryItem: MapItem | undefined;
  /** The selected items, when several share a pitch. They replace the results list. */
  pitchContent: MapContent | undefined;
  pressGroup: (group: MarkerGroup) => void;
  clear: () => void;
}

export function useMapSelection(controller: ViewportController, visibleContent: MapContent): MapSelection {
  const { viewport, moveCamera } = controller;
  const [selectedKeys, setSelectedKeys] = useState<ReadonlySet<string>>(new Set());
  const items = useMemo(
    () => visibleContent.items.filter((item) => selectedKeys.has(getItemKey(item))),
    [selectedKeys, visibleContent]
  );
  const clear = useCallback(() => setSelectedKeys(new Set()), []);
  const hasSelection = items.length > 0;
  // An item that was filtered or panned out of view does not come back selected.
  if (!hasSelection && selectedKeys.size > 0) clear();

  useAndroidBackButton(hasSelection, clear);

  function pressGroup(group: MarkerGroup): void {
    if (!viewport) return;
    const { camera, size } = viewport;
    const canSplit = group.clusters.length > 0 || (!isSinglePitch(group) && camera.zoom < ZOOM.max);
    if (canSplit) {
      return moveCamera({ center: group.coordinates, zoom: Math.min(camera.zoom + ZOOM_STEP, ZOOM.max) });
    }

    setSelectedKeys(new Set(group.items.map(getItemKey)));
    const offsetY = measureOffset(camera, group.coordinates).y;
    const coveredHeight = offsetY - (UNCOVERED_HEIGHT_RATIO - 0.5) * size.height;
    if (coveredHeight > 0)
      moveCamera({ ...camera, center: offsetCenter(camera, { x: 0, y: coveredHeight }) });
  }

  return {
    items,
    summaryItem: items.length === 1 ? items[0] : undefined,
    pitchContent: items.length > 1 ? { items, clusters: [] } : undefined,
    pressGroup,
    clear
  };
}
