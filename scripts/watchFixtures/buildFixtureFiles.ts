import { CoreDriver } from "../../dev/watch/CoreDriver";
import type { MotionSample } from "../../watch/typescript/motion/sample";
import { BOW_SCENARIOS } from "./bowScenarios";
import { CALIBRATION_SCENARIOS } from "./calibrationScenarios";
import { DETECTOR_SCENARIOS } from "./detectorScenarios";
import { formatClip, formatScenario } from "./fixtureFormat";
import { MEDITATION_SCENARIOS } from "./meditationScenarios";
import { STORAGE_SCENARIOS } from "./storageScenarios";

/** Maps a file name to the inputs that follow a first launch. */
export type Scenarios = Record<string, (watch: CoreDriver) => void>;

const SCENARIOS: Scenarios = {
  ...BOW_SCENARIOS,
  ...CALIBRATION_SCENARIOS,
  ...DETECTOR_SCENARIOS,
  ...MEDITATION_SCENARIOS,
  ...STORAGE_SCENARIOS,
};

/** Runs each scenario on the reference core. Maps a path under `watch/fixtures` to its content. */
export function buildFixtureFiles(): Map<string, string> {
  const files = new Map<string, string>();
  const clips = new Map<string, MotionSample[]>();
  for (const [name, runScenario] of Object.entries(SCENARIOS)) {
    const watch = new CoreDriver(clips);
    watch.dispatch({ type: "launched", snapshotText: null });
    runScenario(watch);
    files.set(`scenarios/${name}.json`, formatScenario(watch.steps));
  }
  for (const [name, samples] of clips) {
    files.set(`clips/${name}.csv`, formatClip(samples));
  }
  return files;
}
