import { useCallback, useMemo, useState } from "react";

import { getItemKey, type MapContent, type MapItem } from "@/utilities/map/mapItems";
import { isSinglePitch, type MarkerGroup } from "@/utilities/map/markerGroups";
import { ZOOM } from "@/utilities/map/viewport";

import { useAndroidBackButton } from "./useAndroidBackButton";
import type { ViewportController } from "./useMapViewport";

const ZOOM_STEP = 2;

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
    const { zoom } = viewport.camera;
    const canSplit = group.clusters.length > 0 || (!isSinglePitch(group) && zoom < ZOOM.max);
    if (canSplit) moveCamera({ center: group.coordinates, zoom: Math.min(zoom + ZOOM_STEP, ZOOM.max) });
    else setSelectedKeys(new Set(group.items.map(getItemKey)));
  }

  return {
    items,
    summaryItem: items.length === 1 ? items[0] : undefined,
    pitchContent: items.length > 1 ? { items, clusters: [] } : undefined,
    pressGroup,
    clear
  };
}
