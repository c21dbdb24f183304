import { readdirSync, readFileSync } from "node:fs";
import path from "node:path";

import { cloneDeepWith } from "es-toolkit";
import Papa from "papaparse";

import { CoreDriver } from "../../dev/watch/CoreDriver";
import { buildFixtureFiles } from "../../scripts/watchFixtures/buildFixtureFiles";
import { toFixtureStep } from "../../scripts/watchFixtures/fixtureFormat";

const FIXTURE_DIRECTORY = path.join(__dirname, "../../watch/fixtures");

function readFixtures(subdirectory) {
  return readdirSync(path.join(FIXTURE_DIRECTORY, subdirectory)).map((fileName) => ({
    name: path.parse(fileName).name,
    relativePath: `${subdirectory}/${fileName}`,
    text: readFileSync(path.join(FIXTURE_DIRECTORY, subdirectory, fileName), "utf8"),
  }));
}

function parseClip(text) {
  return Papa.parse(text.trim(), { header: true, transform: Number }).data;
}

/** Trigonometric functions may differ in the last digit between platforms. */
function allowRoundingErrors(steps) {
  return cloneDeepWith(steps, (value) =>
    typeof value === "number" && !Number.isInteger(value) ? expect.closeTo(value, 6) : undefined,
  );
}

const clipFiles = readFixtures("clips");
const scenarioFiles = readFixtures("scenarios");
const clips = new Map(clipFiles.map(({ name, text }) => [name, parseClip(text)]));

test.each(scenarioFiles)("replays $name", ({ text }) => {
  const expectedSteps = JSON.parse(text);
  const watch = new CoreDriver(clips);

  for (const { clock, input } of expectedSteps) {
    watch.setClock(clock);
    watch.dispatch(input);
  }

  expect(watch.steps.map(toFixtureStep)).toEqual(allowRoundingErrors(expectedSteps));
});

test("holds exactly the files that the generator writes", () => {
  const relativePaths = [...clipFiles, ...scenarioFiles].map((file) => file.relativePath);

  expect(new Set(relativePaths)).toEqual(new Set(buildFixtureFiles().keys()));
});
