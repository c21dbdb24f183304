// `npm run screenshots -- [PREFIX...]`: captures each scene whose name starts with a prefix, or all.
import { readdir } from "node:fs/promises";
import { availableParallelism } from "node:os";

import { Semaphore } from "async-mutex";

import { startPreview } from "./browser/startPreview";
import { captureScene } from "./screenshots/captureScene";
import type { Scene } from "./screenshots/Scene";

const SCENE_DIRECTORY_URL = new URL("screenshots/scenes/", import.meta.url);

async function loadScenes(): Promise<Scene[]> {
  const fileNames = await readdir(SCENE_DIRECTORY_URL);
  const modules: { scenes: Scene[] }[] = await Promise.all(
    fileNames.map((fileName) => import(new URL(fileName, SCENE_DIRECTORY_URL).href)),
  );
  return modules.flatMap(({ scenes }) => scenes);
}

const prefixes = process.argv.slice(2);
const selectedScenes = (await loadScenes()).filter(
  ({ name }) => prefixes.length === 0 || prefixes.some((prefix) => name.startsWith(prefix)),
);
if (selectedScenes.length === 0) {
  throw new Error(`No scene name starts with: ${prefixes.join(", ")}`);
}

const preview = await startPreview();
const semaphore = new Semaphore(Math.ceil(availableParallelism() / 2));

async function captureAndReport(scene: Scene) {
  const outputPath = `screenshots/${scene.name}.png`;
  const problems = await captureScene(preview, scene, outputPath).catch((error: unknown) => [
    String(error),
  ]);
  console.log([outputPath, ...problems].join("\n  "));
  if (problems.length > 0) {
    process.exitCode = 1;
  }
}

await Promise.all(
  selectedScenes.map((scene) => semaphore.runExclusive(() => captureAndReport(scene))),
);
await preview.stop();
