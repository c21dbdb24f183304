import { tz } from "@date-fns/tz";
import { MAX_BOW_COUNT } from "@hapjang/contracts/limits";
import { millisecondsInHour } from "date-fns/constants";
import { getHours } from "date-fns/getHours";

import { type ClipName, generateClip } from "../../../../dev/motion/clips";
import { pressButtons } from "../../../support/testWatch";
import { formatDateTime } from "../model";
import type { World } from "../world/createWorld";

const OVERNIGHT_START_HOUR = 22;

function openHomeScreen({ watch }: World) {
  if (!watch.isRunning()) {
    watch.start();
  }
  watch.dispatch({ type: "complicationTapped" });
}

function crashWatch(world: World) {
  if (world.random.drawBoolean(0.5)) {
    world.rebootWatch();
  } else {
    world.watch.start();
  }
}

/** Unlike `WatchHost.playClip`, it advances the wall clock, from which the model takes durations. */
function playClip({ clock, random, watch }: World, name: ClipName) {
  const startTimestampMs = clock.getNowMs();
  const samples = generateClip(name, { startTimestampMs, seed: random.drawInteger(1, 1e6) });
  clock.advanceBy(Math.ceil(samples.at(-1).timestampMs - startTimestampMs));
  watch.dispatch({ type: "motionSampled", samples });
}

/** Calls `makeBow` `count` times. The watch may crash, and the user may forget to finish. */
async function runBowSession(world: World, count: number, makeBow: () => void) {
  const { clock, model, random } = world;
  const target = random.pickItem([21, 54, 108, 1080]);
  const crashIndex = random.drawBoolean(0.3) ? random.drawInteger(0, count - 1) : null;
  openHomeScreen(world);
  world.watch.pressButton("bow");
  world.watch.turnCrown(target - world.watch.getState().target);
  world.watch.pressButton("start");
  const { id } = world.watch.getState().bowSession;
  const startMs = clock.getNowMs();

  for (let bowIndex = 0; bowIndex < count; bowIndex++) {
    if (bowIndex === crashIndex) {
      crashWatch(world);
      world.watch.pressButton("resume");
    }
    makeBow();
  }

  const startedAt = formatDateTime(startMs, clock.timeZone);
  const durationSec = Math.floor((clock.getNowMs() - startMs) / 1000);
  model.sessions.push({ id, startedAt, durationSec, count, target });
  if (random.drawBoolean(0.15)) {
    await world.advanceTime(millisecondsInHour);
  } else {
    pressButtons(world.watch, "pause", "finish", "done");
  }
}

function runButtonSession(world: World, count: number) {
  const bowDurationMs = world.random.drawInteger(6_000, 12_000);
  return runBowSession(world, count, () => {
    world.clock.advanceBy(bowDurationMs);
    world.watch.pressButton("plus");
  });
}

export function bowWithButton(world: World) {
  return runButtonSession(world, world.random.drawInteger(1, 150));
}

/** Mixes in motion that must not count. */
export function bowWithMotion(world: World) {
  return runBowSession(world, world.random.drawInteger(3, 21), () => {
    if (world.watch.getState().bowSession.status === "waitingForPalms") {
      playClip(world, "joinPalms");
    }
    if (world.random.drawBoolean(0.1)) {
      playClip(world, world.random.pickItem(["halfBow", "walking"]));
    }
    playClip(world, "fullBow");
  });
}

/** Depending on its count, the session ends before midnight, just after it, or hours later. */
export async function bowOvernight(world: World) {
  const { clock, random } = world;
  while (getHours(clock.getNowMs(), { in: tz(clock.timeZone) }) < OVERNIGHT_START_HOUR) {
    await world.advanceTime(millisecondsInHour);
  }
  await runButtonSession(world, random.pickItem([540, 1080, 1500, MAX_BOW_COUNT]));
}

/** The watch may crash, and the user may end early. */
export async function runMeditation(world: World) {
  const { clock, model, random } = world;
  const plannedMin = random.drawInteger(5, 60);
  const endsEarly = random.drawBoolean(0.3);
  const durationSec = endsEarly ? random.drawInteger(1, plannedMin * 60 - 1) : plannedMin * 60;
  const halfDurationMs = (durationSec * 1000) / 2;
  openHomeScreen(world);
  world.watch.pressButton("meditate");
  world.watch.turnCrown(plannedMin - world.watch.getState().plannedMin);
  world.watch.pressButton("start");
  const { id } = world.watch.getState().meditation;
  const startedAt = formatDateTime(clock.getNowMs(), clock.timeZone);

  await world.advanceTime(halfDurationMs);
  if (random.drawBoolean(0.3)) {
    crashWatch(world);
  }
  await world.advanceTime(halfDurationMs);

  if (endsEarly) {
    pressButtons(world.watch, "finish", "yes");
  }
  model.sessions.push({ id, startedAt, durationSec, count: null, target: plannedMin });
}
