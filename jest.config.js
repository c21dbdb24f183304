const reactNativePreset = require("@react-native/jest-preset");

const NATIVE_ADAPTER_TESTS = "<rootDir>/__tests__/core/platform/native/";
const UNTRANSPILED_PACKAGES = [
  "react-native.*",
  "@react-native.*",
  "@react-navigation",
  "@notifee",
  "@shopify",
  "standard-navigation",
  "uuid",
];
const ESM_ONLY_PACKAGES = ["jose", "node-pg-migrate", "oauth2-mock-server", "is-plain-obj"];

function ignorePackagesExcept(packagePatterns) {
  return [`node_modules/(?!(${packagePatterns.join("|")})/)`];
}

const assetTransformer = Object.values(reactNativePreset.transform).find((transformer) =>
  transformer.includes("assetFileTransformer"),
);

const nodeProject = {
  testEnvironment: "node",
  // Looking up a global is slow in the sandbox, and the synthesis calls Math once a sample.
  sandboxInjectedGlobals: ["Math"],
  transform: {
    "\\.m?[jt]s$": [
      "babel-jest",
      {
        configFile: false,
        presets: [
          ["@babel/preset-env", { targets: { node: "current" } }],
          "@babel/preset-typescript",
        ],
        plugins: ["babel-plugin-transform-import-meta"],
      },
    ],
  },
  transformIgnorePatterns: ignorePackagesExcept(ESM_ONLY_PACKAGES),
};

module.exports = {
  testTimeout: 120_000,
  // Each component test file loads React Native again, so a long-lived worker keeps growing.
  workerIdleMemoryLimit: "1GB",
  projects: [
    {
      ...nodeProject,
      displayName: "unit",
      testMatch: ["<rootDir>/__tests__/**/*.test.ts"],
      testPathIgnorePatterns: [
        "<rootDir>/__tests__/(server|integration|e2e)/",
        NATIVE_ADAPTER_TESTS,
      ],
    },
    {
      displayName: "component",
      preset: "@react-native/jest-preset",
      resolver: "react-native-reanimated/jest/resolver",
      testMatch: ["<rootDir>/__tests__/**/*.test.tsx", `${NATIVE_ADAPTER_TESTS}**/*.test.ts`],
      transform: { "\\.ttf$": assetTransformer },
      transformIgnorePatterns: ignorePackagesExcept(UNTRANSPILED_PACKAGES),
      fakeTimers: { enableGlobally: true },
      setupFiles: ["react-native-gesture-handler/jestSetup"],
      setupFilesAfterEnv: ["<rootDir>/__tests__/support/setUpComponentTests.ts"],
    },
    {
      ...nodeProject,
      displayName: "server",
      testMatch: ["<rootDir>/__tests__/(server|integration)/**/*.test.ts"],
    },
    { ...nodeProject, displayName: "e2e", testMatch: ["<rootDir>/__tests__/e2e/**/*.test.ts"] },
  ],
  collectCoverageFrom: [
    "{src,contracts/src,server/src,watch/typescript}/**/*.{ts,tsx}",
    "!**/*.d.ts",
  ],
  coverageThreshold: { global: { lines: 92 } },
  coverageReporters: ["text-summary", "lcov"],
};
