// Tests see one zone on every machine, and React Native's fetch, since Expo's needs its native module.
process.env.TZ = "Europe/Paris";
process.env.EXPO_PUBLIC_USE_RN_FETCH = "1";

const UNTRANSPILED_PACKAGES = [
  "(jest-)?react-native.*",
  "@react-native.*",
  "expo.*",
  "@expo.*",
  "@formatjs/.*",
  "@gorhom/.*",
  "@shopify/flash-list",
  "standard-navigation",
  "supercluster",
  "kdbush"
];

function createProject(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ["<rootDir>/tests/**/*.test.{ts,tsx}"],
    transform: {
      "\\.m?[jt]sx?$": [
        "babel-jest",
        { presets: ["babel-preset-expo"], caller: { name: "metro", bundler: "metro", platform } }
      ],
      "\\.wav$": "jest-expo/src/preset/assetFileTransformer.js"
    },
    transformIgnorePatterns: [`/node_modules/(?!(${UNTRANSPILED_PACKAGES.join("|")})/)`],
    moduleNameMapper: { "^@/(.*)$": "<rootDir>/src/$1" },
    modulePathIgnorePatterns: ["<rootDir>/dist", "<rootDir>/dev/dist"],
    setupFiles: ["<rootDir>/tests/support/nativeModuleMocks.ts"],
    setupFilesAfterEnv: ["<rootDir>/tests/support/setup.ts"],
    clearMocks: true
  };
}

// The first test of a file pays for transforming every module that it renders.
module.exports = { projects: ["ios", "android"].map(createProject), testTimeout: 240_000 };
