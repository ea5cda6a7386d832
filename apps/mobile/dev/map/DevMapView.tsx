import Constants from "expo-constants";
import { useEffect } from "react";
import { Platform } from "react-native";

import { GoogleMapView } from "@/services/map/GoogleMapView";
import type { MapViewProps } from "@/services/map/types";

const hasApiKey = Constants.expoConfig?.extra?.hasGoogleMapsKey?.[Platform.OS] === true;

/** Google's native SDKs crash without a key, so a build without one falls back to the results list. */
function UnavailableMapView({ onError }: MapViewProps): null {
  useEffect(onError, [onError]);
  return null;
}

export const DevMapView = hasApiKey ? GoogleMapView : UnavailableMapView;
