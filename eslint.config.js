const { readdirSync } = require("node:fs");
const path = require("node:path");

const reactNativeConfig = require("@react-native/eslint-config/flat");
const { createNodeResolver, importX } = require("eslint-plugin-import-x");
const simpleImportSort = require("eslint-plugin-simple-import-sort");

/** A layer may import only the layers after it. */
const LAYERS = [
  "app",
  "navigation",
  "features",
  "components",
  "hooks",
  "atoms",
  "theme",
  "core",
  "models",
];

const layerZones = LAYERS.slice(1).map((layer, index) => ({
  target: `src/${layer}`,
  from: LAYERS.slice(0, index + 1).map((higherLayer) => `src/${higherLayer}`),
  message: `Imports run down this list only: ${LAYERS.join(", ")}.`,
}));

const featureZones = readdirSync(path.join(__dirname, "src/features")).map((feature) => ({
  target: `src/features/${feature}`,
  from: "src/features",
  except: [feature],
  message: "A feature must not import another feature.",
}));

const packageZones = [
  {
    target: ["index.js", "src", "contracts", "server", "watch"],
    from: ["dev", "__tests__", "bench", "scripts"],
    message: "Shipped code must not import development code.",
  },
  { target: ["contracts", "server", "watch"], from: "src" },
  { target: ["contracts", "src"], from: ["server", "watch"] },
];

module.exports = [
  { ignores: ["**/build/", "**/.build/", "**/dist/", "coverage/", "ios/", "android/", "vendor/"] },
  ...reactNativeConfig.map((config) =>
    config.files?.includes("**/*.ts")
      ? { ...config, files: [...config.files, "**/*.mts"] }
      : config,
  ),
  {
    plugins: { "import-x": importX, "simple-import-sort": simpleImportSort },
    settings: {
      "import-x/resolver-next": [
        createNodeResolver({ extensions: [".ts", ".tsx", ".js", ".json"] }),
      ],
    },
    rules: {
      "import-x/no-restricted-paths": [
        "error",
        { basePath: __dirname, zones: [...layerZones, ...featureZones, ...packageZones] },
      ],
      "no-void": ["error", { allowAsStatement: true }],
      "react/no-unstable-nested-components": ["error", { allowAsProps: true }],
      "simple-import-sort/exports": "error",
      "simple-import-sort/imports": "error",
    },
  },
  {
    files: ["src/**", "contracts/**"],
    rules: {
      "no-restricted-properties": ["error", { property: "toSorted", message: "Hermes lacks it." }],
    },
  },
  {
    files: ["src/core/**", "src/models/**", "src/features/*/services/**"],
    ignores: ["src/core/platform/native/**"],
    rules: { "no-restricted-imports": ["error", "react", "react-native"] },
  },
];
