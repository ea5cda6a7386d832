import "@expo/metro-runtime";
import "@/preloadRoutes";

import { ctx as routes } from "expo-router/_ctx";

import { readServerUrls } from "@/config";
import { registerApp } from "@/registerApp";
import { createConfiguredAds } from "@/services/ads/createConfiguredAds";
import { createDeviceServices } from "@/services/createDeviceServices";
import { KeyedMapView } from "@/services/map/KeyedMapView";
import { ProviderSignInButtons } from "@/services/signIn/ProviderSignInButtons";

registerApp(routes, {
  ...createDeviceServices(readServerUrls()),
  ads: createConfiguredAds(),
  MapView: KeyedMapView,
  SignInButtons: ProviderSignInButtons
});
