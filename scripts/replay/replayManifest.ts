import path from "node:path";

import type { MotionSample } from "../../watch/typescript/motion/sample";
import { checkUnits } from "./checkUnits";
import { readInputFile } from "./inputFile";
import { type ManifestEntry, parseManifest } from "./parseManifest";
import { parseTrace } from "./parseTrace";
import { replayCalibration, replaySession } from "./replaySamples";

interface TraceResult {
  traceFile: string;
  bowCount: number;
  promptCount: number;
  bowTimestampsSec: number[];
}

function readTrace(filePath: string): MotionSample[] {
  const samples = parseTrace(readInputFile(filePath), filePath);
  checkUnits(samples, filePath);
  return samples;
}

function replayEntry(
  entry: ManifestEntry,
  directory: string,
  warn: (message: string) => void,
): TraceResult {
  const { traceFile, calibrationFile } = entry;
  const profile = calibrationFile
    ? replayCalibration(readTrace(path.resolve(directory, calibrationFile)), entry)
    : null;
  if (calibrationFile && profile === null) {
    warn(`${calibrationFile}: calibration was not recognised, so the default profile applies`);
  }
  const samples = readTrace(path.resolve(directory, traceFile));
  const { bowTimestampsMs, promptCount } = replaySession(samples, entry, profile);
  return {
    traceFile,
    bowCount: bowTimestampsMs.length,
    promptCount,
    bowTimestampsSec: bowTimestampsMs.map((timestampMs) => timestampMs / 1000),
  };
}

/** Yields one result for each entry, in order. Throws `InputError` at the first malformed file. */
export function* replayManifest(
  manifestPath: string,
  warn: (message: string) => void,
): Generator<TraceResult> {
  for (const entry of parseManifest(readInputFile(manifestPath), manifestPath)) {
    yield replayEntry(entry, path.dirname(manifestPath), warn);
  }
}
