import { APIProvider, Circle, Map, type MapCameraChangedEvent } from "@vis.gl/react-google-maps";
import { type ReactElement, useEffect, useImperativeHandle, useState } from "react";

import { offsetCenter } from "@/utilities/map/viewport";

import { useHasAuthFailed } from "./googleAuthFailure";
import { GoogleMarker } from "./GoogleMarker";
import { LongPressSurface } from "./LongPressSurface";
import { CIRCLE_FILL_OPACITY, CIRCLE_STROKE_WIDTH } from "./overlays";
import type { MapViewProps } from "./types";

export function GoogleMapView({ ref, ...props }: MapViewProps): ReactElement | null {
  const { colorScheme, markers, circle, isStatic = false, onError } = props;
  const apiKey = process.env.EXPO_PUBLIC_GOOGLE_MAPS_WEB_KEY;
  const hasAuthFailed = useHasAuthFailed();
  // A controlled camera also applies while the API is loading and after `colorScheme` recreates the map.
  const [camera, setCamera] = useState(props.initialCamera);

  useImperativeHandle(ref, () => ({ moveCamera: setCamera }));

  useEffect(() => {
    if (!apiKey || hasAuthFailed) onError();
  }, [apiKey, hasAuthFailed, onError]);

  function trackCamera({ detail }: MapCameraChangedEvent): void {
    setCamera({ center: detail.center, zoom: detail.zoom });
  }

  if (!apiKey) return null;
  return (
    <LongPressSurface onLongPress={(offset) => props.onLongPress?.(offsetCenter(camera, offset))}>
      <APIProvider apiKey={apiKey} onError={onError}>
        <Map
          mapId={process.env.EXPO_PUBLIC_GOOGLE_MAPS_MAP_ID}
          colorScheme={colorScheme === "dark" ? "DARK" : "LIGHT"}
          center={camera.center}
          zoom={camera.zoom}
          gestureHandling={isStatic ? "none" : "greedy"}
          keyboardShortcuts={!isStatic}
          clickableIcons={false}
          headingInteractionEnabled={false}
          tiltInteractionEnabled={false}
          isFractionalZoomEnabled
          disableDefaultUI
          onCameraChanged={trackCamera}
          onIdle={() => props.onCameraSettle?.(camera)}
          onClick={({ detail }) => detail.latLng && props.onPress?.(detail.latLng)}
        >
          {circle && (
            <Circle
              center={circle.center}
              radius={circle.radiusKm * 1000}
              clickable={false}
              fillColor={circle.color}
              fillOpacity={CIRCLE_FILL_OPACITY}
              strokeColor={circle.color}
              strokeWeight={CIRCLE_STROKE_WIDTH}
            />
          )}
          {markers?.map((marker) => (
            <GoogleMarker key={marker.id} marker={marker} onPress={props.onMarkerPress} />
          ))}
        </Map>
      </APIProvider>
    </LongPressSurface>
  );
}
