// Packages that publish untranspiled or ESM-only source.
const TRANSPILED_PACKAGES = [
  ".*react-native",
  "@?expo",
  "@react-navigation",
  "@gorhom",
  "@shopify",
  "reanimated-color-picker",
  "convert",
  "marked",
  "github-slugger",
  "standard-navigation",
];

const transformIgnorePatterns = [
  `/node_modules/(?!(${TRANSPILED_PACKAGES.join("|")}))`,
  "/node_modules/@react-native/babel-preset/",
  "/node_modules/react-native-reanimated/plugin/",
];

// convert exports only an ES module, which Jest does not resolve.
const moduleNameMapper = {
  "^convert$": "<rootDir>/node_modules/convert/dist/index.js",
};

/** Screens and device services (`*.test.tsx`) run once per platform. */
function createPlatformProject(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    roots: ["app/src", "dev"],
    testMatch: ["**/*.test.tsx"],
    resolver: "react-native-worklets/jest/resolver",
    setupFiles: [
      "react-native-gesture-handler/jestSetup",
      "<rootDir>/app/jestSetup.cjs",
    ],
    transform: {
      "\\.(bin|html)$": "jest-expo/src/preset/assetFileTransformer.js",
    },
    transformIgnorePatterns,
    moduleNameMapper,
  };
}

export default {
  testTimeout: 60_000,
  projects: [
    {
      displayName: "logic",
      roots: ["app/src", "common", "dev", "engine", "server"],
      testMatch: ["**/*.test.ts"],
      setupFiles: ["<rootDir>/tests/support/seedProperties.cjs"],
      transformIgnorePatterns,
      moduleNameMapper,
    },
    createPlatformProject("ios"),
    createPlatformProject("android"),
  ],
};
