const UNTRANSPILED = [
  "(jest-)?react-native.*",
  "@react-native.*",
  "expo.*",
  "@expo.*",
  "@react-navigation",
  "standard-navigation",
  "@gorhom",
  "@shopify",
  "nativewind",
  "react-error-boundary",
  "uuid",
  "d3-.*",
  "internmap",
];

/** Screens (`.test.tsx`) run under both phone presets; logic (`.test.ts`) runs once. */
const project = (displayName, platform, testMatch) => ({
  displayName,
  preset: `jest-expo/${platform}`,
  testMatch: [testMatch],
  resolver: "react-native-worklets/jest/resolver.js",
  setupFiles: ["react-native-gesture-handler/jestSetup"],
  setupFilesAfterEnv: ["<rootDir>/tests/support/nativeMocks.ts"],
  moduleNameMapper: {
    "^@/(.*)$": "<rootDir>/$1",
    // The sources, which are what Metro bundles for phones; the CommonJS builds break their worklets.
    "^@gorhom/bottom-sheet$": "@gorhom/bottom-sheet/src",
    "^react-native-gesture-handler/ReanimatedSwipeable$":
      "react-native-gesture-handler/src/components/ReanimatedSwipeable/index",
  },
  // d3 ships `.mjs` files, which the preset leaves as they are.
  transform: { "\\.mjs$": "babel-jest" },
  transformIgnorePatterns: [`node_modules/(?!(${UNTRANSPILED.join("|")})/)`],
});

module.exports = {
  testTimeout: 120_000,
  projects: [
    project("logic", "ios", "<rootDir>/**/*.test.ts"),
    project("ios", "ios", "<rootDir>/**/*.test.tsx"),
    project("android", "android", "<rootDir>/**/*.test.tsx"),
  ],
};
