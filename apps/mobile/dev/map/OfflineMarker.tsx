import { type Map, Marker } from "maplibre-gl";
import { memo, useEffect, useState } from "react";
import { createPortal } from "react-dom";
import { Pressable } from "react-native";

import { areMarkerPropsEqual } from "@/services/map/overlays";
import type { MarkerViewProps } from "@/services/map/types";

export const OfflineMarker = memo(
  function OfflineMarker(props: MarkerViewProps & { map: Map }) {
    const { map, marker, onPress } = props;
    const { lat, lng } = marker.coordinates;
    const [element] = useState(() => document.createElement("div"));

    useEffect(() => {
      const mapMarker = new Marker({ element }).setLngLat([lng, lat]).addTo(map);
      element.style.setProperty("z-index", String(marker.zIndex));
      // The Pressable inside is the accessible control.
      element.removeAttribute("role");
      element.removeAttribute("aria-label");
      return () => void mapMarker.remove();
    }, [element, lat, lng, map, marker.zIndex]);

    if (marker.isDecorative) return createPortal(marker.content, element);
    return createPortal(
      <Pressable role="button" aria-label={marker.label} onPress={() => onPress?.(marker.id)}>
        {marker.content}
      </Pressable>,
      element
    );
  },
  (previous, next) => previous.map === next.map && areMarkerPropsEqual(previous, next)
);
