import { memo, useEffect, useReducer, useRef, useState } from "react";
import { type MapMarker, Marker } from "react-native-maps";

import { convertToLatLng } from "./latLng";
import { areMarkerPropsEqual, MarkerRedrawContext } from "./overlays";
import type { MarkerViewProps } from "./types";

const CAPTURE_DURATION_MS = 500;
const CENTER_ANCHOR = { x: 0.5, y: 0.5 };

/** `tracksViewChanges` captures a bitmap on every frame, so it is on only just after the content changes. */
export const GoogleMarker = memo(function GoogleMarker({ marker, onPress }: MarkerViewProps) {
  const markerRef = useRef<MapMarker>(null);
  const [redrawCount, requestRedraw] = useReducer((count: number) => count + 1, 0);
  const [capturedRevision, setCapturedRevision] = useState<string | null>(null);
  const revision = `${marker.contentKey}:${redrawCount}`;

  useEffect(() => {
    const timer = setTimeout(() => {
      // Android tracks only changes of size, so it would miss a new seat count or a loaded thumbnail.
      markerRef.current?.redraw();
      setCapturedRevision(revision);
    }, CAPTURE_DURATION_MS);
    return () => clearTimeout(timer);
  }, [revision]);

  return (
    <Marker
      ref={markerRef}
      anchor={CENTER_ANCHOR}
      coordinate={convertToLatLng(marker.coordinates)}
      onPress={() => onPress?.(marker.id)}
      tracksViewChanges={capturedRevision !== revision}
      zIndex={marker.zIndex}
    >
      <MarkerRedrawContext value={requestRedraw}>{marker.content}</MarkerRedrawContext>
    </Marker>
  );
}, areMarkerPropsEqual);
