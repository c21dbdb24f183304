import { spawnSync } from "node:child_process";
import { mkdtempSync, rmSync, writeFileSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";

import { generateClips } from "../../dev/motion/clips";

const ORIENTATION = { wrist: "right", crownSide: "left" };
const LIMITED_BOWS = ["limitedRotationBow", "limitedRotationBow", "limitedRotationBow"];

let directory;

beforeEach(() => {
  directory = mkdtempSync(path.join(tmpdir(), "hapjang-replay-"));
});

afterEach(() => {
  rmSync(directory, { recursive: true });
});

function writeTrace(fileName, clipNames) {
  const rows = generateClips(["joinPalms", "holdPalms", ...clipNames], ORIENTATION).map(
    ({ timestampMs, x, y, z }) => [timestampMs / 1000, x, y, z].join(),
  );
  writeFileSync(
    path.join(directory, fileName),
    ["time_s,accel_x,accel_y,accel_z", ...rows].join("\n"),
  );
  return fileName;
}

function runReplay(...entries) {
  const manifestPath = path.join(directory, "manifest.json");
  writeFileSync(
    manifestPath,
    JSON.stringify(entries.map((entry) => ({ ...ORIENTATION, ...entry }))),
  );
  const { status, stdout, stderr } = spawnSync(
    process.execPath,
    ["--import", "tsx", "scripts/replayTraces.mts", manifestPath],
    { encoding: "utf8" },
  );
  const results = stdout
    .split("\n")
    .filter(Boolean)
    .map((line) => JSON.parse(line));
  return { status, stderr, results };
}

test("prints one JSON line for each entry, in order", () => {
  const { results } = runReplay(
    { traceFile: writeTrace("bow.csv", ["fullBow"]) },
    { traceFile: writeTrace("unclear.csv", ["unclearMotion"]) },
  );

  expect(results).toEqual([
    {
      traceFile: "bow.csv",
      bowCount: 1,
      promptCount: 0,
      bowTimestampsSec: [expect.closeTo(9.5, 0)],
    },
    { traceFile: "unclear.csv", bowCount: 0, promptCount: 1, bowTimestampsSec: [] },
  ]);
});

test("counts with the profile learned from calibrationFile", () => {
  const traceFile = writeTrace("limited.csv", LIMITED_BOWS);

  const { results } = runReplay({ traceFile }, { traceFile, calibrationFile: traceFile });

  expect(results).toMatchObject([{ bowCount: 0 }, { bowCount: 3 }]);
});

test("warns and uses the default profile when calibration fails", () => {
  const { results, stderr } = runReplay({
    traceFile: writeTrace("bow.csv", ["fullBow"]),
    calibrationFile: writeTrace("walk.csv", ["walking"]),
  });

  expect(results).toMatchObject([{ bowCount: 1 }]);
  expect(stderr).toContain("walk.csv: calibration was not recognised");
});

test("fails with the file and line of a malformed trace", () => {
  const tracePath = path.join(directory, "bad.csv");
  writeFileSync(tracePath, "time_s,accel_x,accel_y,accel_z\n0,0,0,1\n0.02,0\n");

  const { status, stderr } = runReplay({ traceFile: "bad.csv" });

  expect({ status, stderr }).toEqual({
    status: 1,
    stderr: `${tracePath}:3: expected 4 values, got 2\n`,
  });
});

test("fails with the name of a missing trace", () => {
  const { status, stderr } = runReplay({ traceFile: "missing.csv" });

  expect({ status, stderr }).toEqual({
    status: 1,
    stderr: expect.stringContaining("missing.csv: ENOENT"),
  });
});
