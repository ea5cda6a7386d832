import { AdvancedMarker } from "@vis.gl/react-google-maps";
import { memo } from "react";

import { areMarkerPropsEqual } from "./overlays";
import type { MarkerViewProps } from "./types";

export const GoogleMarker = memo(function GoogleMarker({ marker, onPress }: MarkerViewProps) {
  return (
    <AdvancedMarker
      anchorLeft="-50%"
      anchorTop="-50%"
      position={marker.coordinates}
      title={marker.label}
      zIndex={marker.zIndex}
      clickable={!marker.isDecorative}
      onClick={() => onPress?.(marker.id)}
    >
      {marker.content}
    </AdvancedMarker>
  );
}, areMarkerPropsEqual);
