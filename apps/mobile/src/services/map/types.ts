import type { ReactNode, Ref } from "react";

import type { Coordinates } from "@/utilities/geo/coordinates";
import type { MapCamera } from "@/utilities/map/viewport";

export interface MapMarker {
  id: string;
  coordinates: Coordinates;
  /** Accessible name, in a browser. */
  label: string;
  /** Drawn centered on `coordinates`. */
  content: ReactNode;
  /** Must change whenever `content` does: adapters compare it to skip unchanged markers. */
  contentKey: string;
  zIndex: number;
  /** Not a control: it takes no focus and no press. */
  isDecorative?: boolean;
}

export interface MapCircle {
  center: Coordinates;
  radiusKm: number;
  /** Six-digit hexadecimal color. */
  color: string;
}

export interface MapHandle {
  moveCamera: (camera: MapCamera) => void;
}

/** A north-up map that fills its parent. */
export interface MapViewProps {
  ref?: Ref<MapHandle>;
  initialCamera: MapCamera;
  colorScheme: "light" | "dark";
  markers?: MapMarker[];
  circle?: MapCircle | null;
  /** Pixels that the map may paint below its parent, behind a sheet's corners. Attribution stays above them. */
  bottomOverdraw?: number;
  /** Disables every gesture. */
  isStatic?: boolean;
  /** Called when a gesture or `moveCamera` has ended. `center.lng` may lie outside ±180. */
  onCameraSettle?: (camera: MapCamera) => void;
  /** Must be referentially stable, or every marker re-renders with the map. */
  onMarkerPress?: (markerId: string) => void;
  onPress?: (coordinates: Coordinates) => void;
  onLongPress?: (coordinates: Coordinates) => void;
  /** Called when the map cannot be displayed at all. */
  onError: () => void;
}

export interface MarkerViewProps {
  marker: MapMarker;
  onPress?: (markerId: string) => void;
}
