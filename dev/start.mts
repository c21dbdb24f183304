// `npm run dev`: starts the API on a migrated and seeded database, and serves the preview.
import os from "node:os";
import path from "node:path";

import { createServer } from "vite";

import { DatabaseUnavailableError } from "./server/localDatabase";
import { seedDatabase } from "./server/seedDatabase";
import { startDevServer } from "./server/startDevServer";

try {
  // A database belongs to the role that created it, so each OS user needs their own.
  const databaseName = `hapjang_dev_${os.userInfo().username}`;
  const apiServer = await startDevServer({ databaseName });
  await seedDatabase(apiServer);
  process.env.VITE_API_URL = apiServer.apiUrl;
  process.env.VITE_ISSUER_URL = apiServer.issuerUrl;
} catch (error) {
  // Only groups and backup need the database, so the app is still served.
  if (!(error instanceof DatabaseUnavailableError)) {
    throw error;
  }
  console.warn(error.message);
}

const previewServer = await createServer({
  configFile: path.join(import.meta.dirname, "vite.config.mts"),
});
await previewServer.listen();
previewServer.printUrls();
