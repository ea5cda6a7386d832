import "tsx/cjs";

import type { ExpoConfig } from "expo/config";

import productionConfig from "../app.config";

/** This project only bundles JavaScript: native builds come from the production config and its plugins. */
const config: ExpoConfig = {
  ...productionConfig,
  icon: "../assets/images/icon.png",
  web: { ...productionConfig.web, favicon: "../assets/images/favicon.png" },
  locales: {},
  plugins: [],
  extra: {
    hasGoogleMapsKey: {
      android: Boolean(process.env.GOOGLE_MAPS_ANDROID_API_KEY),
      ios: Boolean(process.env.GOOGLE_MAPS_IOS_API_KEY)
    }
  }
};

export default config;
