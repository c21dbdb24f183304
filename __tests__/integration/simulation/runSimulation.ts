import { millisecondsInDay, millisecondsInHour, millisecondsInMinute } from "date-fns/constants";
import { isEqual } from "es-toolkit";

import { signIn } from "./actions/accountActions";
import { changeTimeZone } from "./actions/changeTimeZone";
import { bowAsSecondMember, joinGroup } from "./actions/groupActions";
import { addMissedSession, deleteSession, editCount } from "./actions/historyActions";
import { syncInForeground } from "./actions/syncInForeground";
import { bowOvernight, bowWithButton, bowWithMotion, runMeditation } from "./actions/watchActions";
import {
  compareDuringFault,
  compareWithModel,
  type Comparisons,
} from "./comparisons/compareWithModel";
import { type FaultName, FAULTS } from "./faults";
import { Scheduler } from "./Scheduler";
import { createWorld, type World } from "./world/createWorld";

const PRINTED_LOG_LINE_COUNT = 40;
/** The probability that the next step starts while the requests of this one are in progress. */
const OVERLAP_PROBABILITY = 0.3;

/** One round, about a week, runs these in random order: each fault once, and each action. */
const ROUND_STEPS: (FaultName | ((world: World) => unknown))[] = [
  ...Object.keys(FAULTS),
  ...Array(6).fill(bowWithButton),
  ...Array(3).fill(bowWithMotion),
  bowOvernight,
  ...Array(5).fill(runMeditation),
  ...Array(6).fill(editCount),
  ...Array(4).fill(deleteSession),
  ...Array(3).fill(addMissedSession),
  ...Array(2).fill(changeTimeZone),
  ...Array(6).fill(bowAsSecondMember),
];

/** Yields the comparisons between steps, and after the last day. */
async function* simulateDays(world: World, scheduler: Scheduler, dayCount: number) {
  const { clock, random } = world;
  const endMs = clock.getNowMs() + dayCount * millisecondsInDay;
  world.watch.start();
  await signIn(world);
  await joinGroup(world);
  await syncInForeground(world);
  yield compareWithModel(world);

  while (clock.getNowMs() < endMs) {
    for (const step of random.shuffleItems(ROUND_STEPS)) {
      if (typeof step === "string") {
        await scheduler.startFault(step);
      } else {
        await scheduler.runStep(step.name, step);
      }
      if (random.drawBoolean(OVERLAP_PROBABILITY)) {
        continue;
      }
      yield scheduler.hasActiveFault() ? compareDuringFault(world) : compareWithModel(world);
      await world.advanceTime(random.drawInteger(millisecondsInMinute, 7 * millisecondsInHour));
      await scheduler.endDueFaults();
    }
  }
  await scheduler.endAllFaults();
  yield compareWithModel(world);
}

/**
 * Simulates whole rounds until `dayCount` days have passed. Returns the latest result of each
 * comparison. At the first mismatch it stops, and prints the steps that led to it.
 */
export async function runSimulation(seed: number, dayCount: number) {
  const world = await createWorld(seed);
  const scheduler = new Scheduler(world);
  const comparisons: Comparisons = {};
  let hasPassed = false;
  try {
    for await (const latestComparisons of simulateDays(world, scheduler, dayCount)) {
      Object.assign(comparisons, latestComparisons);
      if (Object.values(comparisons).some(({ actual, expected }) => !isEqual(actual, expected))) {
        return comparisons;
      }
    }
    hasPassed = true;
    return comparisons;
  } finally {
    if (!hasPassed) {
      const logText = scheduler.logLines.slice(-PRINTED_LOG_LINE_COUNT).join("\n");
      console.error(`The last steps of seed ${seed}:\n${logText}`);
    }
    await world.stop();
  }
}
