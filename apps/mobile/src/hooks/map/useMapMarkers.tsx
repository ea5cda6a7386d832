import { type ReactNode, useMemo } from "react";
import { useTranslation } from "react-i18next";

import { ClusterPin } from "@/components/map/ClusterPin";
import { GamePin } from "@/components/map/GamePin";
import { OriginPin } from "@/components/map/OriginPin";
import { TournamentPin } from "@/components/map/TournamentPin";
import type { MapMarker } from "@/services/map/types";
import { useSelectedPlace } from "@/stores/savedPlacesStore";
import { useTheme } from "@/theme";
import { countItems, type MapContent, type MapItem } from "@/utilities/map/mapItems";
import { formatCounts, formatPinLabel } from "@/utilities/map/mapLabels";
import { groupMarkers, type MarkerGroup } from "@/utilities/map/markerGroups";

import { useDistanceOrigin } from "./useDistanceOrigin";

const Z_INDEX = { origin: 0, item: 1, selected: 2 };

interface MapMarkers {
  markers: MapMarker[];
  groups: MarkerGroup[];
}

function renderItemPin(
  { kind, pin }: MapItem,
  isSelected: boolean
): { content: ReactNode; variant: unknown } {
  return kind === "game"
    ? { content: <GamePin freeSeats={pin.freeSeats} isSelected={isSelected} />, variant: pin.freeSeats }
    : {
        content: <TournamentPin thumbnailUrl={pin.thumbnailUrl} isSelected={isSelected} />,
        variant: pin.thumbnailUrl
      };
}

export function useMapMarkers(content: MapContent, zoom: number, selectedItems: MapItem[]): MapMarkers {
  const { t } = useTranslation("map");
  const { accent } = useTheme().colors;
  const origin = useDistanceOrigin();
  const selectedPlace = useSelectedPlace();
  const groups = useMemo(() => groupMarkers(content, zoom), [content, zoom]);

  function createGroupMarker(group: MarkerGroup): MapMarker {
    const itemCount = countItems(group);
    const item = itemCount === 1 ? group.items[0] : undefined;
    const isSelected = group.items.some((groupItem) => groupItem === selectedItems[0]);
    const pin = item
      ? renderItemPin(item, isSelected)
      : {
          content: <ClusterPin itemCount={itemCount} isSelected={isSelected} />,
          variant: `group of ${itemCount}`
        };
    return {
      id: group.id,
      coordinates: group.coordinates,
      label: item ? formatPinLabel(item) : t("marker.group", { counts: formatCounts(group) }),
      content: pin.content,
      contentKey: [pin.variant, isSelected, accent].join(),
      zIndex: isSelected ? Z_INDEX.selected : Z_INDEX.item
    };
  }

  const markers = groups.map(createGroupMarker);
  if (origin) {
    markers.unshift({
      id: "origin",
      coordinates: origin.coordinates,
      label: selectedPlace?.label ?? t("places.myPosition"),
      content: <OriginPin isSavedPlace={Boolean(selectedPlace)} />,
      contentKey: [selectedPlace?.id, accent].join(),
      zIndex: Z_INDEX.origin,
      isDecorative: true
    });
  }
  return { markers, groups };
}
