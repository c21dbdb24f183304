/** Counts the bows in recorded traces. docs/detector.md describes the formats. */
import { replayManifest } from "./replay/replayManifest";

const [manifestPath, ...extraArguments] = process.argv.slice(2);
if (manifestPath === undefined || manifestPath === "--help" || extraArguments.length > 0) {
  console.error("Usage: npm run watch:replay -- MANIFEST");
  process.exit(2);
}

try {
  for (const result of replayManifest(manifestPath, console.warn)) {
    console.log(JSON.stringify(result));
  }
} catch (error) {
  console.error((error as Error).message);
  process.exitCode = 1;
}
