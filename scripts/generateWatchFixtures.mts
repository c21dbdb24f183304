// Rewrites watch/fixtures from the scenarios in scripts/watchFixtures.
import { mkdirSync, rmSync, writeFileSync } from "node:fs";
import path from "node:path";

import { sumBy } from "es-toolkit";

import { buildFixtureFiles } from "./watchFixtures/buildFixtureFiles";

const FIXTURE_DIRECTORY = path.join(import.meta.dirname, "../watch/fixtures");

const files = [...buildFixtureFiles()];
rmSync(FIXTURE_DIRECTORY, { recursive: true, force: true });
for (const [relativePath, content] of files) {
  const filePath = path.join(FIXTURE_DIRECTORY, relativePath);
  mkdirSync(path.dirname(filePath), { recursive: true });
  writeFileSync(filePath, content);
}

const sizeKb = Math.round(sumBy(files, ([, content]) => content.length) / 1000);
console.log(`Wrote ${files.length} files (${sizeKb} KB) to watch/fixtures`);
