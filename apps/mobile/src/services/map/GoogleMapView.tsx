import { type ReactElement, useImperativeHandle, useRef, useState } from "react";
import { StyleSheet } from "react-native";
import MapView, { type Camera, Circle, type MapPressEvent, PROVIDER_GOOGLE } from "react-native-maps";

import type { MapCamera } from "@/utilities/map/viewport";

import { GoogleMarker } from "./GoogleMarker";
import { convertToCoordinates, convertToLatLng } from "./latLng";
import { CIRCLE_FILL_OPACITY, CIRCLE_STROKE_WIDTH } from "./overlays";
import type { MapViewProps } from "./types";

const CIRCLE_FILL_ALPHA = Math.round(CIRCLE_FILL_OPACITY * 255).toString(16);

function convertToNativeCamera({ center, zoom }: MapCamera): Camera {
  return { center: convertToLatLng(center), zoom, heading: 0, pitch: 0 };
}

export function GoogleMapView({ ref, ...props }: MapViewProps): ReactElement {
  const { colorScheme, markers, circle, bottomOverdraw = 0, isStatic = false } = props;
  const mapRef = useRef<MapView>(null);
  // The camera that a native view starts from, whether it is not ready yet or is being recreated.
  const [camera, setCamera] = useState(props.initialCamera);

  useImperativeHandle(ref, () => ({
    moveCamera(nextCamera) {
      setCamera(nextCamera);
      mapRef.current?.animateCamera(convertToNativeCamera(nextCamera));
    }
  }));

  async function reportCamera(): Promise<void> {
    const nativeCamera = await mapRef.current?.getCamera();
    if (nativeCamera?.zoom === undefined) return;
    const settledCamera = { center: convertToCoordinates(nativeCamera.center), zoom: nativeCamera.zoom };
    setCamera(settledCamera);
    props.onCameraSettle?.(settledCamera);
  }

  function handlePress({ nativeEvent }: MapPressEvent): void {
    // A marker press also reaches the map's handler.
    if (nativeEvent.action !== "marker-press") props.onPress?.(convertToCoordinates(nativeEvent.coordinate));
  }

  return (
    <MapView
      // Android reads `userInterfaceStyle` only when it creates the view.
      key={colorScheme}
      ref={mapRef}
      provider={PROVIDER_GOOGLE}
      style={[StyleSheet.absoluteFill, { bottom: -bottomOverdraw }]}
      mapPadding={{ top: 0, left: 0, right: 0, bottom: bottomOverdraw }}
      // Native markers take no accessible name, so screen readers use the list or the chips beside the map.
      accessibilityElementsHidden
      importantForAccessibility="no-hide-descendants"
      userInterfaceStyle={colorScheme}
      initialCamera={convertToNativeCamera(camera)}
      scrollEnabled={!isStatic}
      zoomEnabled={!isStatic}
      rotateEnabled={false}
      pitchEnabled={false}
      toolbarEnabled={false}
      moveOnMarkerPress={false}
      // Android calls this again after another screen has covered the map.
      onMapReady={() => mapRef.current?.setCamera(convertToNativeCamera(camera))}
      onRegionChangeComplete={() => void reportCamera()}
      onPress={handlePress}
      onLongPress={({ nativeEvent }) => props.onLongPress?.(convertToCoordinates(nativeEvent.coordinate))}
    >
      {circle && (
        <Circle
          center={convertToLatLng(circle.center)}
          radius={circle.radiusKm * 1000}
          fillColor={`${circle.color}${CIRCLE_FILL_ALPHA}`}
          strokeColor={circle.color}
          strokeWidth={CIRCLE_STROKE_WIDTH}
        />
      )}
      {markers?.map((marker) => (
        <GoogleMarker key={marker.id} marker={marker} onPress={props.onMarkerPress} />
      ))}
    </MapView>
  );
}
