// The child process of `startPreview`: serves a build of the preview against a throwaway database.
import { once } from "node:events";
import { mkdtemp, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import path from "node:path";

import { build, type InlineConfig, preview } from "vite";

import { seedDatabase } from "../../dev/server/seedDatabase";
import { startDevServer } from "../../dev/server/startDevServer";

const [mode, clockOffsetMs] = process.argv.slice(2);
const parentDisconnected = once(process, "disconnect");

const apiServer = await startDevServer({
  clock: { now: () => new Date(Date.now() + Number(clockOffsetMs)) },
});
const outDir = await mkdtemp(path.join(tmpdir(), "hapjang-preview-"));
try {
  await seedDatabase(apiServer);
  process.env.NODE_ENV = mode;
  process.env.VITE_API_URL = apiServer.apiUrl;
  process.env.VITE_ISSUER_URL = apiServer.issuerUrl;
  const config: InlineConfig = {
    configFile: "dev/vite.config.mts",
    mode,
    logLevel: "error",
    build: { outDir, minify: false, reportCompressedSize: false },
    preview: { port: 0 },
  };
  await build(config);
  const previewServer = await preview(config);
  process.send?.({ previewUrl: previewServer.resolvedUrls?.local[0], apiUrl: apiServer.apiUrl });
  await parentDisconnected;
  await previewServer.close();
} finally {
  await apiServer.stop();
  await rm(outDir, { recursive: true });
}
