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

const assetTransformer = Object.values(reactNativePreset.transform).find((transformer) =>
  transformer.includes("assetFileTransformer"),
);

const nodeProject = {
  testEnvironment: "node",
  transform: {
    "\\.m?ts$": [
      "babel-jest",
      {
        configFile: false,
        presets: [
          ["@babel/preset-env", { targets: { node: "current" } }],
          "@babel/preset-typescript",
        ],
      },
    ],
  },
};

// jose, node-pg-migrate and oauth2-mock-server are ES modules only.
const esmProject = { ...nodeProject, extensionsToTreatAsEsm: [".ts"] };

module.exports = {
  testTimeout: 60_000,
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
      transformIgnorePatterns: [`node_modules/(?!(${UNTRANSPILED_PACKAGES.join("|")})/)`],
      setupFiles: ["react-native-gesture-handler/jestSetup"],
      setupFilesAfterEnv: ["<rootDir>/__tests__/support/setUpComponentTests.ts"],
    },
    {
      ...esmProject,
      displayName: "server",
      testMatch: ["<rootDir>/__tests__/(server|integration)/**/*.test.ts"],
    },
    {
      ...esmProject,
      displayName: "e2e",
      testMatch: ["<rootDir>/__tests__/e2e/**/*.test.ts"],
    },
  ],
  collectCoverageFrom: [
    "{src,contracts/src,server/src,watch/typescript}/**/*.{ts,tsx}",
    "!**/*.d.ts",
  ],
  coverageReporters: ["text-summary", "lcov"],
};
