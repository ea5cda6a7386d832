import "maplibre-gl/dist/maplibre-gl.css";

import { addProtocol, Map, type MapMouseEvent, setWorkerUrl } from "maplibre-gl";
import { type ReactElement, useEffect, useEffectEvent, useImperativeHandle, useRef, useState } from "react";

import { LongPressSurface } from "@/services/map/LongPressSurface";
import type { MapViewProps } from "@/services/map/types";
import { type MapCamera, offsetCenter } from "@/utilities/map/viewport";

import { MAP_COLORS } from "./mapColors";
import { createMapStyle, MAP_DATA_PATH } from "./mapStyle";
import { OfflineMarker } from "./OfflineMarker";
import { drawStreetTile } from "./streetTiles";

/** MapLibre's tiles are 512 px wide and Google's 256 px, so its zoom levels are one lower. */
const ZOOM_OFFSET = 1;
const CAPTION_STYLE = {
  position: "absolute",
  left: 10,
  bottom: 4,
  zIndex: 3,
  padding: "1px 4px",
  borderRadius: 4,
  pointerEvents: "none",
  font: "10px sans-serif"
} as const;

setWorkerUrl(`${MAP_DATA_PATH}/worker.js`);
addProtocol("streets", drawStreetTile);

function readCamera(map: Map): MapCamera {
  const { lat, lng } = map.getCenter();
  return { center: { lat, lng }, zoom: map.getZoom() + ZOOM_OFFSET };
}

function convertCamera({ center, zoom }: MapCamera): MapCamera {
  return { center, zoom: zoom - ZOOM_OFFSET };
}

export function OfflineMapView({ ref, ...props }: MapViewProps): ReactElement {
  const { colorScheme, circle, markers, bottomOverdraw = 0, isStatic = false } = props;
  const { label, land } = MAP_COLORS[colorScheme];
  const containerRef = useRef<HTMLDivElement>(null);
  const [initialCamera, setInitialCamera] = useState(props.initialCamera);
  const [map, setMap] = useState<Map>();

  useImperativeHandle(ref, () => ({
    moveCamera: (camera) => (map ? void map.easeTo(convertCamera(camera)) : setInitialCamera(camera))
  }));

  const reportCamera = useEffectEvent((target: Map) => props.onCameraSettle?.(readCamera(target)));
  const reportPress = useEffectEvent(({ lngLat, originalEvent, target }: MapMouseEvent) => {
    const { lat, lng } = lngLat.wrap();
    if (originalEvent.target === target.getCanvas()) props.onPress?.({ lat, lng });
  });

  useEffect(() => {
    if (!containerRef.current) return;
    const createdMap = new Map({
      container: containerRef.current,
      ...convertCamera(initialCamera),
      interactive: !isStatic,
      attributionControl: false,
      dragRotate: false,
      maxPitch: 0,
      maxZoom: 18,
      fadeDuration: 0
    });
    createdMap.setPadding({ top: 0, left: 0, right: 0, bottom: bottomOverdraw });
    createdMap.touchZoomRotate.disableRotation();
    createdMap.keyboard.disableRotation();
    createdMap.on("moveend", () => reportCamera(createdMap));
    createdMap.on("click", (event) => reportPress(event));
    // Screenshots wait for this attribute.
    createdMap.on("render", () => createdMap.getContainer().setAttribute("data-idle", "false"));
    createdMap.on("idle", () => createdMap.getContainer().setAttribute("data-idle", "true"));
    setMap(createdMap);
    return () => createdMap.remove();
  }, [bottomOverdraw, initialCamera, isStatic]);

  useEffect(() => {
    map?.setStyle(createMapStyle({ colorScheme, circle, isStatic }));
  }, [map, colorScheme, circle, isStatic]);

  return (
    <LongPressSurface
      onLongPress={(offset) => map && props.onLongPress?.(offsetCenter(readCamera(map), offset))}
    >
      <div ref={containerRef} style={{ height: `calc(100% + ${bottomOverdraw}px)` }} />
      <span style={{ ...CAPTION_STYLE, color: label, background: land }}>
        {isStatic ? "Development map" : "Development map · © GeoNames"}
      </span>
      {map &&
        markers?.map((marker) => (
          <OfflineMarker key={marker.id} map={map} marker={marker} onPress={props.onMarkerPress} />
        ))}
    </LongPressSurface>
  );
}
