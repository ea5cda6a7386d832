import Constants from "expo-constants";
import { useEffect } from "react";
import { Platform } from "react-native";

import { GoogleMapView } from "./GoogleMapView";
import type { MapViewProps } from "./types";

const hasApiKey = Constants.expoConfig?.extra?.hasGoogleMapsKey?.[Platform.OS] === true;

function UnavailableMapView({ onError }: MapViewProps): null {
  useEffect(onError, [onError]);
  return null;
}

/** Google's native SDKs crash without a key, so a build without one falls back to the results list. */
export const KeyedMapView = hasApiKey ? GoogleMapView : UnavailableMapView;
