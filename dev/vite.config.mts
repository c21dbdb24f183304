import { transformAsync } from "@babel/core";
import { defineConfig, type Plugin } from "vite";

// The libraries keep their browser implementations in `.web.*` files.
const EXTENSIONS = [".web.tsx", ".web.ts", ".web.js", ".tsx", ".ts", ".mjs", ".js", ".json"];

/** Without this transform Reanimated cannot see a worklet's dependencies, and nothing animates. */
const workletsPlugin: Plugin = {
  name: "worklets",
  transform: {
    filter: {
      id: { include: /\.tsx?$/, exclude: /node_modules/ },
      code: /react-native-(reanimated|gesture-handler)/,
    },
    async handler(source, filename) {
      const result = await transformAsync(source, {
        filename,
        configFile: false,
        sourceMaps: true,
        plugins: [["react-native-worklets/plugin", { omitNativeOnlyData: true }]],
      });
      return { code: result?.code ?? source, map: result?.map };
    },
  },
};

export default defineConfig(({ mode }) => ({
  root: import.meta.dirname,
  plugins: [workletsPlugin],
  define: { global: "globalThis", __DEV__: JSON.stringify(mode === "development") },
  resolve: {
    alias: [{ find: /^react-native$/, replacement: "react-native-web" }],
    extensions: EXTENSIONS,
  },
  optimizeDeps: { rolldownOptions: { resolve: { extensions: EXTENSIONS } } },
  server: { host: "127.0.0.1" },
}));
