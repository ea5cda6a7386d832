import { execFileSync } from "node:child_process";

import frenchLocale from "../../config/locales/fr.json";

// Stripped from release builds by expo-dev-client.
const DEV_LAUNCHER_KEY = "NSLocalNetworkUsageDescription";

function introspectConfig() {
  const env = { ...process.env, EXPO_OFFLINE: "1", EXPO_PUBLIC_WEB_URL: "https://cochonnet.example" };
  const command = [require.resolve("expo/bin/cli"), "config", "--type", "introspect", "--json"];
  return JSON.parse(execFileSync(process.execPath, command, { env, encoding: "utf8" }));
}

const config = introspectConfig();
const { ios, android } = config._internal.modResults;
const androidPermissions = android.manifest.manifest["uses-permission"].map(({ $: attributes }) => ({
  name: attributes["android:name"].replace("android.permission.", ""),
  isBlocked: attributes["tools:node"] === "remove"
}));
const purposeKeys = Object.keys(ios.infoPlist)
  .filter((key) => key.endsWith("UsageDescription") && key !== DEV_LAUNCHER_KEY)
  .sort();

describe("native configuration", () => {
  it("declares only the Android permissions that the app uses", () => {
    const declaredNames = androidPermissions.filter(({ isBlocked }) => !isBlocked).map(({ name }) => name);

    expect(declaredNames.sort()).toEqual([
      "ACCESS_COARSE_LOCATION",
      "INTERNET",
      "MODIFY_AUDIO_SETTINGS",
      "SCHEDULE_EXACT_ALARM",
      "VIBRATE"
    ]);
  });

  it.each(["CAMERA", "RECORD_AUDIO", "ACCESS_FINE_LOCATION", "READ_EXTERNAL_STORAGE"])(
    "blocks %s from the manifests of libraries",
    (name) => {
      expect(androidPermissions).toContainEqual({ name, isBlocked: true });
    }
  );

  it("declares only the iOS permissions that the app uses", () => {
    expect(purposeKeys).toEqual([
      "NSCalendarsFullAccessUsageDescription",
      "NSCalendarsUsageDescription",
      "NSLocationWhenInUseUsageDescription",
      "NSPhotoLibraryUsageDescription"
    ]);
  });

  it("translates every iOS purpose string into French", () => {
    expect(Object.keys(frenchLocale.ios).sort()).toEqual(purposeKeys);
  });

  it("declares no iOS background mode", () => {
    expect(ios.infoPlist.UIBackgroundModes).toBeUndefined();
  });

  it("claims the web host's links on iOS", () => {
    expect(ios.entitlements["com.apple.developer.associated-domains"]).toEqual([
      "applinks:cochonnet.example"
    ]);
  });

  it("claims only game and tournament links on Android", () => {
    expect(config.android.intentFilters).toMatchObject([
      {
        autoVerify: true,
        data: [
          { scheme: "https", host: "cochonnet.example", pathPrefix: "/game/" },
          { scheme: "https", host: "cochonnet.example", pathPrefix: "/tournament/" }
        ]
      }
    ]);
  });
});
