import type { ExpoConfig } from "expo/config";

const APPLICATION_ID = process.env.APPLICATION_ID ?? "app.cochonnet";
const ICON_BACKGROUND_COLOR = "#0f172a";
const webUrl = process.env.EXPO_PUBLIC_WEB_URL;
const linkHosts = webUrl ? [new URL(webUrl).hostname] : [];

/** iOS permission prompts. `config/locales/fr.json` translates the same keys. */
const purposeStrings = {
  location: "Your position centres the map on the games near you. It never leaves your phone.",
  photos: "Choose the poster of your tournament from your photos.",
  calendar: "Add a game or a tournament to your calendar."
};

const permissionPlugins: ExpoConfig["plugins"] = [
  ["expo-audio", { microphonePermission: false, recordAudioAndroid: false, enableBackgroundPlayback: false }],
  ["expo-calendar", { calendarPermission: purposeStrings.calendar, remindersPermission: false }],
  [
    "expo-image-picker",
    { photosPermission: purposeStrings.photos, cameraPermission: false, microphonePermission: false }
  ],
  [
    "expo-location",
    {
      locationWhenInUsePermission: purposeStrings.location,
      locationAlwaysAndWhenInUsePermission: false,
      locationAlwaysPermission: false,
      motionUsagePermission: false
    }
  ],
  ["expo-secure-store", { faceIDPermission: false }]
];

// Every iOS build needs this plugin's Podfile changes, and the plugin throws without a URL scheme.
const googleIosClientId = process.env.EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID || "unset.apps.googleusercontent.com";
const googleIosUrlScheme = googleIosClientId.split(".").reverse().join(".");

const config: ExpoConfig = {
  name: "Cochonnet",
  slug: "cochonnet",
  version: "1.0.0",
  scheme: "cochonnet",
  orientation: "portrait",
  userInterfaceStyle: "automatic",
  icon: "./assets/images/icon.png",
  locales: { fr: "./config/locales/fr.json" },
  ios: {
    bundleIdentifier: APPLICATION_ID,
    supportsTablet: true,
    usesAppleSignIn: true,
    associatedDomains: linkHosts.map((host) => `applinks:${host}`),
    config: { usesNonExemptEncryption: false },
    infoPlist: { CFBundleAllowMixedLocalizations: true, NSLocationDefaultAccuracyReduced: true }
  },
  android: {
    package: APPLICATION_ID,
    googleServicesFile: process.env.GOOGLE_SERVICES_FILE,
    adaptiveIcon: {
      foregroundImage: "./assets/images/adaptive-icon.png",
      monochromeImage: "./assets/images/monochrome-icon.png",
      backgroundColor: ICON_BACKGROUND_COLOR
    },
    permissions: ["android.permission.SCHEDULE_EXACT_ALARM"],
    // Libraries and Expo's template declare these. The app uses system pickers and coarse location instead.
    blockedPermissions: [
      "android.permission.ACCESS_FINE_LOCATION",
      "android.permission.READ_CALENDAR",
      "android.permission.WRITE_CALENDAR",
      "android.permission.READ_EXTERNAL_STORAGE",
      "android.permission.WRITE_EXTERNAL_STORAGE",
      "android.permission.SYSTEM_ALERT_WINDOW"
    ],
    intentFilters: linkHosts.map((host) => ({
      action: "VIEW",
      autoVerify: true,
      category: ["BROWSABLE", "DEFAULT"],
      data: ["/game/", "/tournament/"].map((pathPrefix) => ({ scheme: "https", host, pathPrefix }))
    }))
  },
  web: { output: "single", favicon: "./assets/images/favicon.png" },
  extra: {
    hasGoogleMapsKey: {
      android: Boolean(process.env.GOOGLE_MAPS_ANDROID_API_KEY),
      ios: Boolean(process.env.GOOGLE_MAPS_IOS_API_KEY)
    }
  },
  plugins: [
    ["expo-router", { asyncRoutes: { web: true, default: false } }],
    ["expo-localization", { supportedLocales: ["en", "fr"] }],
    ["expo-notifications", { icon: "./assets/images/notification-icon.png", color: "#65a30d" }],
    [
      "expo-splash-screen",
      {
        image: "./assets/images/splash.png",
        imageWidth: 200,
        backgroundColor: "#f8fafc",
        dark: { backgroundColor: ICON_BACKGROUND_COLOR }
      }
    ],
    [
      "react-native-maps",
      {
        androidGoogleMapsApiKey: process.env.GOOGLE_MAPS_ANDROID_API_KEY,
        iosGoogleMapsApiKey: process.env.GOOGLE_MAPS_IOS_API_KEY
      }
    ],
    ["react-native-nitro-google-signin", { iosUrlScheme: googleIosUrlScheme }],
    ...permissionPlugins
  ]
};

export default config;
