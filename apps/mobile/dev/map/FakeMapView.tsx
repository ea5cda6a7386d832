import { memo, type ReactElement, useImperativeHandle, useState } from "react";
import { Pressable, View } from "react-native";

import { areMarkerPropsEqual } from "@/services/map/overlays";
import type { MapViewProps, MarkerViewProps } from "@/services/map/types";
import type { MapCamera } from "@/utilities/map/viewport";

const FakeMarker = memo(function FakeMarker({ marker, onPress }: MarkerViewProps) {
  return (
    <Pressable
      testID="map-marker"
      role="button"
      aria-label={marker.label}
      onPress={() => onPress?.(marker.id)}
    >
      {marker.content}
    </Pressable>
  );
}, areMarkerPropsEqual);

/**
 * A map for Jest. The element with testID "map" has the props `camera` and `circle`, and accepts
 * `fireEvent` with "pan" (a camera), "mapPress" and "mapLongPress" (coordinates) and "error".
 */
export function FakeMapView({ ref, ...props }: MapViewProps): ReactElement {
  const [camera, setCamera] = useState(props.initialCamera);

  function moveCamera(nextCamera: MapCamera): void {
    setCamera(nextCamera);
    props.onCameraSettle?.(nextCamera);
  }

  useImperativeHandle(ref, () => ({ moveCamera }));

  const testProps = {
    camera,
    circle: props.circle,
    onPan: moveCamera,
    onMapPress: props.onPress,
    onMapLongPress: props.onLongPress,
    onError: props.onError
  };
  return (
    <View testID="map" {...testProps}>
      {props.markers?.map((marker) => (
        <FakeMarker key={marker.id} marker={marker} onPress={props.onMarkerPress} />
      ))}
    </View>
  );
}
