import "tsx/cjs";

import type { ExpoConfig } from "expo/config";

import productionConfig from "../app.config";

/** This project only bundles JavaScript: native builds come from the production config and its plugins. */
const config: ExpoConfig = {
  ...productionConfig,
  icon: "../assets/images/icon.png",
  web: { ...productionConfig.web, favicon: "../assets/images/favicon.png" },
  locales: {},
  plugins: []
};

export default config;
