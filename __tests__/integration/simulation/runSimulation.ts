import { millisecondsInDay, millisecondsInHour, millisecondsInMinute } from "date-fns/constants";
import { isEqual } from "es-toolkit";

import { signIn } from "./actions/accountActions";
import { changeTimeZone } from "./actions/changeTimeZone";
import { bowAsSecondMember, joinGroup } from "./actions/groupActions";
import { addMissedSession, deleteSession, editCount } from "./actions/historyActions";
import { bowOvernight, bowWithButton, bowWithMotion, runMeditation } from "./actions/watchActions";
import { compareWithModel } from "./comparisons/compareWithModel";
import { type FaultName, FAULTS } from "./faults";
import { Scheduler } from "./Scheduler";
import { createWorld, type World } from "./world/createWorld";

const PRINTED_LOG_LINE_COUNT = 40;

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

/** Yields the comparisons after each step that leaves no fault active, and after the last day. */
async function* simulateDays(world: World, scheduler: Scheduler, dayCount: number) {
  const { clock, random } = world;
  const endMs = clock.getNowMs() + dayCount * millisecondsInDay;
  world.watch.start();
  await signIn(world);
  await joinGroup(world);

  while (clock.getNowMs() < endMs) {
    for (const step of random.shuffleItems(ROUND_STEPS)) {
      await world.passTime(random.drawInteger(millisecondsInMinute, 5 * millisecondsInHour));
      await scheduler.endDueFaults();
      if (typeof step === "string") {
        await scheduler.startFault(step);
      } else {
        await scheduler.runStep(step.name, step);
      }
      if (!scheduler.hasActiveFault()) {
        yield compareWithModel(world);
      }
    }
  }
  await scheduler.endAllFaults();
  yield compareWithModel(world);
}

/**
 * Simulates whole rounds until `dayCount` days have passed. Returns the first comparisons with a
 * mismatch, after printing the steps that led to it, or else the final ones.
 */
export async function runSimulation(seed: number, dayCount: number) {
  const world = await createWorld(seed);
  const scheduler = new Scheduler(world);
  let comparisons: Awaited<ReturnType<typeof compareWithModel>>;
  let hasPassed = false;
  try {
    for await (comparisons of simulateDays(world, scheduler, dayCount)) {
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
