import "@expo/metro-runtime";

import { registerApp } from "@/registerApp";
import { createDeviceServices } from "@/services/createDeviceServices";

import { createFakeAds } from "./ads/createFakeAds";
import { getDevServerUrls } from "./getDevServerUrls";
import { DevMapView } from "./map/DevMapView";
import { TestSignInButtons } from "./signIn/TestSignInButtons";

registerApp(require.context("../app"), {
  ...createDeviceServices(getDevServerUrls()),
  ads: createFakeAds(),
  MapView: DevMapView,
  SignInButtons: TestSignInButtons
});
